import { screen } from '@testing-library/react-native';

import { getControl, pressButton } from './support/app';
import { openAnalytics } from './support/navigation';
import {
  createFieldGoalRep,
  createKickoffRep,
  createPuntRep,
  createSnapRep,
  KICKER,
  PREMIUM_ENTITLEMENT,
  PUNTER,
  repeatRep,
} from './support/records';

const KICKOFFS = [3.8, 4, 4.2].map((hangtime) =>
  createKickoffRep({ hangtime, placementCol: 2, placementBand: 0 }),
);

const createMisses = (count, missDir) =>
  repeatRep(count, createFieldGoalRep({ hash: 'L', made: false, missDir }));

test('shows the make percentage and fraction of each band', async () => {
  await openAnalytics({
    reps: [...repeatRep(23, createFieldGoalRep()), ...createMisses(17, null)],
  });

  expect(screen.getByLabelText('30–39 yd: 58%, 23/40')).toBeOnTheScreen();
  expect(screen.getByLabelText('50+ yd: —, 0/0')).toBeOnTheScreen();
});

test('does not pool kickoffs with punts', async () => {
  await openAnalytics({
    reps: [createKickoffRep({ distance: 60 }), createPuntRep({ distance: 40 })],
  });

  expect(screen.getByLabelText('Avg distance: 60.0 yd')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg distance: 40.0 yd')).toBeOnTheScreen();
});

test('shows one row per athlete for all athletes', async () => {
  await openAnalytics({
    athletes: [KICKER, PUNTER],
    reps: [createPuntRep({ distance: 30 }), createPuntRep({ athleteId: PUNTER.id, distance: 50 })],
  });

  await pressButton('Mateo', 'All athletes');

  expect(screen.getByLabelText('Avg distance: 30.0 yd')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg distance: 50.0 yd')).toBeOnTheScreen();
});

test('splits laces over the snaps that have them', async () => {
  await openAnalytics({ reps: ['good', 'quarter', null].map((laces) => createSnapRep({ laces })) });

  expect(screen.getByLabelText('Quarter turn: 50%, 1')).toBeOnTheScreen();
});

describe('without Premium', () => {
  test('shows no advanced figure or heat map', async () => {
    await openAnalytics({ reps: KICKOFFS });

    expect(screen.queryByLabelText(/^(Consistency|Placement|Hangtime against)/)).toBeNull();
  });

  test('leads from a locked card to the Paywall', async () => {
    await openAnalytics({ reps: KICKOFFS });

    await pressButton('All kinds', 'Kickoff', 'Unlock with Premium');

    expect(screen.getByText('Hashmark Premium')).toBeOnTheScreen();
  });
});

describe('with Premium', () => {
  const entitlement = PREMIUM_ENTITLEMENT;

  test.each(['Consistency: ±0.20 s', '4.0 s or more: 67 %', 'End zone, middle: 3 reps'])(
    'shows "%s" for kickoffs',
    async (expectedLabel) => {
      await openAnalytics({ reps: KICKOFFS, entitlement });

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('opens the rep of a scatter point', async () => {
    await openAnalytics({ reps: KICKOFFS, entitlement });

    await pressButton('60 yd, 4.20 s: 1 rep');

    expect(screen.getByText('Kickoff · Rep 3')).toBeOnTheScreen();
  });

  test('shows the net punt direction', async () => {
    await openAnalytics({
      reps: ['L', 'L', 'M', 'R'].map((direction) => createPuntRep({ direction })),
      entitlement,
    });

    expect(screen.getByText('Leans left by 25 points')).toBeOnTheScreen();
  });
});

describe('field goal tendencies', () => {
  test('shows the make rate by band and hash', async () => {
    await openAnalytics({ reps: [createFieldGoalRep({ hash: 'L' }), ...createMisses(3, 'WL')] });

    expect(getControl('30–39 yd, Left hash: 25%, 1/4')).toBeOnTheScreen();
  });

  test('states a strong pattern', async () => {
    await openAnalytics({ reps: [...createMisses(9, 'WR'), ...createMisses(3, 'WL')] });

    expect(
      screen.getByText('9 of your 12 misses from the left hash went wide right'),
    ).toBeOnTheScreen();
  });

  test('states no pattern for evenly split misses', async () => {
    await openAnalytics({ reps: [...createMisses(6, 'WR'), ...createMisses(6, 'WL')] });

    expect(screen.queryByText(/of your \d+ misses/)).toBeNull();
    expect(screen.getByText('No direction stands out.')).toBeOnTheScreen();
  });

  test('says how many more misses a pattern needs', async () => {
    await openAnalytics({ reps: createMisses(5, 'WR') });

    expect(screen.getByText(/It takes 3 more misses/)).toBeOnTheScreen();
  });
});
