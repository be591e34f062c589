import {
  createActiveSessionRecords,
  createAthleteRecords,
  KICKER,
} from '../../tests/support/records';
import { test } from '../support/app';

test('onboarding and empty states', async ({ app, app: { t } }) => {
  await app.launch();
  await app.captureScreen('start-01-role');
  await app.pressButton(t('onboarding.continue'), t('onboarding.getStarted'));
  await app.captureScreen('start-02-athlete-error');
  await app.typeText(t('athleteForm.name'), 'Test K');
  await app.pressButton(t('positions.K'), t('onboarding.getStarted'));
  await app.captureScreen('start-03-home-empty');
  await app.pressButton(t('history.title'));
  await app.captureScreen('history-01-empty');
  await app.pressButton(t('athletes.title'));
  await app.pressRow(t('athletes.noSessions'));
  await app.captureScreen('athletes-02-profile-empty');
});

test('home and the start sheet', async ({ app, app: { t } }) => {
  await app.launch({ sampleSeason: {} });
  await app.captureScreen('start-04-home');
  await app.pressButton('Mateo');
  await app.captureScreen('start-05-switch-athlete');
  await app.pressButton(t('common.dismiss'), t('home.startSession'));
  await app.captureScreen('start-06-sheet');
  await app.pressRow(t('chartedSets.description'));
  await app.captureScreen('start-07-charted-sets');
});

test('no athlete', async ({ app, app: { t } }) => {
  await app.launch({ records: createAthleteRecords([{ ...KICKER, archived: true }]) });
  await app.captureScreen('start-08-no-athlete');
  await app.pressButton(t('athletes.title'));
  await app.captureScreen('athletes-07-empty');
  await app.pressRow(t('athletes.archived'));
  await app.captureScreen('athletes-08-archived');
});

test('read error', async ({ app }) => {
  await app.launch({ devSettings: { storageReads: 'fail' } });
  await app.captureScreen('start-09-read-error');
});

test('write error', async ({ app, app: { t } }) => {
  await app.launch({ records: createActiveSessionRecords({ repCount: 2 }) });
  await app.pressButton(t('fieldGoal.made'));
  await app.setDevSettings({ storageWrites: 'fail' });
  await app.pressButton(t('live.saveRep'));
  await app.captureScreen('start-10-write-error');
});
