import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, getControl, pressButton } from './support/app';
import { createKickoffRep, createPuntRep } from './support/records';
import {
  emitPlayerEvent,
  getPlayer,
  getPlayers,
  getScrubber,
  playToFrame,
  renderRepDetail,
} from './support/video';

// A paused player stands in the middle of its frame.
function getFramePosition(player) {
  return Math.round(player.currentTime * 30 * 100) / 100;
}

describe('player', () => {
  test('steps single frames', async () => {
    await renderRepDetail();

    await pressButton('Next frame', 'Next frame', 'Next frame', 'Previous frame');

    expect(getFramePosition(getPlayer())).toBe(2.5);
  });

  test('does not step before the first frame', async () => {
    await renderRepDetail();

    await pressButton('Previous frame', 'Previous frame', 'Next frame');

    expect(getFramePosition(getPlayer())).toBe(1.5);
  });

  test('keeps stepping only while a step button is held', async () => {
    await renderRepDetail();

    fireEvent(getControl('Next frame'), 'longPress');
    await advanceTime(600);
    fireEvent(getControl('Next frame'), 'pressOut');
    await advanceTime(600);

    expect(getScrubber()).toHaveAccessibilityValue({ now: 6 });
  });

  test('lets a screen reader move the scrubber', async () => {
    await renderRepDetail();

    fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getScrubber()).toHaveAccessibilityValue({ now: 5, text: '0.17 s' });
  });

  test('stays paused when the speed changes, then plays at that speed', async () => {
    await renderRepDetail();

    await pressButton('Playback speed: 1×', 'Playback speed: 0.5×');
    expect(getPlayer().playing).toBe(false);

    await pressButton('Play');
    expect(getPlayer()).toMatchObject({ playing: true, playbackRate: 0.25 });
  });

  test('does not stop the user’s music', async () => {
    await renderRepDetail();

    expect(getPlayer().audioMixingMode).toBe('mixWithOthers');
  });

  test('stops on the last frame', async () => {
    await renderRepDetail();
    await pressButton('Play');

    await emitPlayerEvent(getPlayer(), 'playToEnd');

    expect(getControl('Play')).toBeOnTheScreen();
    expect(getFramePosition(getPlayer())).toBe(209.5);
  });

  test('starts again at the end when looping', async () => {
    await renderRepDetail();
    await pressButton('Loop', 'Play');
    act(() => getPlayer().advanceTo(7));

    await emitPlayerEvent(getPlayer(), 'playToEnd');

    expect(getPlayer().playing).toBe(true);
    expect(getFramePosition(getPlayer())).toBe(0.5);
  });

  test('keeps its frame in full screen', async () => {
    await renderRepDetail();
    await playToFrame(80);

    await pressButton('Full screen', 'Next frame');

    expect(getControl('Exit full screen')).toBeOnTheScreen();
    expect(getFramePosition(getPlayer())).toBe(81.5);
  });

  test.each([
    ['the app goes to the background', () => changeAppState('background')],
    ['another screen opens', () => pressButton('Edit rep')],
  ])('pauses when %s', async (_description, leaveScreen) => {
    await renderRepDetail();
    await pressButton('Play');

    await leaveScreen();

    expect(getPlayer().playing).toBe(false);
  });

  test('explains a file that cannot be played', async () => {
    await renderRepDetail();

    await emitPlayerEvent(getPlayer(), 'statusChange', { status: 'error' });

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be played/);
  });
});

describe('Compare', () => {
  const MARKED_CLIPS = [{ startTimeSec: 1 }, { startTimeSec: 3 }];

  async function openComparison(recordOptions) {
    await renderRepDetail({ clips: MARKED_CLIPS, ...recordOptions });
    await pressButton('Compare', /^Rep 2,/);
  }

  test('steps both clips from their start marks', async () => {
    await openComparison();

    await pressButton('Next frame');

    expect(getPlayers(2).map(getFramePosition)).toEqual([31.5, 91.5]);
  });

  test('plays until the longer clip ends', async () => {
    await openComparison();
    await pressButton('Play');
    const [longerPlayer, shorterPlayer] = getPlayers(2);

    await emitPlayerEvent(shorterPlayer, 'playToEnd');
    expect(longerPlayer.playing).toBe(true);

    await emitPlayerEvent(longerPlayer, 'playToEnd');
    expect(getControl('Play')).toBeOnTheScreen();
  });

  test('plays a slow-motion clip at the pace of the other', async () => {
    await openComparison({ clips: [{}, { source: 'library', slowMotionFactor: 4 }] });

    await pressButton('Playback speed: 1×', 'Play');

    expect(getPlayers(2).map((player) => player.playbackRate)).toEqual([0.5, 2]);
  });

  test('shows the figures of both reps', async () => {
    await openComparison({
      reps: [createPuntRep(), createPuntRep({ distance: 47, hangtime: 4.61 })],
    });

    expect(screen.getByText('41 yd · 4.20 s')).toBeOnTheScreen();
    expect(screen.getByText('47 yd · 4.61 s')).toBeOnTheScreen();
  });

  test('aligns a clip once its start is marked', async () => {
    await openComparison({ clips: [{ startTimeSec: 1 }, {}] });

    await pressButton('Mark start');
    await playToFrame(43);
    await pressButton('Mark: Off the foot', 'Close');

    expect(getPlayers(2).map(getFramePosition)).toEqual([30.5, 43.5]);
  });

  test('offers no rep of another kind or without a video', async () => {
    const reps = [createPuntRep(), createKickoffRep(), createPuntRep()];
    await renderRepDetail({ clips: MARKED_CLIPS, reps });

    await pressButton('Compare');

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});
