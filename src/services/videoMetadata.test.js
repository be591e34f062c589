import { createVideoPlayer } from 'expo-video';

import { MockVideoPlayer } from '../../tests/setup/expoVideoMock';
import { videoMetadata } from './videoMetadata';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 9000 })) }));

// A portrait recording is a landscape track with a rotation.
const VIDEO_TRACK = { frameRate: 29.97, size: { width: 1920, height: 1080 } };

function startReading() {
  jest.useFakeTimers();
  const player = Object.assign(new MockVideoPlayer(), {
    generateThumbnailsAsync: async () => [{ width: 180, height: 320 }],
    release: jest.fn(),
  });
  createVideoPlayer.mockReturnValue(player);
  return { player, result: videoMetadata.readMetadata('file:///cache/recording.mov') };
}

test('reads a portrait recording, ignoring a sourceLoad without an item', async () => {
  const { player, result } = startReading();

  player.emit('sourceLoad', { duration: null, availableVideoTracks: [] });
  player.emit('sourceLoad', { duration: 7.2, availableVideoTracks: [VIDEO_TRACK] });

  expect(await result).toEqual({
    durationSec: 7.2,
    frameRate: 29.97,
    aspectRatio: 0.5625,
    sizeBytes: 9000,
  });
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('rejects a file that the player cannot open', async () => {
  const { player, result } = startReading();

  player.emit('statusChange', { status: 'error', error: { message: 'Cannot Open' } });

  await expect(result).rejects.toMatchObject({ code: 'unreadable' });
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('times out on a file without a video track', async () => {
  const { player, result } = startReading();

  player.emit('sourceLoad', { duration: 7.2, availableVideoTracks: [] });
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
