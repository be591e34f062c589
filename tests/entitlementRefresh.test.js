import { advanceTime, changeAppState, getControl, pressButton, renderApp } from './support/app';
import { createAthleteRecords, NOW, PREMIUM_ENTITLEMENT } from './support/records';

const PREMIUM_ROW = /^Premium,/;
const FREE_ROW = /^Free plan,/;

const records = createAthleteRecords();

test('runs on launch', async () => {
  await renderApp({ records, devSettings: { subscription: 'active' } });

  expect(getControl(PREMIUM_ROW)).toBeOnTheScreen();
});

test('does not delay start-up', async () => {
  await renderApp({ records, devSettings: { subscription: 'active', store: 'slow' } });

  expect(getControl(FREE_ROW)).toBeOnTheScreen();
});

test('runs on return to the foreground', async () => {
  const { devSettings } = await renderApp({ records });
  devSettings.setValues({ subscription: 'active' });

  await changeAppState('active');

  expect(getControl(PREMIUM_ROW)).toBeOnTheScreen();
});

test('runs on reconnect', async () => {
  const { devSettings } = await renderApp({
    records,
    devSettings: { subscription: 'active', network: 'offline' },
  });

  devSettings.setValues({ network: 'online' });
  await advanceTime();

  expect(getControl(PREMIUM_ROW)).toBeOnTheScreen();
});

test('does not undo a purchase that completed during the check', async () => {
  const { services } = await renderApp({ records });
  const freeEntitlement = { premium: false, expiresAt: null, checkedAt: NOW };
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(freeEntitlement), 10_000)));
  await changeAppState('active');

  await pressButton(FREE_ROW, /^Subscribe/, 'Done');
  await advanceTime(10_000);

  expect(getControl(PREMIUM_ROW)).toBeOnTheScreen();
});

test.each([
  ['one minute short of 7 days', '2027-01-02T18:01:00.000Z', PREMIUM_ROW],
  ['one minute past 7 days', '2027-01-02T17:59:00.000Z', FREE_ROW],
])('uses a cached entitlement offline %s', async (_description, checkedAt, expectedRow) => {
  await renderApp({
    records: { ...records, entitlement: { ...PREMIUM_ENTITLEMENT, checkedAt } },
    devSettings: { network: 'offline' },
  });

  expect(getControl(expectedRow)).toBeOnTheScreen();
});
