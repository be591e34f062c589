import { screen } from '@testing-library/react-native';

import { advanceTime, getControl, pressButton, queryControl, renderApp } from './support/app';
import {
  createAthleteRecords,
  createKickoffRep,
  createPuntRep,
  createSessionRecords,
} from './support/records';

const SUBSCRIBE = 'Subscribe for $39.99 a year';
const PREMIUM_ACTIVE = /^Premium is active/;

async function openPaywall(devSettings) {
  const environment = await renderApp({ records: createAthleteRecords(), devSettings });
  await pressButton(/^(Free plan|Premium),/);
  return environment;
}

test('acceptance 6: a purchase removes the counter and unlocks the advanced cards', async () => {
  await renderApp({
    records: createSessionRecords({ reps: [createKickoffRep(), createPuntRep()] }),
  });

  await pressButton(/Go Premium/, SUBSCRIBE, 'Done');

  await pressButton('History', 'Analytics');
  expect(queryControl('Unlock with Premium')).toBeNull();
  expect(screen.getByText('Hangtime against distance')).toBeOnTheScreen();
  expect(screen.getByText('Net direction')).toBeOnTheScreen();
  await pressButton('Home', 'Start session', 'Start session');
  expect(screen.queryByText(/free reps/)).toBeNull();
});

test('acceptance 11: restores a subscription after a reinstall', async () => {
  await openPaywall({ subscription: 'restorable' });

  await pressButton('Restore purchases');

  expect(screen.getByText(PREMIUM_ACTIVE)).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  await openPaywall();

  await pressButton('Monthly, $4.99', 'Subscribe for $4.99 a month');

  expect(screen.getByText('Paid through Feb 9, 2027')).toBeOnTheScreen();
});

test('offers no plan to a subscriber', async () => {
  await openPaywall({ subscription: 'active' });

  expect(screen.getByText(PREMIUM_ACTIVE)).toBeOnTheScreen();
  expect(queryControl(SUBSCRIBE)).toBeNull();
});

test('still shows the spinner after 14 s', async () => {
  await openPaywall({ store: 'slow' });

  await advanceTime(14_000);

  expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
});

test('times out after 15 s', async () => {
  await openPaywall({ store: 'slow' });

  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent('The store took too long to answer.');
});

test('loads the plans on a retry', async () => {
  const { devSettings } = await openPaywall({ store: 'slow' });
  await advanceTime(15_000);
  devSettings.setValues({ store: 'reachable' });

  await pressButton('Try again');

  expect(getControl(SUBSCRIBE)).toBeOnTheScreen();
});

test.each([
  [{ store: 'unreachable' }, /can’t be reached/],
  [{ network: 'offline' }, /You’re offline/],
  [{ store: 'noPlans' }, /no plans to offer/],
])('explains the missing plans with %j', async (devSettings, expectedMessage) => {
  await openPaywall(devSettings);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['refuse', /refused the purchase/],
  ['cancel', /Purchase cancelled/],
])('stays on the free plan when the purchase setting is %s', async (purchase, expectedMessage) => {
  await openPaywall({ purchase });

  await pressButton(SUBSCRIBE);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/no subscription to restore/);
});

test('applies a purchase that completes after the timeout and after leaving', async () => {
  await openPaywall({ purchase: 'delay' });
  await pressButton(SUBSCRIBE);
  await advanceTime(15_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);

  await pressButton('Close');
  await advanceTime(5000);

  expect(getControl(/^Premium,/)).toBeOnTheScreen();
});
