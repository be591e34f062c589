// The user's operations in the fault test. Each takes { store, random, clipFiles, confirmedRepIds }
// and does nothing when the app would not offer it. A rep joins confirmedRepIds when it is reported
// as saved, and leaves when its deletion is requested.
import { createSampleOutcome } from '../../../dev/sampleData/sampleOutcomes';
import { createSampleSeason } from '../../../dev/sampleData/sampleSeason';
import { CATEGORIES } from '../../../src/domain/categories';
import { getRepKey } from '../../../src/domain/reps';
import { selectAthletes, selectUnarchivedAthletes } from '../../../src/redux/athleteSelectors';
import { addAthlete, deleteAthlete, updateAthlete } from '../../../src/redux/athleteThunks';
import { selectDraftRep } from '../../../src/redux/draftSlice';
import {
  addAthleteToActiveSession,
  saveDraftRep,
  switchAthlete,
  undoRep,
  updateDraftRep,
} from '../../../src/redux/liveSessionThunks';
import { selectConfirmedLiveReps } from '../../../src/redux/repSelectors';
import { removeAllClips, setRepClip, updateRep } from '../../../src/redux/repThunks';
import { selectSessionAthletes, selectSessionLogs } from '../../../src/redux/sessionSelectors';
import {
  deleteSession,
  endSession,
  saveCheckIn,
  startSession,
} from '../../../src/redux/sessionThunks';
import { NOW } from '../../support/records';
import { restoreRecords } from './backups';
import { createStoredClip } from './clips';
import { getReps } from './state';

const BACKUP_RECORDS = createSampleSeason({
  endTimeMs: Date.parse(NOW),
  repCount: 12,
  // A workload with the same seed would generate the same ids.
  seed: 987_654_321,
  templates: [[0, 1], [2], [0, 3]].map((athleteIndexes) => ({
    type: 'fg',
    drills: athleteIndexes.map((athleteIndex) => [athleteIndex, 'fg', 2]),
  })),
});

// Returns an operation on a random one of the items that getCandidates(store) returns.
const defineOperation = (getCandidates, runOperation) => async (context) => {
  const candidate = context.random.pickItem(getCandidates(context.store));
  if (candidate) await runOperation(context, candidate);
};

const getAthletes = (store) => selectAthletes(store.getState());
const getUnarchivedAthletes = (store) => selectUnarchivedAthletes(store.getState());
const getSessions = (store) => selectSessionLogs(store.getState()).map((log) => log.session);
const getDraftReps = (store) => [selectDraftRep(store.getState())];
const getLastLiveReps = (store) => selectConfirmedLiveReps(store.getState()).slice(-1);

function dispatchDeletion({ store, confirmedRepIds }, thunk, isDeleted) {
  for (const rep of getReps(store).filter(isDeleted)) confirmedRepIds.delete(rep.id);
  return store.dispatch(thunk);
}

function attachClip({ store, random, clipFiles }, rep) {
  const clip = createStoredClip(random.createId(), rep.id);
  clipFiles.fileUris.add(clip.fileUri);
  return store.dispatch(setRepClip(getRepKey(rep), clip));
}

// overlappingThunk is dispatched while the rep's write is pending.
async function saveRep({ store, random, confirmedRepIds }, draftRep, overlappingThunk) {
  await store.dispatch(updateDraftRep(createSampleOutcome(random, random.pickItem(CATEGORIES))));
  const [saveResult] = await Promise.all([
    store.dispatch(saveDraftRep()),
    overlappingThunk && store.dispatch(overlappingThunk),
  ]);
  if (saveResult === 'saved') confirmedRepIds.add(draftRep.id);
}

export const OPERATIONS = {
  addAthlete: ({ store }) => store.dispatch(addAthlete({ name: 'Alex', positions: ['K'] })),
  archiveAthlete: defineOperation(getAthletes, ({ store }, { id, archived }) =>
    store.dispatch(updateAthlete(id, { archived: !archived })),
  ),
  deleteAthlete: defineOperation(getReps, (context, { athleteId }) =>
    dispatchDeletion(context, deleteAthlete(athleteId), (rep) => rep.athleteId === athleteId),
  ),

  startSession: defineOperation(getUnarchivedAthletes, ({ store }, { id }) =>
    store.dispatch(startSession({ type: 'mixed', athleteIds: [id], location: '' })),
  ),
  joinSession: defineOperation(getUnarchivedAthletes, async ({ store }, { id }) => {
    if (!selectDraftRep(store.getState())) return;
    await store.dispatch(addAthleteToActiveSession(id));
    await store.dispatch(switchAthlete(id));
  }),
  endSession: defineOperation(getDraftReps, ({ store }, { sessionId }) =>
    store.dispatch(endSession(sessionId)),
  ),
  deleteSession: defineOperation(getSessions, (context, { id }) =>
    dispatchDeletion(context, deleteSession(id), (rep) => rep.sessionId === id),
  ),
  saveCheckIn: defineOperation(getSessions, ({ store, random }, { id: sessionId, athleteIds }) => {
    const values = { phase: 'post', energy: 4, soreness: 2, selfRating: 3, note: '' };
    const athleteId = random.pickItem(athleteIds);
    return store.dispatch(saveCheckIn({ sessionId, athleteId, ...values }));
  }),

  saveRep: defineOperation(getDraftReps, saveRep),
  saveRepAndEndSession: defineOperation(getDraftReps, (context, draftRep) =>
    saveRep(context, draftRep, endSession(draftRep.sessionId)),
  ),
  undoRep: defineOperation(getLastLiveReps, (context, lastRep) =>
    dispatchDeletion(context, undoRep(lastRep), (rep) => rep.id === lastRep.id),
  ),
  editRep: defineOperation(getReps, ({ store, random }, rep) =>
    store.dispatch(updateRep(getRepKey(rep), { note: `Note ${random.getInteger(1000)}` })),
  ),
  reassignRep: defineOperation(getReps, ({ store, random }, rep) => {
    const athlete = random.pickItem(selectSessionAthletes(store.getState(), rep.sessionId));
    return store.dispatch(updateRep(getRepKey(rep), { athleteId: athlete.id }));
  }),

  attachDraftClip: defineOperation(getDraftReps, attachClip),
  attachRepClip: defineOperation(getReps, attachClip),
  removeAllClips: ({ store }) => store.dispatch(removeAllClips()),

  async restoreBackup({ store, confirmedRepIds }) {
    const isRestored = await restoreRecords(store, BACKUP_RECORDS).catch((error) => {
      if (error.code !== 'writeFailed') throw error;
    });
    if (isRestored) BACKUP_RECORDS.reps.forEach((rep) => confirmedRepIds.add(rep.id));
  },
};
