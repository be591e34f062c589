import { selectFailedWrite, writeFailed, writeSucceeded } from './storageStatusSlice';

// Resolves to true once storage holds the current state. After a failed write it resolves to false,
// the change stays in memory, and the app shows the write error with its retry.
export const commitState =
  () =>
  async (dispatch, getState, { flushState }) => {
    try {
      await flushState();
    } catch {
      dispatch(writeFailed('change'));
      return false;
    }
    if (selectFailedWrite(getState())) dispatch(writeSucceeded());
    return true;
  };

export const commitAction = (action) => (dispatch) => {
  dispatch(action);
  return dispatch(commitState());
};
