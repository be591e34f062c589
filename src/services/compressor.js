import { Video } from 'react-native-compressor';

// At the default of 640 px the ball is too small to see.
const MAX_SIDE_PX = 1280;

export const compressor = {
  // Resolves to a temporary file, or to uri itself when the library skips the file.
  compressVideo: (uri, abortSignal) =>
    Video.compress(uri, {
      maxSize: MAX_SIDE_PX,
      getCancellationId: (cancellationId) =>
        abortSignal.addEventListener('abort', () => Video.cancelCompression(cancellationId)),
    }),
};
