import { act, screen } from '@testing-library/react-native';

import { mountedPlayers } from '../setup/expoVideoMock';
import { advanceTime, pressButton, renderApp } from './app';
import { createVideoRecords } from './clipRecords';
import { createActiveSessionRecords } from './records';

// Opens Live Session with an empty draft rep. The other options are those of renderApp.
export function renderLiveSession({ type = 'fg', ...options } = {}) {
  return renderApp({ records: createActiveSessionRecords({ session: { type } }), ...options });
}

// Opens rep 1 of createVideoRecords(recordOptions). options are those of renderApp.
export async function renderRepDetail(recordOptions, options) {
  const environment = await renderApp({ records: createVideoRecords(recordOptions), ...options });
  await openFirstRep();
  return environment;
}

export function openFirstRep() {
  return pressButton(/^Punts/, /^Rep 1,/);
}

export function recordVideo() {
  return pressButton('Add video', 'Record', 'Start recording', 'Stop recording');
}

// The players that were mounted last, which are those of the topmost screen.
export function getPlayers(playerCount) {
  return [...mountedPlayers].slice(-playerCount);
}

export function getPlayer() {
  return getPlayers(1)[0];
}

export async function emitPlayerEvent(player, eventName, payload) {
  act(() => player.emit(eventName, payload));
  await advanceTime();
}

// Plays a clip of 30 fps and pauses on the frame.
export async function playToFrame(frameIndex) {
  await pressButton('Play');
  act(() => getPlayer().advanceTo((frameIndex + 0.2) / 30));
  await pressButton('Pause');
}

export function getScrubber() {
  return screen.getByRole('slider', { name: 'Video position' });
}
