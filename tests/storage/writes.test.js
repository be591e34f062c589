import { deleteAthlete } from '../../src/redux/athleteThunks';
import { selectDraftRep } from '../../src/redux/draftSlice';
import {
  saveDraftRep,
  switchAthlete,
  undoRep,
  updateDraftRep,
} from '../../src/redux/liveSessionThunks';
import { selectConfirmedLiveReps } from '../../src/redux/repSelectors';
import { selectSessionLog } from '../../src/redux/sessionSelectors';
import { endSession, startSession } from '../../src/redux/sessionThunks';
import { selectFailedWrite } from '../../src/redux/storageStatusSlice';
import { retryFailedWrite } from '../../src/redux/storageThunks';
import { createActiveSessionRecords, KICKER, NOW, PUNTER } from '../support/records';
import { createTestStore } from '../support/store';
import { restoreRecords } from './support/backups';
import {
  createInterceptedStorage,
  failWrites,
  pauseWrites,
  recordWrites,
} from './support/interceptedStorage';
import { getRepIds, getReps, saveFieldGoal } from './support/state';

function createLiveStore(options) {
  const records = createActiveSessionRecords({ athletes: [KICKER, PUNTER], ...options });
  return createTestStore({ records, storage: createInterceptedStorage() });
}

// Starts saving a made field goal. finishSave lets the write proceed and resolves to the result.
async function startSlowSave(options) {
  const environment = await createLiveStore(options);
  await environment.store.dispatch(updateDraftRep({ made: true }));
  const resumeWrites = pauseWrites(environment.storage);
  const saveResult = environment.store.dispatch(saveDraftRep());
  await jest.advanceTimersByTimeAsync(1000);

  async function finishSave() {
    resumeWrites();
    await jest.advanceTimersByTimeAsync(1000);
    return saveResult;
  }

  return { ...environment, finishSave };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

test('writes nothing at a launch with no pending work', async () => {
  const { storage, relaunchStore } = await createLiveStore({ repCount: 3 });
  const writes = recordWrites(storage);

  await relaunchStore();

  expect(writes).toEqual([]);
});

describe('during a slow save', () => {
  test('lists the rep as confirmed only after its write', async () => {
    const { store, finishSave } = await startSlowSave();
    expect(selectConfirmedLiveReps(store.getState())).toHaveLength(0);

    expect(await finishSave()).toBe('saved');
    expect(selectConfirmedLiveReps(store.getState())).toHaveLength(1);
  });

  test('ignores a second save', async () => {
    const { store, finishSave, relaunchStore } = await startSlowSave();

    expect(await store.dispatch(saveDraftRep())).toBe('inProgress');
    await finishSave();

    expect(getReps(await relaunchStore())).toHaveLength(1);
  });

  test('applies panel input to the next rep, not to the saved one', async () => {
    const { store, finishSave, relaunchStore } = await startSlowSave();

    store.dispatch(updateDraftRep({ yardLine: 35 }));
    await finishSave();

    expect(getReps(await relaunchStore())).toMatchObject([{ yardLine: 20 }]);
    expect(selectDraftRep(store.getState())).toMatchObject({ yardLine: 35, made: null });
  });

  test.each([false, true])(
    'applies an athlete switch to the next rep when rotatesAthletes is %s',
    async (rotatesAthletes) => {
      const { store, finishSave } = await startSlowSave({ session: { rotatesAthletes } });

      store.dispatch(switchAthlete('jordan'));
      await finishSave();

      expect(getReps(store)).toMatchObject([{ athleteId: 'mateo' }]);
      expect(selectDraftRep(store.getState()).athleteId).toBe('jordan');
    },
  );

  test('keeps the rep when the session ends', async () => {
    const { store, finishSave, relaunchStore } = await startSlowSave();

    store.dispatch(endSession('session'));

    expect(await finishSave()).toBe('saved');
    expect(getReps(await relaunchStore())).toHaveLength(1);
  });

  test('keeps the rep when the previous one is undone', async () => {
    const { store, finishSave, relaunchStore } = await startSlowSave({ repCount: 1 });

    store.dispatch(undoRep(getReps(store)[0]));
    await finishSave();

    expect(getReps(await relaunchStore())).toMatchObject([{ seq: 2 }]);
  });
});

describe('after a failed write', () => {
  test('keeps the rep in the draft and out of the session', async () => {
    const { store, storage } = await createLiveStore();
    failWrites(storage);

    expect(await saveFieldGoal(store)).toBe('writeFailed');
    expect(getReps(store)).toEqual([]);
    expect(selectDraftRep(store.getState()).made).toBe(true);
  });

  test('still reports the failure when the retry fails', async () => {
    const { store, storage } = await createLiveStore();
    failWrites(storage);
    await saveFieldGoal(store);

    await store.dispatch(retryFailedWrite());

    expect(selectFailedWrite(store.getState())).toBe('rep');
  });

  test('saves the rep on retry although another change failed since', async () => {
    const { store, storage, relaunchStore } = await createLiveStore();
    failWrites(storage);
    await saveFieldGoal(store);
    await store.dispatch(updateDraftRep({ hash: 'L' }));
    storage.setInterceptor();

    await store.dispatch(retryFailedWrite());

    expect(getReps(await relaunchStore())).toMatchObject([{ made: true, hash: 'L' }]);
  });

  test('reports a failed change instead of the rep once its session has ended', async () => {
    const { store, storage } = await createLiveStore();
    failWrites(storage);
    await saveFieldGoal(store);

    await store.dispatch(endSession('session'));

    expect(selectFailedWrite(store.getState())).toBe('change');
  });

  test('loads one copy of a rep that two failed attempts both stored', async () => {
    const { store, storage, relaunchStore } = await createLiveStore();
    const draftRepId = selectDraftRep(store.getState()).id;
    storage.setInterceptor(async ({ applyWrite }) => {
      await applyWrite();
      throw new Error('injected failure after the write');
    });

    await saveFieldGoal(store);
    await store.dispatch(retryFailedWrite());

    expect(getRepIds(await relaunchStore())).toEqual([draftRepId]);
  });

  test('ends at launch a session whose end was not stored before the next began', async () => {
    const { store, storage, relaunchStore } = await createLiveStore({ repCount: 1 });
    failWrites(storage, ({ key }) => key === 'hashmark/sessions/session');
    await store.dispatch(endSession('session'));
    await store.dispatch(startSession({ type: 'punt', athleteIds: ['jordan'], location: '' }));

    const { session } = selectSessionLog((await relaunchStore()).getState(), 'session');

    expect(session).toMatchObject({ status: 'completed', endedAt: '2027-01-09T17:10:00.000Z' });
  });

  test('refuses a restore while a deletion is not stored', async () => {
    const { store, storage } = await createLiveStore({ repCount: 1 });
    failWrites(storage);
    await store.dispatch(deleteAthlete('mateo'));

    const restoreResult = restoreRecords(store, createActiveSessionRecords({ repCount: 2 }));

    await expect(restoreResult).rejects.toMatchObject({ code: 'writeFailed' });
  });
});
