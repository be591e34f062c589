import { saveDraftRep, updateDraftRep } from '../../../src/redux/liveSessionThunks';
import { selectSessionLogs } from '../../../src/redux/sessionSelectors';

const selectAllReps = (state) => selectSessionLogs(state).flatMap((log) => log.reps);

export const getReps = (store) => selectAllReps(store.getState());

export const getRepIds = (store) => getReps(store).map((rep) => rep.id);

export function getRowKeys(storage, collectionName) {
  return [...storage.rows.keys()].filter((key) => key.startsWith(`hashmark/${collectionName}/`));
}

// Resolves to the result of saveDraftRep.
export async function saveFieldGoal(store, fields) {
  await store.dispatch(updateDraftRep({ made: true, ...fields }));
  return store.dispatch(saveDraftRep());
}
