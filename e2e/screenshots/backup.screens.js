import { test } from '../support/app';

const BACKUP_PATH = 'tests/fixtures/backup-v1.json';
const FOREIGN_FILE_PATH = 'app.json';

test('restore', async ({ app, app: { t } }) => {
  await app.launch();
  await app.pressButton(t('restore.title'));
  await app.captureScreen('backup-02-restore');
  await app.chooseFile(t('restore.chooseFile'), FOREIGN_FILE_PATH);
  await app.captureScreen('backup-03-error');
  await app.chooseFile(t('restore.chooseFile'), BACKUP_PATH);
  await app.captureScreen('backup-04-preview');
  await app.pressButton(t('restore.confirm'));
  await app.captureScreen('backup-05-done');
  await app.pressButton(t('common.done'), t('settings.title'));
  await app.pressRow(t('backup.noBackup'));
  await app.captureScreen('backup-01-sheet');
  await app.pressButton(t('common.dismiss'), t('restore.title'));
  await app.chooseFile(t('restore.chooseFile'), BACKUP_PATH);
  await app.captureScreen('backup-06-nothing-new');
});

test('share cards', async ({ app, app: { t } }, testInfo) => {
  await app.launch({ sampleSeason: {} });
  await app.pressRow(t('sessionNames.mixed'));
  await app.pressButton(t('share.menu'), t('share.title'));
  await app.captureScreen('backup-07-squad-card');
  await app.pressButton(t('common.close'), 'Mateo', t('share.menu'), t('share.title'));
  await app.captureScreen('backup-08-session-card');
  const imageFile = await app.downloadFile(t('share.image'));
  await imageFile.saveAs(`screenshots/${testInfo.project.name}/backup-09-shared-image.png`);
  await app.pressButton(t('common.close'), t('common.back'), t('athletes.title'));
  await app.pressRow('Jordan,');
  await app.pressButton(t('share.title'));
  await app.captureScreen('backup-10-athlete-card');
});
