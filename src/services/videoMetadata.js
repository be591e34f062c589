import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import { ServiceError } from './ServiceError';
import { rejectAfterTimeout } from './timeout';

const READ_TIMEOUT_MS = 15_000;
const THUMBNAIL_OPTIONS = { maxWidth: 320, maxHeight: 320 };

function waitForVideoTrack(player) {
  return new Promise((resolve, reject) => {
    // iOS also emits sourceLoad, without tracks, for a player that has no item yet.
    player.addListener('sourceLoad', ({ duration, availableVideoTracks: [videoTrack] }) => {
      if (videoTrack) resolve({ durationSec: duration, frameRate: videoTrack.frameRate });
    });
    player.addListener('statusChange', ({ error }) => {
      if (error) reject(new ServiceError('unreadable', error.message));
    });
  });
}

async function readPlayerMetadata(player) {
  const trackMetadata = await waitForVideoTrack(player);
  // The size of a track ignores the rotation of a portrait recording. A thumbnail is upright.
  const [{ width, height }] = await player.generateThumbnailsAsync(
    [trackMetadata.durationSec / 2],
    THUMBNAIL_OPTIONS,
  );
  return { ...trackMetadata, aspectRatio: width / height };
}

export const videoMetadata = {
  // Resolves to { durationSec, frameRate, aspectRatio, sizeBytes }. Rejects unless the file plays.
  async readMetadata(uri) {
    const player = createVideoPlayer(uri);
    try {
      const metadata = await rejectAfterTimeout(readPlayerMetadata(player), READ_TIMEOUT_MS);
      return { ...metadata, sizeBytes: new File(uri).size };
    } finally {
      player.release();
    }
  },
};
