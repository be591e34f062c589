import {
  createActiveSessionRecords,
  createAthleteRecords,
  KICKER,
  PUNTER,
} from '../tests/support/records';
import { expect, test } from './support/app';
import { SQUAD } from './support/records';

async function enterYardLine(app, text) {
  await app.pressRow('Yard line:');
  await app.typeText('Yard line', text);
  await app.pressButton('Done');
}

test('acceptance 2: a first practice, with no request to another origin', async ({
  app,
  page,
  baseURL,
}) => {
  const requestOrigins = new Set();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await app.launch();
  await app.pressButton('Continue');
  await app.typeText('Name', 'Test K');
  await app.pressButton('Kicker', 'Get started', 'Start session', 'Field goal', 'Start session');

  await enterYardLine(app, '25');
  await app.pressButton('Left hash', 'Made', 'Save rep');
  await enterYardLine(app, '35');
  await app.pressButton('Wide left', 'Save rep', 'End', 'End session');

  await expect(page.getByText('1/2 (50%)')).toBeVisible();
  await expect(page.getByLabel('Spray chart').getByRole('button')).toHaveCount(2);
  await expect(app.getControl(/^Rep 1, 42 yd/)).toBeVisible();
  await expect(app.getControl(/^Rep 2, 52 yd/)).toBeVisible();
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('acceptance 7: splits a mixed session 3 and 2', async ({ app, page }) => {
  const repRows = page.getByRole('button', { name: /^Rep \d+,/ });
  await app.launch({ records: createAthleteRecords([KICKER, PUNTER]) });
  await app.pressButton('Start session', 'Mixed', 'Jordan', 'Start session');

  for (const seq of [1, 2, 3]) await app.saveRep(seq, 'Made');
  await app.pressButton('Jordan');
  for (const seq of [4, 5]) await app.saveRep(seq, 'Increase Distance');
  await app.pressButton('End', 'End session');

  await app.pressButton('Mateo, 3 reps');
  await expect(repRows).toHaveCount(3);
  await app.pressButton('All', 'Jordan, 2 reps');
  await expect(repRows).toHaveCount(2);
});

test('acceptance 10: resumes with 5 reps after a reload', async ({ app, page }) => {
  await app.launch({ records: createActiveSessionRecords() });
  for (const seq of [1, 2, 3, 4, 5]) await app.saveRep(seq, 'Made');

  await page.reload();

  await expect(page.getByText('5 of 20 free reps')).toBeVisible();
});

test('a drag on the field sets the yard line and the hash', async ({ app, page }) => {
  await app.launch({ records: createActiveSessionRecords() });
  const field = await page.getByLabel(/^Field,/).boundingBox();

  await page.mouse.move(field.x + 100, field.y + 120);
  await page.mouse.down();
  await page.mouse.move(field.x + field.width - 100, field.y + field.height - 4, { steps: 5 });
  await page.mouse.up();

  await expect(app.getControl('Yard line: 60')).toBeVisible();
  await expect(app.getControl('Right hash')).toBeChecked();
});

test('one tap in the middle of the slider sets 40 yd', async ({ app, page }) => {
  await app.launch({ records: createActiveSessionRecords({ session: { type: 'punt' } }) });

  await page.getByRole('slider').click();

  await expect(app.getControl('Distance: 40 yd')).toBeVisible();
});

test('a double tap on a dialog button does not reach the control below it', async ({
  app,
  page,
}) => {
  await app.launch({ records: createActiveSessionRecords() });
  await app.pressRow('Kick:');
  await app.typeText('Yards', '45');

  await app.getControl('Done').dblclick({ delay: 40 });

  await app.saveRep(1, 'Made');
  await expect(page.getByText('Rep 1 · 45 yd, made')).toBeVisible();
});

test('a tap places the ball where the panel scrolls', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launch({ records: createActiveSessionRecords() });

  await page.getByLabel(/^Field,/).click({ position: { x: 100, y: 170 } });

  await expect(app.getControl('Yard line: 60')).toBeVisible();
});

test.describe('at 390 × 844, less a status bar of 47 and a home bar of 34', () => {
  test.use({ viewport: { width: 390, height: 763 } });

  for (const kindName of ['Field goal', 'Kickoff', 'Punt', 'Snap']) {
    test(`the ${kindName} panel does not scroll`, async ({ app, page }) => {
      await app.launch({
        records: createActiveSessionRecords({ athletes: SQUAD, session: { type: 'mixed' } }),
      });

      await app.pressButton(kindName);

      const scrollingElementCount = await page
        .locator('div')
        .evaluateAll(
          (elements) =>
            elements.filter(
              (element) =>
                getComputedStyle(element).overflowY === 'auto' &&
                element.scrollHeight > element.clientHeight,
            ).length,
        );
      expect(scrollingElementCount).toBe(0);
    });
  }
});
