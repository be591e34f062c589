import { screen } from '@testing-library/react-native';

import { getControl, pressButton, queryControl, renderApp } from './support/app';
import { openSummary } from './support/navigation';
import { createAthleteRecords, createCheckIn, KICKER, PUNTER } from './support/records';

test('takes a pre-session check-in per athlete, each skippable', async () => {
  await renderApp({ records: createAthleteRecords([KICKER, PUNTER]) });
  await pressButton('Start session', 'Jordan', /^Check in first/);

  await pressButton('Skip', 'Energy 4', 'Soreness 2', 'Save check-in', 'Reps so far');

  expect(getControl('Before the session · Jordan, Energy 4 · Soreness 2')).toBeOnTheScreen();
  expect(queryControl(/^Before the session · Mateo/)).toBeNull();
});

test('has no preset ratings', async () => {
  await openSummary();

  await pressButton(/^How did it feel/);

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

test('adds a self-rating after the session', async () => {
  await openSummary();

  await pressButton(
    /^How did it feel/,
    'Energy 3',
    'Soreness 1',
    'How did you do? 5',
    'Save check-in',
  );

  expect(screen.getByText('Energy 3 · Soreness 1 · Self-rating 5')).toBeOnTheScreen();
});

test('asks for energy and soreness', async () => {
  await openSummary();

  await pressButton(/^How did it feel/, 'Energy 3', 'Save check-in');

  expect(screen.getByRole('alert')).toHaveTextContent(/energy and for soreness/);
});

test('is editable from the summary', async () => {
  await openSummary({ checkIns: [createCheckIn({ energy: 4, soreness: 2 })] });

  await pressButton(/^Before the session/, 'Energy 1', 'Save check-in');

  expect(screen.getByText('Energy 1 · Soreness 2')).toBeOnTheScreen();
});

test('is deletable from its form', async () => {
  await openSummary({ checkIns: [createCheckIn()] });

  await pressButton(/^Before the session/, 'Delete check-in', 'Delete');

  expect(screen.getByText('Add your pre-session check-in')).toBeOnTheScreen();
});
