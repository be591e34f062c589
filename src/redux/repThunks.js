import { allClipsRemoved, repClipSet, repUpdated } from './actions';
import { commitState } from './commitThunks';
import { syncChartedSetPosition } from './draftThunks';
import { commitAndDeleteFiles, queueFileDeletions } from './fileDeletionThunks';
import { repRemoved } from './repPagesSlice';
import { selectClipEntries, selectRep, selectRepClip } from './repSelectors';

export const updateRep = (repKey, changes) => (dispatch) => {
  dispatch(repUpdated({ ...repKey, changes }));
  if ('athleteId' in changes) dispatch(syncChartedSetPosition());
  return dispatch(commitState());
};

export const deleteRep = (repKey) => (dispatch, getState) => {
  const clip = selectRepClip(getState(), repKey);
  if (clip) dispatch(queueFileDeletions([clip]));
  dispatch(repRemoved(repKey));
  dispatch(syncChartedSetPosition());
  return dispatch(commitAndDeleteFiles());
};

// Adds, updates, replaces or (with null) removes a rep's clip. A replaced file is deleted.
export const setRepClip = (repKey, clip) => (dispatch, getState) => {
  const previousClip = selectRepClip(getState(), repKey);
  if (previousClip && previousClip.fileUri !== clip?.fileUri)
    dispatch(queueFileDeletions([previousClip]));
  // The rep can be deleted while its clip is being stored or compressed.
  if (selectRep(getState(), repKey)) dispatch(repClipSet({ ...repKey, clip }));
  else if (clip?.fileUri) dispatch(queueFileDeletions([clip]));
  return dispatch(commitAndDeleteFiles());
};

export const removeAllClips = () => (dispatch, getState) => {
  dispatch(queueFileDeletions(selectClipEntries(getState()).map(({ clip }) => clip)));
  dispatch(allClipsRemoved());
  return dispatch(commitAndDeleteFiles());
};
