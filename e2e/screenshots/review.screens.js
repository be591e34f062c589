import {
  createFieldGoalRep,
  createPuntRep,
  createSession,
  createSessionRecords,
  createSnapRep,
} from '../../tests/support/records';
import { test } from '../support/app';

test('summary of one athlete', async ({ app, app: { t } }) => {
  await app.launch({ sampleSeason: {} });
  await app.pressRow(t('dates.yesterday'));
  await app.captureScreen('review-01-summary');
  await app.scrollBy(600);
  await app.captureScreen('review-02-summary-reps');
  await app.pressButton(t('common.moreOptions'));
  await app.captureScreen('review-11-menu');
  await app.pressButton(t('summary.delete'));
  await app.captureScreen('review-12-delete');
});

test('summary of several athletes', async ({ app, app: { t } }) => {
  await app.launch({ sampleSeason: {} });
  await app.pressRow(t('sessionNames.mixed'));
  await app.captureScreen('review-03-combined');
  await app.scrollBy(900);
  await app.captureScreen('review-04-combined-charts');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('counts.athletes', { count: 2 }));
  await app.pressButton('Mateo');
  await app.scrollBy(340);
  await app.captureScreen('review-05-set-score');
});

test('rep detail and check-in', async ({ app, app: { t } }) => {
  const records = createSessionRecords({
    session: { type: 'mixed' },
    earlierSessions: [createSession({ id: 'earlier', startedAt: '2026-12-01T18:00:00.000Z' })],
    reps: [
      createPuntRep({
        placementCol: 0,
        placementBand: 2,
        direction: 'L',
        note: 'Drop was inside.',
      }),
      createFieldGoalRep({ yardLine: 35, hash: 'L', made: false, missDir: 'WR', opTime: 1.31 }),
      createSnapRep({ accuracyCell: 2, laces: 'quarter', snapKind: 'fg', snapTime: 0.41 }),
      createFieldGoalRep({ yardLine: 37 }),
      createFieldGoalRep({ sessionId: 'earlier', yardLine: 34 }),
    ],
  });
  await app.launch({ records });
  await app.pressRow(t('sessionNames.mixed'));
  await app.pressRow(t('checkIn.post.promptTitle'));
  await app.pressButton(`${t('checkIn.energy.title')} 4`, `${t('checkIn.soreness.title')} 2`);
  await app.captureScreen('review-10-check-in');
  await app.pressButton(t('checkIn.save'));
  await app.captureScreen('review-13-new-bests');
  await app.pressRow('Rep 1,');
  await app.captureScreen('review-06-punt');
  await app.pressButton('Rep 2');
  await app.captureScreen('review-07-field-goal');
  await app.pressButton('Rep 3');
  await app.captureScreen('review-08-snap');
  await app.pressButton(t('repDetail.edit'));
  await app.captureScreen('review-09-edit');
});

test('athletes', async ({ app, app: { t } }) => {
  await app.launch({ sampleSeason: {} });
  await app.pressButton(t('athletes.title'));
  await app.captureScreen('athletes-01-list');
  await app.pressRow('Mateo,');
  await app.captureScreen('athletes-03-profile');
  await app.scrollBy(500);
  await app.captureScreen('athletes-04-profile-weeks');
  await app.pressButton(t('common.moreOptions'), t('athletes.delete'));
  await app.captureScreen('athletes-06-delete');
  await app.pressButton(t('common.cancel'), t('athleteForm.editTitle'));
  await app.captureScreen('athletes-05-form');
});
