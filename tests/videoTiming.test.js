import { screen } from '@testing-library/react-native';

import { getControl, pressButton } from './support/app';
import { getStopwatch } from './support/charting';
import {
  getScrubber,
  openFirstRep,
  playToFrame,
  recordVideo,
  renderLiveSession,
  renderRepDetail,
} from './support/video';

const MARKS = { startTimeSec: 43 / 30, endTimeSec: 174 / 30 };
const LIBRARY_CLIP = { ...MARKS, source: 'library', slowMotionFactor: null };

async function markFrame(frameIndex, label) {
  await playToFrame(frameIndex);
  await pressButton(`Mark: ${label}`);
}

async function openTimeFromVideo(clipFields) {
  const environment = await renderRepDetail({ clips: [clipFields] });
  await pressButton('Time from video');
  return environment;
}

test('saves the time between two marks on a saved rep', async () => {
  await openTimeFromVideo();

  await markFrame(43, 'Off the foot');
  await markFrame(174, 'Lands');
  expect(screen.getByText('Hangtime · within 0.03 s at 30 frames a second')).toBeOnTheScreen();

  await pressButton('Use this time');
  expect(screen.getByLabelText('Hangtime: 4.37 s')).toBeOnTheScreen();
});

test.each([
  ['kickoff', 'Off the foot', 'Lands'],
  ['snap', 'Ball moves', 'Caught'],
  ['fg', 'Snap', 'Kick'],
])('fills the stopwatch of a draft rep of kind %s', async (type, startLabel, endLabel) => {
  await renderLiveSession({ type });
  await recordVideo();
  await pressButton('This rep’s video', 'Time from video');

  await markFrame(10, startLabel);
  await markFrame(49, endLabel);
  await pressButton('Use this time');

  expect(getStopwatch()).toHaveAccessibilityValue({ text: '1.30 s' });
});

test('keeps the marks, and the rep’s own time, without "Use this time"', async () => {
  const { relaunchApp } = await openTimeFromVideo();
  await markFrame(43, 'Off the foot');
  await markFrame(174, 'Lands');

  await relaunchApp();
  await openFirstRep();
  expect(screen.getByLabelText('Hangtime: 4.20 s')).toBeOnTheScreen();

  await pressButton('Time from video');
  expect(screen.getByText('4.37 s')).toBeOnTheScreen();
});

test('returns to a marked frame', async () => {
  await openTimeFromVideo(MARKS);

  await pressButton('Go to mark: Lands');

  expect(getScrubber()).toHaveAccessibilityValue({ now: 174 });
});

test('refuses an end mark before the start mark', async () => {
  await openTimeFromVideo(MARKS);

  await markFrame(20, 'Lands');

  expect(screen.getByText('The second mark must come after the first.')).toBeOnTheScreen();
  expect(getControl('Use this time')).toBeDisabled();
});

test('asks before keeping a time under 0.30 s', async () => {
  await openTimeFromVideo({ startTimeSec: 0, endTimeSec: 0.2 });

  await pressButton('Use this time');
  expect(screen.getByText('Keep this time?')).toBeOnTheScreen();

  await pressButton('Keep');
  expect(screen.getByLabelText('Hangtime: 0.20 s')).toBeOnTheScreen();
});

test.each([
  [/^Normal speed/, '4.37 s', /within 0.03 s at 30 frames/],
  [/^4× slow motion/, '1.09 s', /within 0.01 s at 120 frames/],
  [/^8× slow motion/, '0.55 s', /within 0.01 s at 240 frames/],
])('measures a library clip declared as %s', async (speedName, expectedTime, expectedPrecision) => {
  await openTimeFromVideo(LIBRARY_CLIP);

  await pressButton(speedName);

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  expect(screen.getByText(expectedPrecision)).toBeOnTheScreen();
});

test('gives no time for an attached clip until its speed is chosen', async () => {
  await renderLiveSession({ type: 'punt' });

  await pressButton('Add video', 'Attach', 'This rep’s video', 'Time from video', 'Cancel');

  expect(screen.getByText('Choose the speed of this video first.')).toBeOnTheScreen();
  expect(getControl('Use this time')).toBeDisabled();
});

test.each([
  [59.94, /within 0.02 s at 60 frames/],
  [null, /within 0.03 s at 30 frames/],
])('states the precision when frameRate is %s', async (frameRate, expectedPrecision) => {
  await openTimeFromVideo({ ...MARKS, frameRate });

  expect(screen.getByText(expectedPrecision)).toBeOnTheScreen();
});
