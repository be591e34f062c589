import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  changeAppState,
  doubleTapButton,
  getControl,
  pressButton,
} from './support/app';
import { recordVideo, renderLiveSession } from './support/video';

const VIDEO_OPTIONS = 'This rep’s video';
const COMPRESSED_FILE = expect.stringMatching(/^file:\/\/\/documents\/clips\/.+-compressed\.mp4$/);

describe('recording', () => {
  test('saves the video with the rep', async () => {
    await renderLiveSession();

    await recordVideo();
    await pressButton('Made', 'Save rep', 'Reps so far');

    expect(getControl(/^Rep 1,.*has video$/)).toBeOnTheScreen();
  });

  test('leaves only the compressed file', async () => {
    const { videoDevice } = await renderLiveSession();

    await recordVideo();

    expect(videoDevice.listFiles()).toEqual([COMPRESSED_FILE]);
  });

  test('records the next rep while the compressor hangs', async () => {
    const { videoDevice } = await renderLiveSession({ devSettings: { compressor: 'hang' } });
    await recordVideo();
    await pressButton('Made', 'Save rep');

    await recordVideo();

    expect(videoDevice.listFiles()).toHaveLength(2);
    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('keeps the video of the draft rep after a relaunch', async () => {
    const { relaunchApp } = await renderLiveSession();
    await recordVideo();

    await relaunchApp();

    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('shows the elapsed time and stops at 60 s', async () => {
    await renderLiveSession();
    await pressButton('Add video', 'Record', 'Start recording');

    await advanceTime(59_000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:59 / 1:00');

    await advanceTime(1000);
    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('makes one clip on a double tap of the shutter', async () => {
    const { videoDevice } = await renderLiveSession();
    await pressButton('Add video', 'Record');

    await doubleTapButton('Start recording');
    await advanceTime(60_000);

    expect(videoDevice.services.compressor.compressVideo).toHaveBeenCalledTimes(1);
  });

  test('saves the partial recording when the app goes to the background', async () => {
    await renderLiveSession();
    await pressButton('Add video', 'Record', 'Start recording');

    await changeAppState('background');
    expect(screen.getByRole('alert')).toHaveTextContent(/What was filmed is saved/);

    await pressButton('Back to the rep');
    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test.each([
    ['an interruption', { recording: 'interrupt' }, /recording was interrupted/],
    ['a disk that fills while storing', { freeSpace: 'full' }, /no room for this video/],
    ['a disk that fills while recording', { freeSpace: 'full', recording: 'interrupt' }, /no room/],
  ])('explains %s and keeps the rep', async (_description, settingValues, expectedMessage) => {
    const { devSettings, videoDevice } = await renderLiveSession();
    await pressButton('Made', 'Add video', 'Record', 'Start recording');

    devSettings.setValues(settingValues);
    await pressButton('Stop recording');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);

    await pressButton('Back to the rep', 'Save rep');
    expect(screen.getByText('1 of 20 free reps')).toBeOnTheScreen();
    expect(videoDevice.listFiles()).toEqual([]);
  });

  test('saves the same recording on a retry after space is freed', async () => {
    const { devSettings, videoDevice } = await renderLiveSession();
    await pressButton('Add video', 'Record', 'Start recording');
    devSettings.setValues({ freeSpace: 'full' });
    await pressButton('Stop recording');

    devSettings.setValues({ freeSpace: 'actual' });
    await pressButton('Retry');

    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
    expect(videoDevice.listFiles()).toEqual([COMPRESSED_FILE]);
  });

  test('stops and saves on the hardware back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderLiveSession();
    const [[, handleNavigationBack]] = addBackListener.mock.calls;
    await pressButton('Add video', 'Record', 'Start recording');

    act(() => handleNavigationBack());
    await advanceTime();

    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('explains a camera that does not start', async () => {
    await renderLiveSession({ devSettings: { recording: 'noCamera' } });

    await pressButton('Add video', 'Record');

    expect(screen.getByRole('alert')).toHaveTextContent(/camera didn’t start/);
    expect(getControl('Start recording')).toBeDisabled();
  });

  test('warns before recording with less than 200 MB free', async () => {
    await renderLiveSession({ devSettings: { freeSpace: 'low' } });

    await pressButton('Add video', 'Record');
    expect(screen.getByText(/Your phone has 150 MB left/)).toBeOnTheScreen();

    await pressButton('Record anyway');
    expect(getControl('Start recording')).toBeEnabled();
  });
});

describe('tripod timer', () => {
  async function setTripodTimer() {
    await pressButton('Add video', 'Record', 'Tripod timer');
    await pressButton('Countdown: 5 s', 'Stop after: 10 s', 'Done');
  }

  async function waitSeconds(secondCount) {
    for (let second = 0; second < secondCount; second += 1) await advanceTime(1000);
  }

  test('counts down, records and stops without another tap', async () => {
    await renderLiveSession();
    await setTripodTimer();

    await pressButton('Start recording');
    await waitSeconds(4);
    expect(screen.getByText('1')).toBeOnTheScreen();

    await waitSeconds(1);
    expect(getControl('Stop recording')).toBeOnTheScreen();

    await waitSeconds(10);
    expect(getControl(VIDEO_OPTIONS)).toBeOnTheScreen();
  });

  test('records nothing after the countdown is cancelled', async () => {
    const { videoDevice } = await renderLiveSession();
    await setTripodTimer();

    await pressButton('Start recording', 'Cancel countdown');
    await waitSeconds(16);

    expect(videoDevice.listFiles()).toEqual([]);
  });

  test('is remembered after a relaunch', async () => {
    const { relaunchApp } = await renderLiveSession();
    await setTripodTimer();

    await relaunchApp();
    await pressButton('Add video', 'Record');

    expect(screen.getByText('5 s countdown · Stops after 10 s')).toBeOnTheScreen();
  });
});
