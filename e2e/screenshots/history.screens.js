import {
  createFieldGoalRep,
  createKickoffRep,
  createPuntRep,
  createSessionRecords,
  createSnapRep,
  repeatRep,
} from '../../tests/support/records';
import { test } from '../support/app';

const PREMIUM_SETTINGS = { subscription: 'active' };
const PAGE_SCROLL_DISTANCE = 620;

async function capturePages(app, name, pageCount) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await app.captureScreen(`${name}-${pageNumber}`);
    await app.scrollBy(PAGE_SCROLL_DISTANCE);
  }
}

test('sessions and filters', async ({ app, app: { t }, page }) => {
  await app.launch({ sampleSeason: { repCount: 13_000 } });
  await app.pressButton(t('history.title'));
  await app.captureScreen('history-03-500-sessions');
  await app.pressButton(t('history.allTime'), t('counts.days', { count: 30 }));
  await app.captureScreen('history-02-sessions');
  await app.pressButton('Mateo', t('history.allAthletes'));
  await app.captureScreen('history-04-all-athletes');
  await app.pressButton(t('history.analytics'));
  await app.captureScreen('history-05-all-analytics');
  await app.pressButton(t('history.squad'));
  await app.captureScreen('history-06-squad');
  await app.pressButton(
    t('counts.days', { count: 30 }),
    t('history.chooseDates'),
    /^(Jan 2,|2 ene)/,
    /^(Jan 7,|7 ene)/,
  );
  await app.captureScreen('history-07-calendar');
  await app.pressButton(t('history.applyDates'), t('history.search'));
  await page.getByPlaceholder(t('history.searchHint')).fill('beach');
  await app.captureScreen('history-08-no-match');
});

test('analytics of a season', async ({ app, app: { t } }) => {
  await app.launch({ sampleSeason: {}, devSettings: PREMIUM_SETTINGS });
  await app.pressButton(t('history.title'), t('history.analytics'));
  await capturePages(app, 'analytics-1-kicker', 4);
  await app.pressButton('Mateo', /^Jordan/);
  await capturePages(app, 'analytics-2-punter', 1);
  await app.pressButton('Jordan', /^Sam/);
  await capturePages(app, 'analytics-3-snapper', 1);
});

test('locked and empty advanced cards', async ({ app, app: { t } }) => {
  await app.launch({ records: createSessionRecords({ reps: [createKickoffRep()] }) });
  await app.pressButton(t('history.title'), t('history.analytics'));
  await app.captureScreen('analytics-4-locked');
  await app.launch({ records: createSessionRecords(), devSettings: PREMIUM_SETTINGS });
  await app.pressButton(t('history.title'), t('history.analytics'));
  await app.captureScreen('analytics-5-empty');
});

for (const repCount of [1, 6]) {
  test(`analytics of ${repCount} identical reps per kind`, async ({ app, app: { t } }) => {
    const reps = [
      createFieldGoalRep(),
      createKickoffRep({ placementCol: 2, placementBand: 0 }),
      createPuntRep(),
      createSnapRep(),
    ].flatMap((rep) => repeatRep(repCount, rep));
    await app.launch({
      records: createSessionRecords({ session: { type: 'mixed' }, reps }),
      devSettings: PREMIUM_SETTINGS,
    });
    await app.pressButton(t('history.title'));
    await app.captureScreen(`analytics-identical${repCount}-0`);
    await app.pressButton(t('history.analytics'));
    await capturePages(app, `analytics-identical${repCount}`, 4);
  });
}
