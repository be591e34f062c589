import { getCompressedFileUri, isValidCompression } from '../domain/clips';
import { rejectAfterTimeout } from '../services/timeout';
import { discardClipFile, discardTemporaryFile, updateClip } from './clipThunks';
import { selectClipEntries, selectRepClip } from './repSelectors';

export const COMPRESSION_TIMEOUT_MS = 180_000;

// False once the clip has been removed or replaced, or its rep deleted.
function selectIsClipCurrent(state, repKey, clip) {
  return selectRepClip(state, repKey)?.id === clip.id;
}

async function compressWithTimeout(compressor, uri) {
  const abortController = new AbortController();
  try {
    const compression = compressor.compressVideo(uri, abortController.signal);
    return await rejectAfterTimeout(compression, COMPRESSION_TIMEOUT_MS);
  } catch (error) {
    abortController.abort();
    throw error;
  }
}

// Stores the compressor's output if it is valid and smaller. Resolves to the clip fields that change.
const storeCompressedFile =
  (clip) =>
  async (dispatch, _getState, { clipFiles, compressor, videoMetadata }) => {
    const inputUri = await clipFiles.findFile(clip.fileUri);
    if (!inputUri) return {};
    const outputUri = await compressWithTimeout(compressor, inputUri);
    if (outputUri === inputUri) return {};

    try {
      const metadata = await videoMetadata.readMetadata(outputUri);
      if (!isValidCompression(clip, metadata)) return {};
      const fileUri = getCompressedFileUri(clip);
      await clipFiles.storeFile(outputUri, fileUri);
      return { ...metadata, fileUri, compressed: true };
    } finally {
      await dispatch(discardTemporaryFile(outputUri));
    }
  };

const compressClip = (repKey, clip) => async (dispatch, getState) => {
  if (!selectIsClipCurrent(getState(), repKey, clip)) return;
  // The attempt is counted first, because a kill can end it.
  const compressionAttemptsLeft = clip.compressionAttemptsLeft - 1;
  if (!(await dispatch(updateClip(repKey, { compressionAttemptsLeft })))) return;

  const changes = await dispatch(storeCompressedFile(clip));
  if (selectIsClipCurrent(getState(), repKey, clip)) {
    await dispatch(updateClip(repKey, { ...changes, compressionAttemptsLeft: 0 }));
  } else if (changes.fileUri) {
    await dispatch(discardClipFile(changes.fileUri));
  }
};

// Compresses existing and future clips one at a time, each at most once per launch. After a failure
// the original stays. Returns the function that stops the queue.
export function startClipCompression(store) {
  const attemptedClipIds = new Set();
  let isCompressing = false;
  let isStopped = false;

  async function compressNextClip() {
    if (isCompressing || isStopped) return;
    const entry = selectClipEntries(store.getState()).find(
      ({ clip }) => clip.compressionAttemptsLeft > 0 && !attemptedClipIds.has(clip.id),
    );
    if (!entry) return;

    const { sessionId, clip } = entry;
    attemptedClipIds.add(clip.id);
    isCompressing = true;
    await Promise.allSettled([
      store.dispatch(compressClip({ sessionId, repId: clip.repId }, clip)),
    ]);
    isCompressing = false;
    compressNextClip();
  }

  const unsubscribe = store.subscribe(compressNextClip);
  compressNextClip();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
