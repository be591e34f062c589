// Utilities of whole-app tests. Time is fake: it starts at NOW and moves only in advanceTime.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../App';
import { NOW } from './records';
import { createTestEnvironment } from './services';

// Longer than every transition and than the double-tap interval.
const SETTLE_DURATION_MS = 700;

const CONTROL_ROLES = /^(button|radio|checkbox|switch|tab|menuitem)$/;

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  // act applies state updates when it ends, so pending work renders before the time passes.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

const appStateListeners = new Set();

function mockAppState() {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function changeAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

// options are those of createTestEnvironment. relaunchApp is a force-quit and a new launch.
export async function renderApp(options) {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  mockAppState();
  const environment = await createTestEnvironment(options);

  async function launchApp() {
    render(<App services={environment.services} />);
    await advanceTime();
  }

  async function relaunchApp() {
    screen.unmount();
    jest.clearAllTimers();
    await launchApp();
  }

  await launchApp();
  return { ...environment, relaunchApp };
}

export function getControl(name) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

// Presses the control with each label in turn.
export async function pressButton(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await advanceTime();
  }
}

export async function doubleTapButton(name) {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

export async function typeText(label, text) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(input, text);
  await advanceTime();
}
