import { createClip, isClipTooLong, isStorageFull } from '../domain/clips';
import { commitAndDeleteFiles, queueFileDeletions } from './fileDeletionThunks';
import { selectClipEntries, selectRep, selectRepClip } from './repSelectors';
import { removeAllClips, setRepClip } from './repThunks';

// For a stored file that no record refers to.
export const discardClipFile = (fileUri) => (dispatch) => {
  dispatch(queueFileDeletions([{ fileUri }]));
  return dispatch(commitAndDeleteFiles());
};

const storeClip =
  (repKey, { temporaryUri, source }) =>
  async (dispatch, getState, { clipFiles, cloudBackup, createId, videoMetadata }) => {
    const metadata = await videoMetadata.readMetadata(temporaryUri);
    const clip = createClip({ id: createId(), repId: repKey.repId, source, metadata });
    if (isClipTooLong(clip)) return { code: 'tooLong', durationSec: clip.durationSec };

    await cloudBackup.excludeClips();
    await clipFiles.storeFile(temporaryUri, clip.fileUri);
    await dispatch(setRepClip(repKey, clip));
    return selectRep(getState(), repKey) ? null : { code: 'repMissing' };
  };

// Neither platform reports a full disk with a distinct error, so the free space decides.
export const diagnoseClipFailure =
  (defaultCode) =>
  (_dispatch, _getState, { clipFiles }) => ({
    code: isStorageFull(clipFiles.getFreeBytes()) ? 'storageFull' : defaultCode,
  });

// Moves video, which is { temporaryUri, source }, to the rep. Resolves to null, or to a failure
// { code } that left the rep unchanged.
export const addClip = (repKey, video) => (dispatch) =>
  dispatch(storeClip(repKey, video)).catch(() => dispatch(diagnoseClipFailure('unreadable')));

// A failed deletion is ignored, because the system also clears temporary files.
export const discardTemporaryFile =
  (temporaryUri) =>
  (_dispatch, _getState, { clipFiles }) =>
    Promise.allSettled([clipFiles.deleteTemporaryFile(temporaryUri)]);

// Opens the library picker and resolves like addClip. Cancelling is not a failure.
export const addLibraryClip =
  (repKey) =>
  async (dispatch, _getState, { videoPicker }) => {
    let temporaryUri;
    try {
      temporaryUri = await videoPicker.pickVideo();
    } catch {
      return dispatch(diagnoseClipFailure('pickFailed'));
    }
    if (!temporaryUri) return null;

    const failure = await dispatch(addClip(repKey, { temporaryUri, source: 'library' }));
    await dispatch(discardTemporaryFile(temporaryUri));
    return failure;
  };

// Merges changes into the current record, which compression can have changed since it was rendered.
export const updateClip = (repKey, changes) => (dispatch, getState) => {
  const clip = selectRepClip(getState(), repKey);
  return dispatch(setRepClip(repKey, clip && { ...clip, ...changes }));
};

// Also deletes files without a record, which a kill between storing and committing leaves behind.
export const clearVideos =
  () =>
  async (dispatch, getState, { clipFiles }) => {
    const isCommitted = await dispatch(removeAllClips());
    if (isCommitted && selectClipEntries(getState()).length === 0) {
      await Promise.allSettled([clipFiles.deleteAllFiles()]);
    }
    return isCommitted;
  };
