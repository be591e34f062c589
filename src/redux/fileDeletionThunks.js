import { splitIntoChunks } from '../domain/arrays';
import { commitAction, commitState } from './commitThunks';
import { fileDeletionsCompleted, fileDeletionsQueued } from './pendingFileDeletionsSlice';
import { selectClipEntries } from './repSelectors';

// Bounds the size of a batch's storage row.
const MAX_FILES_PER_BATCH = 500;

// Dispatch this in the same tick as the action that removes the clips, then commitAndDeleteFiles.
export const queueFileDeletions =
  (clips) =>
  (dispatch, _getState, { createId }) => {
    const allFileUris = clips.map((clip) => clip.fileUri);
    for (const fileUris of splitIntoChunks(allFileUris, MAX_FILES_PER_BATCH)) {
      dispatch(fileDeletionsQueued({ id: createId(), fileUris }));
    }
  };

// A batch with a failed deletion stays queued for the next call.
const deleteFileBatch =
  (batch) =>
  async (dispatch, getState, { clipFiles }) => {
    // A batch is written before the removal of its clips. After a kill between the two writes the
    // clips still exist, and their files must stay.
    const linkedFileUris = new Set(selectClipEntries(getState()).map(({ clip }) => clip.fileUri));
    const results = await Promise.allSettled(
      batch.fileUris
        .filter((fileUri) => !linkedFileUris.has(fileUri))
        .map(async (fileUri) => clipFiles.deleteFile(fileUri)),
    );
    if (results.every((result) => result.status === 'fulfilled')) {
      await dispatch(commitAction(fileDeletionsCompleted(batch.id)));
    }
  };

// Like commitState, and deletes the queued files once the removal of their clips is stored.
export const commitAndDeleteFiles = () => async (dispatch, getState) => {
  const batches = Object.values(getState().pendingFileDeletions);
  const isCommitted = await dispatch(commitState());
  if (isCommitted) {
    for (const batch of batches) await dispatch(deleteFileBatch(batch));
  }
  return isCommitted;
};
