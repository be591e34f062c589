import { saveDraftRep } from './liveSessionThunks';
import { purgeDeletedRecords } from './purgeThunks';
import { reconcileActiveSession } from './sessionThunks';
import {
  loadFailed,
  loadSucceeded,
  repRetryCancelled,
  selectFailedWrite,
  selectLoadStatus,
} from './storageStatusSlice';

// Reads storage, then resumes the work that a kill interrupted.
export const loadState =
  () =>
  async (dispatch, getState, { rehydrateState }) => {
    // Fast Refresh runs the effect that dispatches this again.
    if (selectLoadStatus(getState()) !== 'loading') return;

    const { error, unreadableRowCount } = await rehydrateState();
    if (error) {
      dispatch(loadFailed());
      return;
    }
    dispatch(reconcileActiveSession());
    // Screens do not have to wait for the writes of the purge.
    const purgeResult = dispatch(purgeDeletedRecords());
    dispatch(loadSucceeded(unreadableRowCount));
    await purgeResult;
  };

export const retryFailedWrite = () => async (dispatch, getState) => {
  if (selectFailedWrite(getState()) === 'rep') {
    const saveResult = await dispatch(saveDraftRep());
    if (saveResult === 'writeFailed' || saveResult === 'inProgress') return;
    if (saveResult !== 'saved') dispatch(repRetryCancelled());
  }
  await dispatch(purgeDeletedRecords());
};
