import { screen } from '@testing-library/react-native';

import { getControl, pressButton, renderApp } from './support/app';
import { createVideoRecords } from './support/clipRecords';
import {
  getPlayer,
  openFirstRep,
  recordVideo,
  renderLiveSession,
  renderRepDetail,
} from './support/video';

const FIRST_FILE = 'file:///documents/clips/clip-1.mp4';
const SECOND_FILE = 'file:///documents/clips/clip-2.mp4';

test('acceptance 8: deleting a rep removes its clip file and lowers the storage used', async () => {
  const { videoDevice } = await renderApp({ records: createVideoRecords({ clips: [{}, {}] }) });
  await pressButton('Settings');
  expect(screen.getByText('24 MB in 2 clips')).toBeOnTheScreen();
  await pressButton('Back');
  await openFirstRep();

  await pressButton('More options', 'Delete rep', 'Delete');

  expect(screen.queryByLabelText(/^Rep 1,/)).toBeNull();
  expect(videoDevice.listFiles()).toEqual([SECOND_FILE]);
  await pressButton('Back', 'Settings');
  expect(screen.getByText('12 MB in 1 clip')).toBeOnTheScreen();
});

test('deletes the clip files of a deleted session', async () => {
  const { videoDevice } = await renderApp({ records: createVideoRecords({ clips: [{}, {}] }) });

  await pressButton(/^Punts/, 'More options', 'Delete session', 'Delete');

  expect(videoDevice.listFiles()).toEqual([]);
});

test('deletes the clip files of a deleted athlete', async () => {
  const { videoDevice } = await renderApp({ records: createVideoRecords() });

  await pressButton('Athletes', /^Mateo,/, 'More options', 'Delete athlete', 'Delete');

  expect(videoDevice.listFiles()).toEqual([]);
});

test('deletes the clip file of a discarded draft rep', async () => {
  const { videoDevice } = await renderLiveSession();
  await recordVideo();

  await pressButton('End', 'Discard session');

  expect(videoDevice.listFiles()).toEqual([]);
});

test('removes the video of the draft rep', async () => {
  const { videoDevice } = await renderLiveSession();
  await recordVideo();

  await pressButton('This rep’s video', 'Remove video', 'Remove');

  expect(getControl('Add video')).toBeOnTheScreen();
  expect(videoDevice.listFiles()).toEqual([]);
});

test('removes the video of a saved rep and keeps the rep', async () => {
  const { videoDevice } = await renderRepDetail();

  await pressButton('More options', 'Remove video', 'Remove');

  expect(screen.getByLabelText('Hangtime: 4.20 s')).toBeOnTheScreen();
  expect(videoDevice.listFiles()).toEqual([]);
});

test('replaces a video and deletes the old file', async () => {
  const { videoDevice } = await renderRepDetail();

  await pressButton('More options', 'Replace video', 'Attach');

  expect(getPlayer().uri).not.toBe(FIRST_FILE);
  expect(videoDevice.listFiles()).toEqual([getPlayer().uri]);
});

test('keeps the old video when its replacement cannot be stored', async () => {
  const { videoDevice } = await renderRepDetail({}, { devSettings: { freeSpace: 'full' } });

  await pressButton('More options', 'Replace video', 'Attach');

  expect(screen.getByRole('alert')).toHaveTextContent(/no room for this video/);
  expect(videoDevice.listFiles()).toEqual([FIRST_FILE]);
});

test('offers to unlink a video whose file is missing', async () => {
  const { videoDevice } = await renderApp({ records: createVideoRecords() });
  videoDevice.files.clear();

  await openFirstRep();
  expect(screen.getByText('Video not found')).toBeOnTheScreen();

  await pressButton('Unlink video');
  expect(getControl('Add video')).toBeOnTheScreen();
});

test('returns to the draft rep after unlinking its missing video', async () => {
  const { videoDevice } = await renderLiveSession();
  await recordVideo();
  videoDevice.files.clear();

  await pressButton('This rep’s video', 'Time from video', 'Unlink video');

  expect(getControl('Add video')).toBeOnTheScreen();
});

test('hands the clip file to the share sheet', async () => {
  const { services } = await renderRepDetail();

  await pressButton('More options', 'Share video');

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    uri: FIRST_FILE,
    mimeType: 'video/mp4',
  });
});

test('"Clear videos" deletes every file and keeps the reps', async () => {
  const { videoDevice } = await renderApp({ records: createVideoRecords({ clips: [{}, {}] }) });
  videoDevice.files.set('file:///documents/clips/without-record.mp4', {});

  await pressButton('Settings', 'Clear videos', 'Delete');

  expect(screen.getByText('No storage used')).toBeOnTheScreen();
  expect(videoDevice.listFiles()).toEqual([]);
  await pressButton('Back', /^Punts/);
  expect(screen.getAllByLabelText(/^Rep \d, 41 yd · 4.20 s$/)).toHaveLength(2);
});

test('shows storage of 1,000 MB or more in gigabytes', async () => {
  await renderApp({ records: createVideoRecords({ clips: [{ sizeBytes: 1_240_000_000 }] }) });

  await pressButton('Settings');

  expect(screen.getByText('1.2 GB in 1 clip')).toBeOnTheScreen();
});
