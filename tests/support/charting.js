import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, getControl, pressButton, typeText } from './app';

export async function enterNumber({ buttonName, fieldLabel, text }) {
  await pressButton(buttonName);
  await typeText(fieldLabel, text);
  await pressButton('Done');
}

export const enterYardLine = (text) =>
  enterNumber({ buttonName: /^Yard line:/, fieldLabel: 'Yard line', text });

export const enterDistance = (text, fieldLabel = 'Yards') =>
  enterNumber({ buttonName: /^Distance:/, fieldLabel, text });

export const enterTime = (text) =>
  enterNumber({ buttonName: 'Edit time', fieldLabel: 'Seconds', text });

export function getStopwatch() {
  return getControl(/stopwatch$/);
}

// timestamp is the OS time of the touch-down in milliseconds.
export async function tapStopwatch(timestamp, holdDurationMs = 80) {
  const stopwatch = getStopwatch();
  fireEvent(stopwatch, 'pressIn', { nativeEvent: { timestamp } });
  await advanceTime(holdDurationMs);
  fireEvent.press(stopwatch);
  await advanceTime(0);
}

export async function measureTime(durationMs) {
  await tapStopwatch(1000);
  await tapStopwatch(1000 + durationMs);
}

export async function slideDistance(value) {
  fireEvent(screen.getByLabelText('Distance'), 'valueChange', value);
  await advanceTime();
}

// The field is 326 × 258 points in tests: the goal line is at y = 60 and a yard is 3 points.
export async function touchField(...points) {
  act(() => fireGestureHandler(getByGestureTestId('fieldPosition'), points));
  await advanceTime();
}
