import {
  createActiveSessionRecords,
  createKickoffRep,
  createPuntRep,
} from '../tests/support/records';
import { expect, test } from './support/app';

test('acceptance 4: an ad raises the limit to 30', async ({ app, page }) => {
  await app.launch({ records: createActiveSessionRecords({ repCount: 20 }) });

  await app.pressButton('Made', 'Save rep', 'Watch ad for +10 reps');

  await expect(page.getByText('21 of 30 free reps')).toBeVisible();
});

test('acceptance 6: a purchase unlocks the advanced cards and removes the counter', async ({
  app,
  page,
}) => {
  await app.launch({
    records: createActiveSessionRecords({
      session: { type: 'mixed' },
      reps: [createKickoffRep(), createPuntRep()],
    }),
  });
  await app.pressButton('Leave session open', 'History', 'Analytics');

  await app.pressButton('Unlock with Premium', /^Subscribe/, 'Done');

  await expect(page.getByRole('heading', { name: 'Hangtime against distance' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Net direction' })).toBeVisible();
  await app.pressButton('Home', 'Resume session');
  await expect(app.getControl('Save rep')).toBeVisible();
  await expect(page.getByText(/free reps/)).toHaveCount(0);
});
