import { screen } from '@testing-library/react-native';

import { pressButton, queryControl } from './support/app';
import { openHistory } from './support/navigation';
import {
  createPuntRep,
  createSession,
  KICKER,
  PREMIUM_ENTITLEMENT,
  PUNTER,
} from './support/records';

const PUNTS = {
  athletes: [KICKER, PUNTER],
  earlierSessions: [createSession({ id: 'old', startedAt: '2026-10-01T18:00:00.000Z' })],
  reps: [
    createPuntRep({ distance: 38, hangtime: 4.5 }),
    createPuntRep({ sessionId: 'old', distance: 30, hangtime: null }),
    createPuntRep({ athleteId: PUNTER.id, distance: 44, hangtime: 4 }),
    createPuntRep({ athleteId: PUNTER.id, distance: 46, hangtime: 4.2 }),
  ],
};

async function openSquad(recordOptions) {
  await openHistory(recordOptions);
  await pressButton('Squad');
}

const getRowNames = () =>
  screen.getAllByText(/^(Mateo|Jordan)$/).map((text) => text.props.children);

test('is absent with one unarchived athlete', async () => {
  await openHistory({ athletes: [KICKER, { ...PUNTER, archived: true }] });

  expect(queryControl('Squad')).toBeNull();
});

test('has an empty state without reps', async () => {
  await openSquad({ athletes: [KICKER, PUNTER] });

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test.each([
  [[], ['Jordan', 'Mateo']],
  [['Sort by Distance'], ['Mateo', 'Jordan']],
  [['Sort by Hangtime'], ['Mateo', 'Jordan']],
])('after pressing %j orders the rows %j', async (buttonNames, expectedNames) => {
  await openSquad(PUNTS);

  await pressButton(...buttonNames);

  expect(getRowNames()).toEqual(expectedNames);
});

test('counts the reps behind each figure', async () => {
  await openSquad(PUNTS);

  expect(screen.getByLabelText('Distance: 34.0 yd, 2 reps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hangtime: 4.50 s, 1 rep')).toBeOnTheScreen();
});

test('follows the date range', async () => {
  await openSquad(PUNTS);

  await pressButton('All time', '30 days');

  expect(screen.getByLabelText('Distance: 38.0 yd, 1 rep')).toBeOnTheScreen();
});

test('locks Premium columns for a free user', async () => {
  await openSquad(PUNTS);

  expect(screen.queryByLabelText(/^Consistency: /)).toBeNull();
  expect(queryControl('Consistency, unlock with Premium')).toBeOnTheScreen();
});

test('shows Premium columns to a subscriber', async () => {
  await openSquad({ ...PUNTS, entitlement: PREMIUM_ENTITLEMENT });

  expect(screen.getByLabelText('Consistency: ±0.14 s, 2 reps')).toBeOnTheScreen();
});
