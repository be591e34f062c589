import { screen } from '@testing-library/react-native';

import { doubleTapButton, getControl, pressButton, renderApp } from '../support/app';
import { createBackup, createDocument, getSharedText } from '../support/backup';
import { openSettings } from '../support/navigation';
import { createFieldGoalRep } from '../support/records';

const BACKUP_TEXT = JSON.stringify(createBackup());

async function pickDocumentInOnboarding(document) {
  const environment = await renderApp();
  environment.services.documentPicker.pickDocument.mockResolvedValue(document);
  await pressButton('Restore a backup', 'Choose backup file');
  return environment;
}

describe('backing up', () => {
  test('hands the records to the share sheet', async () => {
    const { services } = await openSettings({ reps: [createFieldGoalRep()] });

    await pressButton('Back up, No backup yet', 'Save backup');

    expect(JSON.parse(getSharedText(services))).toEqual({
      ...createBackup(),
      exportedAt: expect.any(String),
    });
  });

  test('shows the date of the last backup', async () => {
    await openSettings();

    await pressButton('Back up, No backup yet', 'Save backup');

    expect(getControl('Back up, Last backup Jan 9')).toBeOnTheScreen();
  });

  test('records no date when sharing fails', async () => {
    const { services } = await openSettings();
    services.sharing.shareText.mockRejectedValue(new Error('disk full'));

    await pressButton('Back up, No backup yet', 'Save backup', 'Dismiss');

    expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
    expect(getControl('Back up, No backup yet')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('shows what it will add before the confirmation', async () => {
    await pickDocumentInOnboarding(createDocument(BACKUP_TEXT));

    expect(screen.getByText('This will add')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps: 1')).toBeOnTheScreen();
  });

  test('adds nothing without the confirmation', async () => {
    await pickDocumentInOnboarding(createDocument(BACKUP_TEXT));

    await pressButton('Back');

    expect(screen.getByText('How will you use it?')).toBeOnTheScreen();
  });

  test('leads from onboarding to a Home with the sessions', async () => {
    await pickDocumentInOnboarding(createDocument(BACKUP_TEXT));

    await pressButton('Restore', 'Done');

    expect(screen.getByText('1/1 made')).toBeOnTheScreen();
  });

  test('adds each rep once on a double tap', async () => {
    await pickDocumentInOnboarding(createDocument(BACKUP_TEXT));

    await doubleTapButton('Restore');

    await pressButton('Done');
    expect(screen.getByText('1/1 made')).toBeOnTheScreen();
  });

  test('shows progress while it writes', async () => {
    const { storage } = await pickDocumentInOnboarding(createDocument(BACKUP_TEXT));
    jest.spyOn(storage, 'multiSet').mockReturnValue(new Promise(() => {}));

    await pressButton('Restore');

    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  });

  test('completes on a second run after a failed write', async () => {
    const { devSettings, relaunchApp } = await pickDocumentInOnboarding(
      createDocument(BACKUP_TEXT),
    );
    devSettings.setValues({ storageWrites: 'fail' });
    await pressButton('Restore');
    devSettings.setValues({ storageWrites: 'succeed' });

    await pressButton('Choose backup file', 'Restore');

    await relaunchApp();
    expect(screen.getByText('1/1 made')).toBeOnTheScreen();
  });

  test('says when the phone already has everything', async () => {
    const { services } = await openSettings({ reps: [createFieldGoalRep()] });
    services.documentPicker.pickDocument.mockResolvedValue(createDocument(BACKUP_TEXT));

    await pressButton('Restore a backup', 'Choose backup file');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  test('names the record, field and value of a bad file', async () => {
    const backup = createBackup({ reps: [createFieldGoalRep({ yardLine: 75 })] });

    await pickDocumentInOnboarding(createDocument(JSON.stringify(backup)));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Rep 1 in the file has a bad value for “yardLine”: 75. Nothing was changed.',
    );
  });

  test('refuses a file over 200 MB without reading it', async () => {
    const document = createDocument(BACKUP_TEXT, 200_000_001);

    await pickDocumentInOnboarding(document);

    expect(screen.getByRole('alert')).toHaveTextContent(/over the 200 MB limit/);
    expect(document.readText).not.toHaveBeenCalled();
  });
});
