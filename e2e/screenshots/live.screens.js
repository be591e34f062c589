import { createActiveSessionRecords, createFieldGoalRep } from '../../tests/support/records';
import { test } from '../support/app';
import { LARGE_SQUAD, SQUAD } from '../support/records';

const KICKS = [
  { yardLine: 12, hash: 'M' },
  { yardLine: 15, hash: 'L' },
  { yardLine: 16, hash: 'R' },
  { yardLine: 20, hash: 'M' },
  { yardLine: 20, hash: 'M' },
  { yardLine: 30, hash: 'R', made: false, missDir: 'WR' },
].map(createFieldGoalRep);

test('field goal panel', async ({ app, app: { t } }) => {
  await app.launch({ records: createActiveSessionRecords({ athletes: SQUAD, reps: KICKS }) });
  await app.pressRow(`${t('fields.yardLine')}:`);
  await app.typeText(t('fields.yardLine'), '75');
  await app.pressButton(t('common.done'));
  await app.captureScreen('live-05-number-error');
  await app.typeText(t('fields.yardLine'), '35');
  await app.pressButton(t('common.done'), t('hashes.L'), t('missDirections.WL'));
  await app.captureScreen('live-01-field-goal');
  await app.pressButton(t('live.end'));
  await app.captureScreen('live-06-end');
});

test('mixed session', async ({ app, app: { t }, page }) => {
  await app.launch({
    records: createActiveSessionRecords({ athletes: SQUAD, session: { type: 'mixed' } }),
  });
  await app.pressButton(t('sessionTypes.kickoff'));
  await app.pressRow(t('live.saveRep'));
  await app.captureScreen('live-04-kickoff-error');

  const hangtimeStopwatch = t('stopwatch.label', { label: t('fields.hangtime') });
  await app.pressButton('Jordan', hangtimeStopwatch);
  await page.waitForTimeout(4000);
  await app.pressButton(
    hangtimeStopwatch,
    `${t('landingGrid.bands.2')}, ${t('landingGrid.columns.0')}`,
    t('common.increase', { label: t('fields.distance') }),
  );
  await app.captureScreen('live-02-punt');
  await app.pressRow(t('live.saveRep'));

  await app.pressButton('Sam', t('stopwatch.edit'));
  await app.typeText(t('stopwatch.seconds'), '0,2');
  await app.pressButton(t('common.done'));
  await app.captureScreen('live-07-keep-time');
  await app.pressButton(t('common.discard'), t('stopwatch.label', { label: t('fields.snapTime') }));
  await app.captureScreen('live-03-snap-running');
});

test('large squad in a charted set', async ({ app, app: { t } }) => {
  await app.launch({
    records: createActiveSessionRecords({
      athletes: LARGE_SQUAD,
      reps: KICKS,
      session: { chartedSetId: 'ladder' },
    }),
  });
  await app.pressButton(t('fields.opTime'));
  await app.captureScreen('live-08-large-squad');
  await app.pressButton(t('live.sessionAthletes'));
  await app.pressRow(t('live.rotateAthletes'));
  await app.captureScreen('live-09-session-athletes');
  await app.pressButton(t('common.dismiss'), t('common.minimize'));
  await app.captureScreen('live-10-home-resume');
});
