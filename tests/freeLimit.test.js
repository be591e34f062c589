import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  doubleTapButton,
  getControl,
  pressButton,
  queryControl,
  renderApp,
} from './support/app';
import { createActiveSessionRecords, PREMIUM_ENTITLEMENT } from './support/records';

const WATCH_AD = 'Watch ad for +10 reps';
const AD_UNAVAILABLE = 'Ad unavailable — try again or go Premium';

async function saveRepAtLimit({ repCount = 20, extensionsUsed = 0, devSettings } = {}) {
  const environment = await renderApp({
    records: createActiveSessionRecords({ repCount, session: { extensionsUsed } }),
    devSettings,
  });
  await pressButton('Made', 'Save rep');
  return environment;
}

test('acceptance 4: opens the modal at rep 21, and an ad raises the limit to 30', async () => {
  await saveRepAtLimit();
  expect(screen.getByText('That’s the free limit')).toBeOnTheScreen();

  await pressButton(WATCH_AD);

  expect(screen.getByText('21 of 30 free reps')).toBeOnTheScreen();
});

test('acceptance 5: shows the ad error offline and keeps the reps', async () => {
  await saveRepAtLimit({ devSettings: { network: 'offline' } });

  await pressButton(WATCH_AD);

  expect(screen.getByText(AD_UNAVAILABLE)).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.getByText('20 of 20 free reps')).toBeOnTheScreen();
});

test('saves rep 20 without the modal', async () => {
  await saveRepAtLimit({ repCount: 19 });

  expect(screen.getByText('20 of 20 free reps')).toBeOnTheScreen();
  expect(queryControl(WATCH_AD)).toBeNull();
});

test.each([
  [30, 1, '31 of 40 free reps'],
  [40, 2, '41 of 50 free reps'],
])('extends a limit of %i', async (repCount, extensionsUsed, expectedCounter) => {
  await saveRepAtLimit({ repCount, extensionsUsed });

  await pressButton(WATCH_AD);

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

test('offers no ad after three extensions', async () => {
  await saveRepAtLimit({ repCount: 50, extensionsUsed: 3 });

  expect(screen.getByText(/No extensions are left/)).toBeOnTheScreen();
  expect(queryControl(WATCH_AD)).toBeNull();
});

test('uses one extension on a double tap', async () => {
  const { services } = await saveRepAtLimit();
  const loadRewarded = jest.spyOn(services.ads, 'loadRewarded');

  await doubleTapButton(WATCH_AD);

  expect(loadRewarded).toHaveBeenCalledTimes(1);
  expect(screen.getByText('21 of 30 free reps')).toBeOnTheScreen();
});

test('uses no extension for an ad closed early', async () => {
  await saveRepAtLimit({ devSettings: { ad: 'closeEarly' } });

  await pressButton(WATCH_AD);

  expect(screen.getByRole('alert')).toHaveTextContent(/closed early/);
  expect(screen.getByText(/3 extensions left/)).toBeOnTheScreen();
});

test('shows a loading state while the ad loads', async () => {
  await saveRepAtLimit({ devSettings: { ad: 'slow' } });

  await pressButton(WATCH_AD);

  expect(getControl('Loading ad…')).toBeBusy();
});

test.each(['failToLoad', 'slow'])(
  'shows the ad error within 15 s when the ad setting is %s',
  async (ad) => {
    await saveRepAtLimit({ devSettings: { ad } });

    await pressButton(WATCH_AD);
    await advanceTime(15_000);

    expect(screen.getByText(AD_UNAVAILABLE)).toBeOnTheScreen();
  },
);

test('keeps the draft rep through the modal and the Paywall', async () => {
  await saveRepAtLimit();

  await pressButton('Go Premium', 'Close', 'Dismiss');

  expect(getControl('Made')).toBeChecked();
});

test('frees a rep on undo', async () => {
  await saveRepAtLimit();

  await pressButton('Dismiss', 'Undo', 'Save rep');

  expect(getControl('Made')).not.toBeChecked();
});

test('saves the draft rep after a purchase', async () => {
  await saveRepAtLimit();

  await pressButton('Go Premium', /^Subscribe/, 'Done');

  expect(screen.getByText('Rep 21 · 37 yd, made')).toBeOnTheScreen();
});

test('ends the session from the modal', async () => {
  await saveRepAtLimit();

  await pressButton('End session', 'End session');

  expect(screen.getByText('20/20 (100%)')).toBeOnTheScreen();
});

test('says how many ads a session far past the limit needs', async () => {
  await saveRepAtLimit({ repCount: 35 });

  expect(screen.getByRole('alert')).toHaveTextContent(/it takes 2 ads/);
});

describe('after a lapse in a session of 60 reps', () => {
  beforeEach(async () => {
    const { devSettings } = await renderApp({
      records: createActiveSessionRecords({ repCount: 60, entitlement: PREMIUM_ENTITLEMENT }),
    });
    devSettings.setValues({ subscription: 'none' });
    await changeAppState('active');
  });

  test('keeps every rep', () => {
    expect(screen.getByText('60 of 20 free reps')).toBeOnTheScreen();
  });

  test('offers no ad, because repCount exceeds the highest limit', async () => {
    await pressButton('Made', 'Save rep');

    expect(getControl('Go Premium')).toBeOnTheScreen();
    expect(queryControl(WATCH_AD)).toBeNull();
  });
});
