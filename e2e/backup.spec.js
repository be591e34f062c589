import { expect, test } from './support/app';

test('a downloaded backup restores on a fresh install', async ({ app, page }) => {
  await app.launch({ sampleSeason: { repCount: 300 } });
  await app.pressButton('Settings', /^Back up/);
  const backupFile = await app.downloadFile('Save backup');
  await app.launch();

  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose backup file', await backupFile.path());
  await expect(page.getByLabel('Reps: 300')).toBeVisible();
  await app.pressButton('Restore', 'Done');

  await expect(page.getByText('Recent sessions')).toBeVisible();
});
