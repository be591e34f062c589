import { screen } from '@testing-library/react-native';

import { waitMs } from '../dev/delay';
import {
  advanceTime,
  changeAppState,
  getControl,
  pressButton,
  queryControl,
  renderApp,
} from './support/app';
import { createActiveSessionRecords, KICKER, PUNTER } from './support/records';
import { renderLiveSession, renderRepDetail } from './support/video';

const VIDEO_OPTIONS = 'This rep’s video';

describe('permissions', () => {
  test('acceptance 9: shows the banner when the camera is denied, and the rep still saves', async () => {
    await renderLiveSession({ devSettings: { cameraPermission: 'denied' } });

    await pressButton('Add video', 'Record');
    expect(screen.getByRole('alert')).toHaveTextContent(/Camera access is off/);

    await pressButton('Made', 'Save rep');
    expect(screen.getByText('1 of 20 free reps')).toBeOnTheScreen();
  });

  test('links from the banner to the system settings', async () => {
    const { services } = await renderRepDetail({}, { devSettings: { cameraPermission: 'denied' } });

    await pressButton('More options', 'Replace video', 'Record', 'Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers to record without sound when only the microphone is denied', async () => {
    await renderLiveSession({ devSettings: { microphonePermission: 'denied' } });

    await pressButton('Add video', 'Record', 'Record without sound');

    expect(screen.getByLabelText('Sound is off')).toBeOnTheScreen();
  });

  test('disables Attach until library access is allowed again', async () => {
    const { devSettings } = await renderLiveSession({
      devSettings: { libraryPermission: 'denied' },
    });

    await pressButton('Add video');
    expect(getControl('Attach')).toBeDisabled();

    devSettings.setValues({ libraryPermission: 'granted' });
    await changeAppState('active');
    expect(getControl('Attach')).toBeEnabled();
  });
});

describe('attaching', () => {
  async function attachVideo({ services, createTemporaryFile }, metadata) {
    services.videoPicker.pickVideo.mockResolvedValue(createTemporaryFile(metadata));
    await pressButton('Add video', 'Attach');
  }

  test('accepts a video of exactly 60 s', async () => {
    const { videoDevice } = await renderLiveSession();

    await attachVideo(videoDevice, { durationSec: 60 });

    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('refuses a longer video with its length', async () => {
    const { videoDevice } = await renderLiveSession();

    await attachVideo(videoDevice, { durationSec: 95 });

    expect(screen.getByRole('alert')).toHaveTextContent(/That video is 1:35 long/);
    expect(videoDevice.listFiles()).toEqual([]);
  });

  test('changes nothing when the picker is cancelled', async () => {
    const { services } = await renderLiveSession();
    services.videoPicker.pickVideo.mockResolvedValue(null);

    await pressButton('Add video', 'Attach');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(queryControl(VIDEO_OPTIONS)).toBeNull();
  });

  test('explains a picker that fails', async () => {
    const { services } = await renderLiveSession();
    services.videoPicker.pickVideo.mockRejectedValue(new Error('download failed'));

    await pressButton('Add video', 'Attach');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t get that video/);
  });
});

test('attaches a video to the draft after the athlete is switched during the pick', async () => {
  const { services } = await renderApp({
    records: createActiveSessionRecords({ athletes: [KICKER, PUNTER] }),
  });
  const { pickVideo } = services.videoPicker;
  jest
    .spyOn(services.videoPicker, 'pickVideo')
    .mockImplementationOnce(() => waitMs(5000).then(pickVideo));

  await pressButton('Add video', 'Attach', 'Jordan');
  await advanceTime(5000);

  expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
});
