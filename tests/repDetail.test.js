import { screen } from '@testing-library/react-native';

import { getControl, pressButton, renderApp, typeText } from './support/app';
import { enterDistance } from './support/charting';
import { openSummary } from './support/navigation';
import {
  createActiveSessionRecords,
  createFieldGoalRep,
  createPuntRep,
  createSnapRep,
  KICKER,
  PUNTER,
} from './support/records';

const SHARED_SESSION = {
  athletes: [KICKER, PUNTER],
  reps: [createFieldGoalRep(), createFieldGoalRep({ athleteId: PUNTER.id }), createFieldGoalRep()],
};

async function openFirstRep(recordOptions) {
  await openSummary(recordOptions);
  await pressButton(/^Rep 1,/);
}

test.each([
  [
    createFieldGoalRep({ yardLine: 35, hash: 'L', made: false, missDir: 'WR', opTime: 1.3 }),
    ['Distance: 52 yd', 'Result: Wide right', 'Yard line: 35 Left hash', 'Op time: 1.30 s'],
  ],
  [
    createPuntRep({ distance: 44, hangtime: 4.38, direction: 'L' }),
    ['Distance: 44 yd', 'Hangtime: 4.38 s', 'Direction: Left'],
  ],
  [
    createSnapRep({ snapTime: 0.76, accuracyCell: 4, laces: 'bad' }),
    ['Snap time: 0.76 s', 'Accuracy: On target', 'Snap kind: Punt', 'Laces: Bad laces'],
  ],
])('shows every field of rep %#', async (rep, expectedLabels) => {
  await openFirstRep({ reps: [rep] });

  expect(screen.getAllByRole('group').map((figure) => figure.props['aria-label'])).toEqual(
    expectedLabels,
  );
});

test('moves to the next rep', async () => {
  await openFirstRep(SHARED_SESSION);

  await pressButton('Rep 2');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('pages only through the athlete of a drill-down', async () => {
  await openSummary(SHARED_SESSION);

  await pressButton('Mateo, 2 reps', /^Rep 1,/, 'Rep 3');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('edits a rep in its charting panel', async () => {
  await openFirstRep(SHARED_SESSION);

  await pressButton('Edit rep', 'Blocked', 'Save changes');

  expect(screen.getByLabelText('Result: Blocked')).toBeOnTheScreen();
});

test('leaves the rep unchanged when an edit is discarded', async () => {
  await openFirstRep(SHARED_SESSION);

  await pressButton('Edit rep', 'Blocked', 'Close', 'Discard');

  expect(screen.getByLabelText('Result: Made')).toBeOnTheScreen();
});

test('refuses an edit that removes the last required value', async () => {
  await openFirstRep({ reps: [createPuntRep({ hangtime: null })] });
  await pressButton('Edit rep');
  await enterDistance('');

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a distance or a hangtime.');
});

test('saves a note', async () => {
  await openFirstRep(SHARED_SESSION);
  await pressButton(/^Note/);
  await typeText('Note', 'Plant foot too close');

  await pressButton('Save note');

  expect(getControl('Note, Plant foot too close')).toBeOnTheScreen();
});

test('reassigns a rep to another athlete of the session', async () => {
  await openFirstRep(SHARED_SESSION);

  await pressButton('More options', 'Reassign rep', 'Jordan, Punter', 'Back');

  expect(getControl('Jordan, 2 reps')).toBeOnTheScreen();
});

test('deletes a rep of the live session without ending it', async () => {
  await renderApp({ records: createActiveSessionRecords({ repCount: 3 }) });

  await pressButton('Reps so far', /^Rep 1,/, 'More options', 'Delete rep', 'Delete', 'Back');

  expect(screen.getByText('2 of 20 free reps')).toBeOnTheScreen();
});
