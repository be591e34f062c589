import { getRepKey } from '../../src/domain/reps';
import { deleteAthlete } from '../../src/redux/athleteThunks';
import { selectDraftRep } from '../../src/redux/draftSlice';
import { deleteRep, removeAllClips, setRepClip } from '../../src/redux/repThunks';
import { deleteSession, endSession } from '../../src/redux/sessionThunks';
import {
  createActiveSessionRecords,
  createCheckIn,
  createFieldGoalRep,
  createSession,
  KICKER,
  PUNTER,
} from '../support/records';
import { createTestStore } from '../support/store';
import { createStoredClip, createClipFiles } from './support/clips';
import { createInterceptedStorage, failWrites } from './support/interceptedStorage';
import { getRepIds, getRowKeys } from './support/state';

const KICKER_REP_KEY = { sessionId: 'session', repId: 'rep-1' };
const ALL_FILE_URIS = ['clips/first.mp4', 'clips/second.mp4'];

async function createStoreWithClips() {
  const clipFiles = createClipFiles(ALL_FILE_URIS);
  const records = createActiveSessionRecords({
    athletes: [PUNTER, KICKER],
    earlierSessions: [createSession({ id: 'solo', startedAt: '2026-12-01T18:00:00.000Z' })],
    checkIns: [createCheckIn()],
    reps: [
      createFieldGoalRep({ videoId: 'first' }),
      createFieldGoalRep({ videoId: 'second', athleteId: 'jordan' }),
      createFieldGoalRep({ sessionId: 'solo' }),
    ],
    clips: [createStoredClip('first', 'rep-1'), createStoredClip('second', 'rep-2')],
  });
  const storage = createInterceptedStorage();
  const environment = await createTestStore({ records, storage, services: { clipFiles } });
  return { ...environment, clipFiles, getFileUris: () => [...clipFiles.fileUris] };
}

const isPageWrite = ({ key }) => key.startsWith('hashmark/repPages/');

describe.each([
  ['deleteRep', () => deleteRep(KICKER_REP_KEY), ['clips/second.mp4']],
  ['setRepClip with null', () => setRepClip(KICKER_REP_KEY, null), ['clips/second.mp4']],
  ['deleteAthlete', () => deleteAthlete('mateo'), ['clips/second.mp4']],
  ['deleteSession', () => deleteSession('session'), []],
  ['removeAllClips', () => removeAllClips(), []],
])('%s', (_name, createThunk, expectedFileUris) => {
  test('deletes the files of the removed clips only', async () => {
    const { store, storage, getFileUris } = await createStoreWithClips();

    await store.dispatch(createThunk());

    expect(getFileUris()).toEqual(expectedFileUris);
    expect(getRowKeys(storage, 'pendingFileDeletions')).toEqual([]);
  });

  test('deletes no file until the removal is stored', async () => {
    const { store, storage, getFileUris } = await createStoreWithClips();
    failWrites(storage, isPageWrite);

    await store.dispatch(createThunk());

    expect(getFileUris()).toEqual(ALL_FILE_URIS);
  });

  test('repeats a failed file deletion at the next launch', async () => {
    const { store, clipFiles, relaunchStore, getFileUris } = await createStoreWithClips();
    jest.spyOn(clipFiles, 'deleteFile').mockRejectedValueOnce(new Error('file is busy'));
    await store.dispatch(createThunk());
    expect(getFileUris()).toContain('clips/first.mp4');

    await relaunchStore();

    expect(getFileUris()).toEqual(expectedFileUris);
  });
});

test('keeps a file that was queued for deletion when its rep is still stored', async () => {
  const { store, storage, relaunchStore, getFileUris } = await createStoreWithClips();
  failWrites(storage, isPageWrite);
  await store.dispatch(deleteRep(KICKER_REP_KEY));
  expect(getRowKeys(storage, 'pendingFileDeletions')).toHaveLength(1);

  await relaunchStore();

  expect(getFileUris()).toEqual(ALL_FILE_URIS);
});

test('keeps every file after the database is reset', async () => {
  const { storage, relaunchStore, getFileUris } = await createStoreWithClips();
  await storage.multiRemove(await storage.getAllKeys());

  await relaunchStore();

  expect(getFileUris()).toEqual(ALL_FILE_URIS);
});

test('deletes the file of the draft rep when the session ends', async () => {
  const { store, clipFiles, getFileUris } = await createStoreWithClips();
  const draftRep = selectDraftRep(store.getState());
  clipFiles.fileUris.add('clips/draft.mp4');
  await store.dispatch(setRepClip(getRepKey(draftRep), createStoredClip('draft', draftRep.id)));

  await store.dispatch(endSession('session'));

  expect(getFileUris()).toEqual(ALL_FILE_URIS);
});

test('deletes the file of a clip that arrives after its rep was deleted', async () => {
  const { store, clipFiles, getFileUris } = await createStoreWithClips();
  await store.dispatch(deleteRep(KICKER_REP_KEY));
  clipFiles.fileUris.add('clips/late.mp4');

  await store.dispatch(setRepClip(KICKER_REP_KEY, createStoredClip('late', 'rep-1')));

  expect(getFileUris()).toEqual(['clips/second.mp4']);
});

test('deletes nothing for clip changes that arrive after their rep was deleted', async () => {
  const { store, clipFiles } = await createStoreWithClips();
  await store.dispatch(deleteRep(KICKER_REP_KEY));
  jest.spyOn(clipFiles, 'deleteFile');

  await store.dispatch(setRepClip(KICKER_REP_KEY, { compressed: true }));

  expect(clipFiles.deleteFile).not.toHaveBeenCalled();
});

describe('a purge that stopped after its tombstone', () => {
  async function interruptAndRelaunch(deletionThunk) {
    const { store, storage, relaunchStore, getFileUris } = await createStoreWithClips();
    failWrites(storage, isPageWrite);
    await store.dispatch(deletionThunk);
    storage.setInterceptor();
    return { store: await relaunchStore(), storage, getFileUris };
  }

  test('removes the session with its pages and files at launch', async () => {
    const { storage, getFileUris } = await interruptAndRelaunch(deleteSession('session'));

    expect(getRowKeys(storage, 'sessions')).toEqual(['hashmark/sessions/solo']);
    expect(getRowKeys(storage, 'repPages')).toEqual(['hashmark/repPages/rep-3']);
    expect(getFileUris()).toEqual([]);
  });

  test('removes the athlete from every row at launch and keeps the other athlete', async () => {
    const { store, storage, getFileUris } = await interruptAndRelaunch(deleteAthlete('mateo'));

    expect([...storage.rows].join()).not.toContain('mateo');
    expect(getRepIds(store)).toEqual(['rep-2']);
    expect(getFileUris()).toEqual(['clips/second.mp4']);
  });
});
