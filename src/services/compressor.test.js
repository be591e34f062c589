import { Video } from 'react-native-compressor';

import { compressor } from './compressor';

jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const INPUT_URI = 'file:///documents/clips/a.mp4';

test('compresses to 1280 px and resolves to the output', async () => {
  Video.compress.mockResolvedValue('file:///tmp/output.mp4');

  const outputUri = await compressor.compressVideo(INPUT_URI, new AbortController().signal);

  expect(outputUri).toBe('file:///tmp/output.mp4');
  expect(Video.compress).toHaveBeenCalledWith(
    INPUT_URI,
    expect.objectContaining({ maxSize: 1280 }),
  );
});

test('rejects when the library rejects the file', async () => {
  Video.compress.mockRejectedValue(new Error('Compression Failed'));

  await expect(compressor.compressVideo(INPUT_URI, new AbortController().signal)).rejects.toThrow(
    'Compression Failed',
  );
});

test('cancels a hanging compression when the signal aborts', () => {
  const abortController = new AbortController();
  Video.compress.mockImplementation((_uri, { getCancellationId }) => {
    getCancellationId('job-1');
    return new Promise(() => {});
  });

  compressor.compressVideo(INPUT_URI, abortController.signal);
  abortController.abort();

  expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
});
