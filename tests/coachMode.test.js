import { screen } from '@testing-library/react-native';

import { getControl, pressButton, queryControl, renderApp, typeText } from './support/app';
import { getStopwatch, tapStopwatch } from './support/charting';
import {
  createActiveSessionRecords,
  createAthleteRecords,
  KICKER,
  PUNTER,
} from './support/records';

const athletes = [KICKER, PUNTER];

const getRepRows = () => screen.getAllByRole('button', { name: /^Rep \d+,/ });

test('acceptance 7: splits a mixed session 3 and 2, with a drill-down per athlete', async () => {
  await renderApp({ records: createAthleteRecords(athletes) });
  await pressButton('Start session', 'Mixed', 'Jordan', 'Start session');

  await pressButton(...Array(3).fill(['Made', 'Save rep for Mateo']).flat());
  await pressButton(
    'Jordan',
    ...Array(2).fill(['Increase Distance', 'Save rep for Jordan']).flat(),
  );
  await pressButton('End', 'End session');

  await pressButton('Mateo, 3 reps');
  expect(getRepRows()).toHaveLength(3);
  await pressButton('All', 'Jordan, 2 reps');
  expect(getRepRows()).toHaveLength(2);
});

test('keeps each athlete’s field position', async () => {
  await renderApp({ records: createActiveSessionRecords({ athletes }) });

  await pressButton('Left hash', 'Jordan', 'Right hash', 'Mateo');

  expect(getControl('Left hash')).toBeChecked();
});

test('keeps each athlete’s kind', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes, session: { type: 'mixed' } }),
  });

  await pressButton('Kickoff', 'Jordan', 'Mateo');

  expect(getControl('Kickoff')).toBeChecked();
});

test('gives a draft with an outcome to the athlete selected at the save', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes, session: { type: 'mixed' } }),
  });

  await pressButton('Made', 'Jordan', 'Save rep for Jordan');

  expect(screen.getByText('Rep 1 · Jordan · 37 yd, made')).toBeOnTheScreen();
});

test('hides an archived athlete from the switcher', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes: [KICKER, { ...PUNTER, archived: true }] }),
  });

  expect(queryControl('Jordan')).toBeNull();
});

test('adds a late arrival from the squad', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes, session: { athleteIds: [KICKER.id] } }),
  });

  await pressButton('Session athletes', 'Add Jordan', 'Jordan');

  expect(getControl('Save rep for Jordan')).toBeOnTheScreen();
});

test('adds a new athlete to the running session', async () => {
  await renderApp({ records: createActiveSessionRecords() });
  await pressButton('Session athletes', 'New athlete');
  await typeText('Name', 'Sam');

  await pressButton('Save athlete', 'Sam');

  expect(getControl('Save rep for Sam')).toBeOnTheScreen();
});

describe('with rotation on', () => {
  beforeEach(async () => {
    await renderApp({ records: createActiveSessionRecords({ athletes }) });
    await pressButton('Session athletes', /^Rotate athletes/, 'Dismiss');
    await pressButton('Made', 'Save rep for Mateo');
  });

  test('advances after a save', () => {
    expect(getControl('Jordan')).toBeChecked();
  });

  test('wraps around after the last athlete', async () => {
    await pressButton('Made', 'Save rep for Jordan');

    expect(getControl('Mateo')).toBeChecked();
  });

  test('returns to the athlete of an undone rep', async () => {
    await pressButton('Undo');

    expect(getControl('Mateo')).toBeChecked();
  });
});

test('does not rotate back to an archived athlete on undo', async () => {
  await renderApp({
    records: createActiveSessionRecords({
      athletes: [{ ...KICKER, archived: true }, PUNTER],
      session: { rotatesAthletes: true },
      repCount: 1,
    }),
  });

  await pressButton('Undo');

  expect(getControl('Save rep for Jordan')).toBeOnTheScreen();
});

test('keeps a running stopwatch across a switch', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes, session: { type: 'mixed' } }),
  });
  await pressButton('Jordan');
  await tapStopwatch(1000);

  await pressButton('Mateo');
  await tapStopwatch(5000);

  expect(getStopwatch()).toHaveAccessibilityValue({ text: '4.00 s' });
});

test('follows an athlete switch made on Home', async () => {
  await renderApp({ records: createActiveSessionRecords({ athletes }) });

  await pressButton('Leave session open', 'Mateo', 'Jordan, Punter', 'Resume session');

  expect(getControl('Save rep for Jordan')).toBeOnTheScreen();
});

test('discards the draft of a deleted athlete', async () => {
  await renderApp({ records: createActiveSessionRecords({ athletes }) });
  await pressButton('Made', 'Leave session open', 'Athletes', /^Mateo,/);

  await pressButton('More options', 'Delete athlete', 'Delete', 'Home', 'Resume session');

  expect(getControl('Made')).not.toBeChecked();
});

test('resumes a session whose only athlete is archived', async () => {
  await renderApp({
    records: createActiveSessionRecords({ athletes: [{ ...KICKER, archived: true }] }),
  });

  await pressButton('Leave session open', 'Resume session');

  expect(getControl('Mateo')).toBeChecked();
});
