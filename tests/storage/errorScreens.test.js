import { screen } from '@testing-library/react-native';

import { writeRecords } from '../../src/redux/persistence';
import { advanceTime, doubleTapButton, pressButton, queryControl, renderApp } from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';
import { createActiveSessionRecords, createAthleteRecords } from '../support/records';

const REP_ERROR = /^Couldn’t save this rep/;
const UNREADABLE_ROW_WARNING = /^1 part of your saved training couldn’t be read/;

describe('a failed read', () => {
  const devSettings = { storageReads: 'fail' };

  test('shows the error screen instead of onboarding', async () => {
    await renderApp({ records: createAthleteRecords(), devSettings });

    expect(screen.getByText('Couldn’t open your training')).toBeOnTheScreen();
    expect(screen.getByText(/Close Hashmark completely, then open it again/)).toBeOnTheScreen();
    expect(queryControl('Continue')).toBeNull();
  });

  test('changes no row, and the next launch shows the reps', async () => {
    const storage = createMemoryStorage();
    await writeRecords(storage, createActiveSessionRecords({ repCount: 5 }));
    const expectedRows = new Map(storage.rows);
    const environment = await renderApp({ storage, devSettings });
    await advanceTime(60_000);
    expect(storage.rows).toEqual(expectedRows);

    environment.devSettings.setValues({ storageReads: 'succeed' });
    await environment.relaunchApp();

    expect(screen.getByText('5 of 20 free reps')).toBeOnTheScreen();
  });
});

describe('an unreadable row', () => {
  const renderWithUnreadableRow = () =>
    renderApp({
      records: createActiveSessionRecords({ repCount: 5 }),
      storage: createMemoryStorage([['hashmark/repPages/damaged', '{"version":1,"val']]),
    });

  test('shows a warning beside the readable reps', async () => {
    await renderWithUnreadableRow();

    expect(screen.getByText(UNREADABLE_ROW_WARNING)).toBeOnTheScreen();
    expect(screen.getByText('5 of 20 free reps')).toBeOnTheScreen();
  });

  test('has a warning that can be dismissed', async () => {
    await renderWithUnreadableRow();

    await pressButton('OK');

    expect(screen.queryByText(UNREADABLE_ROW_WARNING)).toBeNull();
  });
});

describe('a failed write', () => {
  async function renderWithFailingWrites() {
    const environment = await renderApp({ records: createActiveSessionRecords({ repCount: 2 }) });
    environment.devSettings.setValues({ storageWrites: 'fail' });
    return environment;
  }

  test('shows an error and does not count the rep', async () => {
    await renderWithFailingWrites();

    await pressButton('Made', 'Save rep');

    expect(screen.getByText(REP_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('2 of 20 free reps')).toBeOnTheScreen();
  });

  test('stores the rep once after several retries', async () => {
    const { devSettings, relaunchApp } = await renderWithFailingWrites();
    await pressButton('Made', 'Save rep', 'Retry');
    devSettings.setValues({ storageWrites: 'succeed' });

    await doubleTapButton('Retry');
    expect(screen.queryByText(REP_ERROR)).toBeNull();
    await relaunchApp();

    expect(screen.getByText('3 of 20 free reps')).toBeOnTheScreen();
  });

  test('stores an undo on retry', async () => {
    const { devSettings, relaunchApp } = await renderWithFailingWrites();
    await pressButton('Undo');
    expect(screen.getByText(/^Couldn’t save your last change/)).toBeOnTheScreen();
    devSettings.setValues({ storageWrites: 'succeed' });

    await pressButton('Retry');
    await relaunchApp();

    expect(screen.getByText('1 of 20 free reps')).toBeOnTheScreen();
  });
});

test('keeps the error of an unsaved rep after another write succeeds', async () => {
  const { devSettings } = await renderApp({ records: createActiveSessionRecords() });
  devSettings.setValues({ storageWrites: 'fail' });
  await pressButton('Made', 'Save rep');
  devSettings.setValues({ storageWrites: 'succeed' });

  await pressButton('Left hash');

  expect(screen.getByText(REP_ERROR)).toBeOnTheScreen();
});
