import { createVideoRecords } from '../../tests/support/clipRecords';
import { createTestStore } from '../../tests/support/store';
import { addClip, clearVideos } from './clipThunks';
import { selectRepClip } from './repSelectors';
import { deleteRep } from './repThunks';

const REP_KEY = { sessionId: 'session', repId: 'rep-1' };

function addRecording({ store, videoDevice }, metadata) {
  const temporaryUri = videoDevice.createTemporaryFile(metadata);
  return store.dispatch(addClip(REP_KEY, { temporaryUri, source: 'camera' }));
}

test('stores a fileUri that is relative to the document directory', async () => {
  const environment = await createTestStore({ records: createVideoRecords() });

  await addRecording(environment);

  const clip = selectRepClip((await environment.relaunchStore()).getState(), REP_KEY);
  expect(clip.fileUri).toMatch(/^clips\/[0-9a-f-]{36}\.mp4$/);
});

test('excludes the clip directory from cloud backup', async () => {
  const environment = await createTestStore({ records: createVideoRecords() });

  await addRecording(environment);

  expect(environment.services.cloudBackup.excludeClips).toHaveBeenCalledTimes(1);
});

test('accepts a recording that exceeds 60 s by a frame', async () => {
  const environment = await createTestStore({ records: createVideoRecords() });

  expect(await addRecording(environment, { durationSec: 60.03 })).toBeNull();
});

test('leaves no file when the rep is deleted while its video is being stored', async () => {
  const environment = await createTestStore({ records: createVideoRecords() });

  const result = addRecording(environment);
  await environment.store.dispatch(deleteRep(REP_KEY));

  expect(await result).toEqual({ code: 'repMissing' });
  expect(environment.videoDevice.listFiles()).toEqual([]);
});

test('clearVideos deletes no file when the removal cannot be stored', async () => {
  const { store, devSettings, videoDevice } = await createTestStore({
    records: createVideoRecords(),
  });
  devSettings.setValues({ storageWrites: 'fail' });

  await store.dispatch(clearVideos());

  expect(videoDevice.listFiles()).toEqual(['file:///documents/clips/clip-1.mp4']);
});
