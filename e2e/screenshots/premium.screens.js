import { createActiveSessionRecords, createAthleteRecords } from '../../tests/support/records';
import { test } from '../support/app';

const BILLING_TIMEOUT_MS = 15_000;

test('free limit', async ({ app, app: { t } }) => {
  const watchAdLabel = t('limit.watchAd', { repCount: 10 });
  await app.launch({
    records: createActiveSessionRecords({ repCount: 20 }),
    devSettings: { network: 'offline' },
  });
  await app.pressButton(t('fieldGoal.made'), t('live.saveRep'));
  await app.captureScreen('limit-1-sheet');
  await app.pressButton(watchAdLabel);
  await app.captureScreen('limit-2-ad-unavailable');
  await app.setDevSettings({ network: 'online', ad: 'slow' });
  await app.pressButton(watchAdLabel);
  await app.captureScreen('limit-3-ad-loading');
});

test('no extension left', async ({ app, app: { t } }) => {
  await app.launch({
    records: createActiveSessionRecords({ repCount: 50, session: { extensionsUsed: 3 } }),
  });
  await app.pressButton(t('fieldGoal.made'), t('live.saveRep'));
  await app.captureScreen('limit-4-no-extension');
});

test('paywall', async ({ app, app: { t }, page }) => {
  const subscribeLabel = t('paywall.subscribe.year', { price: '$39.99' });

  async function captureAfterPress(devSettings, buttonName, screenName) {
    await app.setDevSettings(devSettings);
    await app.pressButton(buttonName);
    await app.captureScreen(screenName);
  }

  await app.launch({ records: createAthleteRecords() });
  await captureAfterPress({ store: 'slow' }, new RegExp(t('plan.goPremium')), 'paywall-02-loading');
  await page.clock.fastForward(BILLING_TIMEOUT_MS);
  await app.captureScreen('paywall-03-timeout');
  await captureAfterPress({ store: 'unreachable' }, t('common.tryAgain'), 'paywall-04-unreachable');
  await captureAfterPress({ store: 'noPlans' }, t('common.tryAgain'), 'paywall-05-no-plans');
  await captureAfterPress({ store: 'reachable' }, t('common.tryAgain'), 'paywall-01-plans');
  await captureAfterPress({}, t('paywall.restore'), 'paywall-06-nothing-to-restore');
  await captureAfterPress({ purchase: 'refuse' }, subscribeLabel, 'paywall-07-refused');
  await captureAfterPress({ purchase: 'cancel' }, subscribeLabel, 'paywall-08-cancelled');
  await captureAfterPress({ purchase: 'delay' }, subscribeLabel, 'paywall-09-purchasing');
  await page.clock.fastForward(BILLING_TIMEOUT_MS);
  await app.captureScreen('paywall-10-purchase-timeout');
  await page.clock.fastForward(BILLING_TIMEOUT_MS);
  await app.captureScreen('paywall-11-premium');
});

test('settings', async ({ app, app: { t } }) => {
  await app.launch({ records: createAthleteRecords() });
  await app.pressButton(t('settings.title'));
  await app.captureScreen('settings-1');
  await app.pressRow(t('settings.fieldMarkings.title'));
  await app.captureScreen('settings-2-choice');
  await app.pressButton(t('common.cancel'));
  await app.pressRow(t('about.title'));
  await app.captureScreen('settings-3-about');
  await app.pressRow('Barlow');
  await app.captureScreen('settings-4-licence');
});
