import { screen, within } from '@testing-library/react-native';

import { getControl, pressButton, renderApp, typeText } from './support/app';
import { enterYardLine } from './support/charting';
import { openSummary } from './support/navigation';
import {
  createActiveSessionRecords,
  createFieldGoalRep,
  createPuntRep,
  createSnapRep,
  repeatRep,
} from './support/records';

test('acceptance 2: shows 1/2 (50%), two spray points and distances 42 and 52', async () => {
  await renderApp({ records: createActiveSessionRecords() });
  await enterYardLine('25');
  await pressButton('Left hash', 'Made', 'Save rep');
  await enterYardLine('35');
  await pressButton('Miss', 'Wide left', 'Save rep');

  await pressButton('End', 'End session');

  expect(screen.getByText('1/2 (50%)')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Spray chart')).getAllByRole('button')).toHaveLength(2);
  expect(getControl('Rep 1, 42 yd, Left hash, Made')).toBeOnTheScreen();
  expect(getControl('Rep 2, 52 yd, Left hash, Wide left')).toBeOnTheScreen();
});

test('lists the reps of a shared spray marker', async () => {
  await openSummary({
    reps: [...repeatRep(3, createFieldGoalRep()), createFieldGoalRep({ made: false })],
  });

  await pressButton('37 yd, Middle: 3 of 4 made');

  expect(screen.getByRole('heading', { name: '4 reps' })).toBeOnTheScreen();
});

test('opens a rep from the session’s grid without Premium', async () => {
  await openSummary({
    session: { type: 'punt' },
    reps: [createPuntRep({ placementCol: 0, placementBand: 0 })],
  });

  await pressButton('End zone, far left: 1 rep');

  expect(screen.getByText('Punt · Rep 1')).toBeOnTheScreen();
});

test('averages field goal snaps and punt snaps separately', async () => {
  await openSummary({
    session: { type: 'snap' },
    reps: [createSnapRep({ snapTime: 0.8 }), createSnapRep({ snapKind: 'fg', snapTime: 0.4 })],
  });

  expect(screen.getByLabelText('Snap time: 0.80 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Snap time: 0.40 s')).toBeOnTheScreen();
});

test('draws only the first rows of 500 reps', async () => {
  await openSummary({ reps: repeatRep(500, createFieldGoalRep()) });

  expect(screen.getAllByRole('button', { name: /^Rep \d+,/ })).toHaveLength(10);
});

test('saves session notes', async () => {
  await openSummary();
  await pressButton(/^Session notes/);
  await typeText('Note', ' Windy ');

  await pressButton('Save note');

  expect(getControl('Session notes, Windy')).toBeOnTheScreen();
});

test('keeps typed notes when discarding is declined', async () => {
  await openSummary();
  await pressButton(/^Session notes/);
  await typeText('Note', 'Windy');

  await pressButton('Cancel', 'Keep editing');

  expect(screen.getByDisplayValue('Windy')).toBeOnTheScreen();
});

test('does not save notes of 501 characters', async () => {
  await openSummary();
  await pressButton(/^Session notes/);
  await typeText('Note', 'x'.repeat(501));

  await pressButton('Save note');

  expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 500 characters.');
});

test('names what deleting the session loses', async () => {
  await openSummary({ reps: repeatRep(3, createFieldGoalRep()) });

  await pressButton('More options', 'Delete session');

  expect(screen.getByText(/This deletes 3 reps, with/)).toBeOnTheScreen();
});

test('deletes the session', async () => {
  await openSummary({ reps: [createFieldGoalRep()] });

  await pressButton('More options', 'Delete session', 'Delete');

  expect(screen.getByText('No sessions yet — start your first')).toBeOnTheScreen();
});

test('returns to Home after deleting the active session', async () => {
  await renderApp({ records: createActiveSessionRecords({ repCount: 1 }) });

  await pressButton('Reps so far', 'More options', 'Delete session', 'Delete');

  expect(getControl('Start session')).toBeOnTheScreen();
});
