export const MAX_CLIP_DURATION_SEC = 60;

const LOW_STORAGE_BYTES = 200_000_000;

// Android's camera aborts a recording when about 50 MB remain.
const FULL_STORAGE_BYTES = 60_000_000;

// One attempt runs per launch, so a file that crashes the compressor cannot do so forever.
const MAX_COMPRESSION_ATTEMPTS = 3;

// Encoding can add or drop a few frames at the end.
const DURATION_TOLERANCE_SEC = 0.25;

// freeBytes is null when the platform does not report it.
export function isStorageLow(freeBytes) {
  return freeBytes !== null && freeBytes < LOW_STORAGE_BYTES;
}

export function isStorageFull(freeBytes) {
  return freeBytes !== null && freeBytes < FULL_STORAGE_BYTES;
}

// source is 'camera' or 'library'. metadata is { durationSec, sizeBytes, frameRate, aspectRatio }.
// The compressor outputs at most 60 fps, which would discard the precision of a high-speed video.
const MIN_HIGH_FRAME_RATE = 100;

export function createClip({ id, repId, source, metadata }) {
  return {
    id,
    repId,
    source,
    fileUri: `clips/${id}.mp4`,
    ...metadata,
    compressed: false,
    compressionAttemptsLeft:
      metadata.frameRate >= MIN_HIGH_FRAME_RATE ? 0 : MAX_COMPRESSION_ATTEMPTS,
    slowMotionFactor: source === 'camera' ? 1 : null,
    startTimeSec: null,
    endTimeSec: null,
  };
}

// The camera enforces the limit itself, and can exceed it by a frame.
export function isClipTooLong({ source, durationSec }) {
  return source === 'library' && durationSec > MAX_CLIP_DURATION_SEC;
}

export function isPortraitClip(clip) {
  return clip.aspectRatio < 1;
}

// The name is fixed, so that a retry overwrites the output of an attempt that a kill interrupted.
export function getCompressedFileUri(clip) {
  return `clips/${clip.id}-compressed.mp4`;
}

export function isValidCompression(clip, outputMetadata) {
  return (
    outputMetadata.sizeBytes < clip.sizeBytes &&
    Math.abs(outputMetadata.durationSec - clip.durationSec) <= DURATION_TOLERANCE_SEC
  );
}
