import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, getControl, pressButton, queryControl, renderApp } from './support/app';
import { createAthleteRecords } from './support/records';

const backHandlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

// Android calls the newest handler first and stops at the first that returns true.
async function pressBackButton() {
  act(() => {
    [...backHandlers].reverse().some((handler) => handler());
  });
  await advanceTime();
}

test('closes a sheet', async () => {
  await renderApp({ records: createAthleteRecords() });
  await pressButton('Start session');

  await pressBackButton();

  expect(queryControl('Mixed')).toBeNull();
});

test('closes only the dialog above a sheet', async () => {
  await renderApp({ records: createAthleteRecords() });
  await pressButton('Start session', /^Charted set/);

  await pressBackButton();

  expect(queryControl(/^Ladder/)).toBeNull();
  expect(getControl('Mixed')).toBeOnTheScreen();
});

test('returns to the first step of onboarding', async () => {
  await renderApp();
  await pressButton('Continue');

  await pressBackButton();

  expect(screen.getByText('How will you use it?')).toBeOnTheScreen();
});

test('asks before leaving a changed form', async () => {
  await renderApp({ records: createAthleteRecords() });
  await pressButton('Athletes', 'Add athlete', 'Punter');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
