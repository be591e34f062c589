import { max, range, sum } from 'd3-array';

import { createSampleSeason } from '../../dev/sampleData/sampleSeason';
import { MAX_SESSION_ATHLETE_COUNT } from '../../src/domain/sessions';
import { MAX_NOTE_LENGTH } from '../../src/domain/text';
import { removeAllClips } from '../../src/redux/repThunks';
import { startSession } from '../../src/redux/sessionThunks';
import {
  createActiveSessionRecords,
  createAthlete,
  createCheckIn,
  createFieldGoalRep,
  createSessionRecords,
  NOW,
  PREMIUM_ENTITLEMENT,
  repeatRep,
} from '../support/records';
import { createTestStore } from '../support/store';
import { createStoredClip } from './support/clips';
import { createInterceptedStorage, recordWrites } from './support/interceptedStorage';
import { getReps, getRowKeys, saveFieldGoal } from './support/state';

// JSON escapes a control character to six bytes, more than any other character takes.
const LARGEST_NOTE = '\u0001'.repeat(MAX_NOTE_LENGTH);
// The longest id that a backup may hold.
const createLongId = (suffix) => String(suffix).padStart(64, 'x');

const createSeason = (repCount) => createSampleSeason({ endTimeMs: Date.parse(NOW), repCount });
const countBytes = (text = '') => Buffer.byteLength(text);
const getLargestByteCount = (texts) => max(texts, (text) => countBytes(text));

async function countSaveBytes(records) {
  const storage = createInterceptedStorage();
  const { store } = await createTestStore({ records, storage });
  const athleteIds = [records.athletes[0].id];
  await store.dispatch(startSession({ type: 'fg', athleteIds, location: '' }));
  const writes = recordWrites(storage);
  expect(await saveFieldGoal(store)).toBe('saved');
  return sum(writes, ({ value }) => countBytes(value));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

test('keeps 20,000 reps across a relaunch within the limits of Android', async () => {
  const records = createSeason(20_000);
  const { store, relaunchStore } = await createTestStore({ records });
  const athleteIds = [records.athletes[0].id];
  await store.dispatch(startSession({ type: 'fg', athleteIds, location: '' }));
  await saveFieldGoal(store, { yardLine: 33 });

  const [newRep, ...earlierReps] = getReps(await relaunchStore());

  expect(newRep).toMatchObject({ yardLine: 33, made: true });
  expect(earlierReps).toEqual(records.reps);
});

test('writes the same number of bytes for a save with 10 and with 5,000 earlier reps', async () => {
  expect(await countSaveBytes(createSeason(5000))).toBe(await countSaveBytes(createSeason(10)));
});

test('writes under 64 KB for rep 1,000 of a session', async () => {
  const records = createActiveSessionRecords({ repCount: 999, entitlement: PREMIUM_ENTITLEMENT });

  expect(await countSaveBytes(records)).toBeLessThan(64_000);
});

test('starts a second page with rep 101', async () => {
  const records = createActiveSessionRecords({ repCount: 100, entitlement: PREMIUM_ENTITLEMENT });
  const { store, storage, relaunchStore } = await createTestStore({ records });

  await saveFieldGoal(store);

  expect(getRowKeys(storage, 'repPages')).toHaveLength(2);
  expect(getReps(await relaunchStore()).map((rep) => rep.seq)).toEqual(range(1, 102));
});

test('keeps pages under 1 MB when every rep has the largest note and a clip', async () => {
  const reps = range(1000).map((index) =>
    createFieldGoalRep({ id: createLongId(index), videoId: `clip-${index}`, note: LARGEST_NOTE }),
  );
  const clips = reps.map((rep) => createStoredClip(rep.videoId, rep.id));

  const { storage } = await createTestStore({ records: createSessionRecords({ reps, clips }) });

  expect(getLargestByteCount(storage.rows.values())).toBeLessThan(1_000_000);
});

test('keeps a session under 1 MB when a full squad checks in with the largest notes', async () => {
  const sessionId = createLongId('session');
  const athletes = range(MAX_SESSION_ATHLETE_COUNT).map((index) =>
    createAthlete({ id: createLongId(index) }),
  );
  const checkIns = athletes.flatMap(({ id: athleteId }, index) =>
    ['pre', 'post'].map((phase) => {
      const id = createLongId(`${phase}${index}`);
      return createCheckIn({ id, sessionId, athleteId, phase, note: LARGEST_NOTE });
    }),
  );
  const session = { id: sessionId, notes: LARGEST_NOTE };

  const { storage } = await createTestStore({
    records: createSessionRecords({ athletes, session, checkIns }),
  });

  expect(getLargestByteCount(storage.rows.values())).toBeLessThan(1_000_000);
});

test('keeps file deletion rows under 1 MB when 15,000 clips are removed', async () => {
  const records = createSessionRecords({ reps: repeatRep(15_000, createFieldGoalRep()) });
  const clips = records.reps.map((rep) => createStoredClip(createLongId(rep.id), rep.id));
  const storage = createInterceptedStorage();
  const services = { clipFiles: { deleteFile: async () => {} } };
  const { store } = await createTestStore({ records: { ...records, clips }, storage, services });
  const writes = recordWrites(storage);

  await store.dispatch(removeAllClips());

  expect(getLargestByteCount(writes.map(({ value }) => value))).toBeLessThan(1_000_000);
});
