import { createVideoRecords } from '../../tests/support/clipRecords';
import { createTestStore } from '../../tests/support/store';
import { COMPRESSION_TIMEOUT_MS, startClipCompression } from './clipCompression';
import { addClip, updateClip } from './clipThunks';
import { selectRepClip } from './repSelectors';
import { deleteRep } from './repThunks';

const REP_KEY = { sessionId: 'session', repId: 'rep-1' };
const UNCOMPRESSED_CLIP = { compressionAttemptsLeft: 3 };
const ORIGINAL_FILE = 'file:///documents/clips/clip-1.mp4';
const COMPRESSED_FILE = 'file:///documents/clips/clip-1-compressed.mp4';

const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

async function createCompressionTest(clips = [UNCOMPRESSED_CLIP]) {
  jest.useFakeTimers();
  const environment = await createTestStore({ records: createVideoRecords({ clips }) });
  return {
    ...environment,
    ...environment.videoDevice,
    compressVideo: environment.videoDevice.services.compressor.compressVideo,
  };
}

async function runCompression(store) {
  startClipCompression(store);
  await runPendingWork();
}

// Starts a compression and returns the function that lets it finish.
async function startSlowCompression({ store, compressVideo, createTemporaryFile }) {
  let resolveOutput;
  compressVideo.mockReturnValueOnce(new Promise((resolve) => (resolveOutput = resolve)));
  await runCompression(store);
  return () => {
    resolveOutput(createTemporaryFile({ sizeBytes: 1000 }));
    return runPendingWork();
  };
}

test('replaces the original with a smaller file', async () => {
  const { store, listFiles } = await createCompressionTest();

  await runCompression(store);

  expect(listFiles()).toEqual([COMPRESSED_FILE]);
  expect(selectRepClip(store.getState(), REP_KEY)).toMatchObject({
    id: 'clip-1',
    fileUri: 'clips/clip-1-compressed.mp4',
    sizeBytes: 3_000_000,
    compressed: true,
  });
});

test.each(['fail', 'hang', 'returnInput'])(
  'keeps the original when the compressor is set to %s',
  async (compressor) => {
    const { store, devSettings, listFiles } = await createCompressionTest();
    devSettings.setValues({ compressor });

    await runCompression(store);
    await jest.advanceTimersByTimeAsync(COMPRESSION_TIMEOUT_MS);

    expect(listFiles()).toEqual([ORIGINAL_FILE]);
    expect(selectRepClip(store.getState(), REP_KEY).compressed).toBe(false);
  },
);

test.each([
  ['not smaller', { sizeBytes: 12_000_000 }],
  ['truncated', { sizeBytes: 1000, durationSec: 3 }],
])('deletes an output that is %s', async (_description, metadata) => {
  const { store, compressVideo, createTemporaryFile, listFiles } = await createCompressionTest();
  compressVideo.mockResolvedValue(createTemporaryFile(metadata));

  await runCompression(store);

  expect(listFiles()).toEqual([ORIGINAL_FILE]);
});

test('deletes an output that cannot be played', async () => {
  const { store, services, listFiles } = await createCompressionTest();
  services.videoMetadata.readMetadata.mockRejectedValue(new Error('no video track'));

  await runCompression(store);

  expect(listFiles()).toEqual([ORIGINAL_FILE]);
});

test('cancels a hanging compression, and only then starts the next clip', async () => {
  const environment = await createCompressionTest([UNCOMPRESSED_CLIP, UNCOMPRESSED_CLIP]);
  const { calls } = environment.compressVideo.mock;
  await startSlowCompression(environment);
  expect(calls).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(COMPRESSION_TIMEOUT_MS);

  expect(calls.map(([, abortSignal]) => abortSignal.aborted)).toEqual([true, false]);
});

test('resumes after a kill during compression', async () => {
  const environment = await createCompressionTest();
  await startSlowCompression(environment);
  jest.clearAllTimers();

  await runCompression(await environment.relaunchStore());

  expect(environment.listFiles()).toEqual([COMPRESSED_FILE]);
});

test('stops retrying after three launches', async () => {
  const { compressVideo, relaunchStore } = await createCompressionTest();
  compressVideo.mockRejectedValue(new Error('unsupported Dolby Vision profile'));

  for (let launchCount = 0; launchCount < 5; launchCount += 1) {
    await runCompression(await relaunchStore());
  }

  expect(compressVideo).toHaveBeenCalledTimes(3);
});

test('keeps marks that were set during compression', async () => {
  const environment = await createCompressionTest();
  const { store } = environment;
  const finishCompression = await startSlowCompression(environment);

  await store.dispatch(updateClip(REP_KEY, { startTimeSec: 1.5 }));
  await finishCompression();

  expect(selectRepClip(store.getState(), REP_KEY)).toMatchObject({
    startTimeSec: 1.5,
    compressed: true,
  });
});

test('leaves no file when the rep is deleted during compression', async () => {
  const environment = await createCompressionTest();
  const finishCompression = await startSlowCompression(environment);

  await environment.store.dispatch(deleteRep(REP_KEY));
  await finishCompression();

  expect(environment.listFiles()).toEqual([]);
});

test('keeps only the new clip when it is replaced during compression', async () => {
  const environment = await createCompressionTest();
  const { store, createTemporaryFile, listFiles } = environment;
  const finishCompression = await startSlowCompression(environment);

  await store.dispatch(
    addClip(REP_KEY, { temporaryUri: createTemporaryFile(), source: 'library' }),
  );
  await finishCompression();

  const { id, source } = selectRepClip(store.getState(), REP_KEY);
  expect(source).toBe('library');
  expect(listFiles()).toEqual([`file:///documents/clips/${id}-compressed.mp4`]);
});

test('keeps the original file until the new record is stored', async () => {
  const environment = await createCompressionTest();
  const finishCompression = await startSlowCompression(environment);

  environment.devSettings.setValues({ storageWrites: 'fail' });
  await finishCompression();

  expect(environment.listFiles()).toEqual([ORIGINAL_FILE, COMPRESSED_FILE]);
});
