import { addAthlete } from '../../src/redux/athleteThunks';
import { selectDraftRep } from '../../src/redux/draftSlice';
import { COLLECTIONS } from '../../src/redux/persistence/collections';
import { selectSessionLog } from '../../src/redux/sessionSelectors';
import { startSession } from '../../src/redux/sessionThunks';
import { selectUnits, updateSettings } from '../../src/redux/settingsSlice';
import { selectLoadStatus, selectUnreadableRowCount } from '../../src/redux/storageStatusSlice';
import { createActiveSessionRecords, createFieldGoalRep, NOW } from '../support/records';
import { createTestStore } from '../support/store';
import { restoreRecords } from './support/backups';
import { createStoredClip, createClipFiles } from './support/clips';
import { getRepIds, getReps, saveFieldGoal } from './support/state';

const RECORDS = createActiveSessionRecords({
  reps: [createFieldGoalRep({ videoId: 'clip' }), createFieldGoalRep()],
  clips: [createStoredClip('clip', 'rep-1')],
});

const ROW_KEYS = {
  pendingFileDeletions: 'hashmark/pendingFileDeletions/batch',
  athletes: 'hashmark/athletes/mateo',
  sessions: 'hashmark/sessions/session',
  repPages: 'hashmark/repPages/rep-1',
  draft: 'hashmark/draft/current',
  settings: 'hashmark/settings/current',
  entitlement: 'hashmark/entitlement/current',
};

const BATCH_ROW = '{"version":1,"value":{"id":"batch","fileUris":[]}}';

const truncateRow = (text) => text.slice(0, -10);
const raiseVersion = (text) => JSON.stringify({ ...JSON.parse(text), version: 999 });
const removeFields = (text) => JSON.stringify({ ...JSON.parse(text), value: {} });

// Launches the store after replacing the text of one row with damageRow(text).
async function launchWithDamagedRow(collectionName, damageRow = truncateRow) {
  const clipFiles = createClipFiles(['clips/clip.mp4']);
  const environment = await createTestStore({ records: RECORDS, services: { clipFiles } });
  const { storage, relaunchStore } = environment;
  const key = ROW_KEYS[collectionName];
  await storage.multiSet([[ROW_KEYS.pendingFileDeletions, BATCH_ROW]]);
  const originalText = storage.rows.get(key);
  await storage.multiSet([[key, damageRow(originalText)]]);

  return {
    ...environment,
    clipFiles,
    store: await relaunchStore(),
    damagedText: damageRow(originalText),
    repairRow: () => storage.multiSet([[key, originalText]]),
  };
}

async function chartForNewAthlete(store) {
  const athleteId = await store.dispatch(addAthlete({ name: 'Alex', positions: ['K'] }));
  await store.dispatch(startSession({ type: 'fg', athleteIds: [athleteId], location: '' }));
  await saveFieldGoal(store, { yardLine: 44 });
  await store.dispatch(updateSettings({ units: 'm' }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

describe.each([
  ['an unparseable', truncateRow],
  ['a newer-version', raiseVersion],
  ['a malformed', removeFields],
])('%s row', (_description, damageRow) => {
  describe.each(COLLECTIONS.map(({ name }) => name))('of %s', (collectionName) => {
    test('is skipped and reported', async () => {
      const { store } = await launchWithDamagedRow(collectionName, damageRow);

      expect(selectLoadStatus(store.getState())).toBe('ready');
      expect(selectUnreadableRowCount(store.getState())).toBe(1);
    });

    test('is not overwritten by later changes, which are stored', async () => {
      const environment = await launchWithDamagedRow(collectionName, damageRow);

      await chartForNewAthlete(environment.store);
      const store = await environment.relaunchStore();

      expect(environment.storage.rows.get(ROW_KEYS[collectionName])).toBe(environment.damagedText);
      expect(getReps(store)).toContainEqual(expect.objectContaining({ yardLine: 44 }));
      expect(selectUnits(store.getState())).toBe('m');
    });
  });
});

describe.each(['athletes', 'sessions', 'repPages'])('the reps under a row of %s', (name) => {
  test('are hidden while the row is unreadable', async () => {
    const { store } = await launchWithDamagedRow(name);

    expect(getReps(store)).toEqual([]);
  });

  test('return with their files when the row is readable again', async () => {
    const { store, clipFiles, repairRow, relaunchStore } = await launchWithDamagedRow(name);
    await chartForNewAthlete(store);

    await repairRow();

    expect(getRepIds(await relaunchStore())).toEqual(expect.arrayContaining(['rep-1', 'rep-2']));
    expect([...clipFiles.fileUris]).toEqual(['clips/clip.mp4']);
  });

  test('return after a restore', async () => {
    const { store, relaunchStore } = await launchWithDamagedRow(name);

    await restoreRecords(store, RECORDS);

    expect(getRepIds(await relaunchStore())).toEqual(['rep-1', 'rep-2']);
  });

  test('appear once, with their clips, when the row is readable after a restore', async () => {
    const { store, repairRow, relaunchStore } = await launchWithDamagedRow(name, raiseVersion);
    await restoreRecords(store, RECORDS);

    await repairRow();

    expect(getReps(await relaunchStore())).toMatchObject([
      { id: 'rep-1', videoId: 'clip' },
      { id: 'rep-2', videoId: null },
    ]);
  });
});

describe('an active session that a restore makes visible again', () => {
  test('gets a draft rep', async () => {
    const { store } = await launchWithDamagedRow('athletes');

    await restoreRecords(store, RECORDS);

    expect(selectDraftRep(store.getState())).toMatchObject({ sessionId: 'session' });
  });

  test('ends when a newer session is active', async () => {
    const { store } = await launchWithDamagedRow('athletes');
    await chartForNewAthlete(store);

    await restoreRecords(store, RECORDS);

    expect(selectSessionLog(store.getState(), 'session').session.status).toBe('completed');
  });
});

// iOS deletes a row's file before it removes the key from its manifest.
test('does not report a key that an interrupted removal left without a value', async () => {
  const { storage, relaunchStore } = await createTestStore({ records: RECORDS });
  const keys = [...storage.rows.keys(), 'hashmark/repPages/removed'];
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(keys);

  const store = await relaunchStore();

  expect(selectUnreadableRowCount(store.getState())).toBe(0);
});
