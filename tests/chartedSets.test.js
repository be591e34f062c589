import { screen } from '@testing-library/react-native';

import { getControl, pressButton, renderApp } from './support/app';
import { openSummary } from './support/navigation';
import {
  createActiveSessionRecords,
  createAthleteRecords,
  createFieldGoalRep,
  createSession,
  createSessionRecords,
  KICKER,
  PUNTER,
  repeatRep,
} from './support/records';

const session = { chartedSetId: 'ladder' };

test('charts a made ladder in 20 taps', async () => {
  await renderApp({ records: createAthleteRecords() });
  await pressButton('Start session', /^Charted set/, /^Ladder/, 'Start session');

  await pressButton(...Array(10).fill(['Made', 'Save rep']).flat());

  expect(screen.getByText('Ladder · 10/10 made')).toBeOnTheScreen();
  expect(screen.getByText('Rep 10 · 55 yd, made')).toBeOnTheScreen();
});

test('keeps an index per athlete', async () => {
  await renderApp({
    records: createActiveSessionRecords({ session, athletes: [KICKER, PUNTER], repCount: 3 }),
  });

  await pressButton('Jordan');

  expect(getControl('Kick: 30 yd')).toBeOnTheScreen();
});

test('moves the ball back on undo', async () => {
  await renderApp({ records: createActiveSessionRecords({ session, repCount: 3 }) });

  await pressButton('Undo');

  expect(getControl('Kick: 35 yd')).toBeOnTheScreen();
  expect(getControl('Right hash')).toBeChecked();
});

test('moves the ball back on undo when the corrected result is already entered', async () => {
  await renderApp({ records: createActiveSessionRecords({ session, repCount: 3 }) });

  await pressButton('Miss', 'Undo', 'Save rep');

  expect(screen.getByText('Rep 3 · 35 yd, miss')).toBeOnTheScreen();
});

test('returns to the position of a deleted kick', async () => {
  await renderApp({ records: createActiveSessionRecords({ session }) });
  await pressButton('Made', 'Save rep', 'Made', 'Save rep');

  await pressButton('Reps so far', /^Rep 1,/, 'More options', 'Delete rep', 'Delete', 'Back');

  expect(getControl('Kick: 30 yd')).toBeOnTheScreen();
});

test('continues at the same kick after a relaunch', async () => {
  const { relaunchApp } = await renderApp({ records: createActiveSessionRecords({ session }) });
  await pressButton('Made', 'Save rep');

  await relaunchApp();

  expect(getControl('Kick: 35 yd')).toBeOnTheScreen();
});

test('does not offer weak spots without enough kicks', async () => {
  await renderApp({ records: createAthleteRecords() });

  await pressButton('Start session', /^Charted set/);

  expect(getControl(/^Weak spots/)).toBeDisabled();
});

test('starts weak spots at the lowest make rate', async () => {
  const reps = [{ hash: 'L' }, { hash: 'M' }, { hash: 'R', yardLine: 28, made: false }].flatMap(
    (fields) => repeatRep(5, createFieldGoalRep(fields)),
  );
  await renderApp({ records: createSessionRecords({ reps }) });

  await pressButton('Start session', /^Charted set/, /^Weak spots/, 'Start session');

  expect(getControl('Kick: 45 yd')).toBeOnTheScreen();
  expect(getControl('Right hash')).toBeChecked();
});

test('shows the score beside earlier scores of the same set only', async () => {
  await openSummary({
    session,
    earlierSessions: [
      createSession({
        id: 'ladder',
        chartedSetId: 'ladder',
        startedAt: '2027-01-02T18:00:00.000Z',
      }),
      createSession({
        id: 'hashes',
        chartedSetId: 'hashToHash',
        startedAt: '2027-01-01T18:00:00.000Z',
      }),
    ],
    reps: [
      ...repeatRep(10, createFieldGoalRep()),
      ...repeatRep(10, createFieldGoalRep({ sessionId: 'ladder', made: false })),
      ...repeatRep(10, createFieldGoalRep({ sessionId: 'hashes' })),
    ],
  });

  expect(screen.getByLabelText('Score: 10/10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earlier best: 0/10')).toBeOnTheScreen();
});

test('has an empty state for earlier scores', async () => {
  await openSummary({ session, reps: repeatRep(10, createFieldGoalRep()) });

  expect(screen.getByText('None yet. Chart this set again to compare.')).toBeOnTheScreen();
});
