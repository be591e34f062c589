import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { advanceTime, getControl, pressButton, renderApp } from './support/app';
import { openHistory } from './support/navigation';
import {
  createAthleteRecords,
  createFieldGoalRep,
  createPuntRep,
  createSession,
  KICKER,
  PUNTER,
} from './support/records';

const SEASON = {
  athletes: [KICKER, { ...PUNTER, archived: true }],
  session: { type: 'mixed', location: 'Stadium' },
  earlierSessions: [
    createSession({
      id: 'december',
      location: 'Campo Águilas',
      startedAt: '2026-12-02T03:30:00.000Z',
    }),
  ],
  reps: [
    createFieldGoalRep(),
    createFieldGoalRep({ made: false }),
    createPuntRep({ athleteId: PUNTER.id }),
    createFieldGoalRep({ sessionId: 'december' }),
  ],
};

function getSessionDescriptions() {
  return screen.queryAllByText(/ · (Stadium|Campo Águilas)$/).map((text) => text.props.children);
}

test('has an empty state without sessions', async () => {
  await renderApp({ records: createAthleteRecords() });

  await pressButton('History');

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test('groups all sessions by month', async () => {
  await openHistory(SEASON);

  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('filters by an archived athlete', async () => {
  await openHistory(SEASON);

  await pressButton('Mateo', /^Jordan/);

  expect(getSessionDescriptions()).toEqual(['Today · Stadium']);
});

test('filters by a preset date range', async () => {
  await openHistory(SEASON);

  await pressButton('All time', '30 days');

  expect(getSessionDescriptions()).toEqual(['Today · Stadium']);
});

test('filters by a calendar range chosen in either order', async () => {
  await openHistory(SEASON);

  await pressButton('All time', 'Choose dates', 'Previous month');
  await pressButton('Dec 5, 2026', 'Dec 1, 2026', 'Show these dates');

  expect(getSessionDescriptions()).toEqual(['Dec 1, 2026 · Campo Águilas']);
});

test('searches locations regardless of case and accents', async () => {
  await openHistory(SEASON);
  await pressButton('Search sessions');

  fireEvent.changeText(screen.getByPlaceholderText('Location or session notes'), 'aguilas');
  await advanceTime();

  expect(getSessionDescriptions()).toEqual(['Dec 1, 2026 · Campo Águilas']);
});

test('clears the filters from an empty result', async () => {
  await openHistory(SEASON);

  await pressButton('All kinds', 'Snap', 'Clear filters');

  expect(getSessionDescriptions()).toHaveLength(2);
});

test('draws only the first rows of 500 sessions', async () => {
  await openHistory({
    earlierSessions: range(500).map((index) => createSession({ id: `session-${index}` })),
  });

  expect(screen.getAllByRole('button', { name: /^Field goals, / })).toHaveLength(10);
});

describe('the trend', () => {
  test('opens the session of a point', async () => {
    await openHistory(SEASON);

    await pressButton('Jan 9: 50%');

    expect(screen.getByText('Today · 38 min · Stadium')).toBeOnTheScreen();
  });

  test('compares a preset range with the one before it', async () => {
    await openHistory(SEASON);

    await pressButton('All time', '30 days');

    expect(screen.getByText('−50 vs previous 30 days')).toBeOnTheScreen();
  });

  test('switches to another category', async () => {
    await openHistory(SEASON);

    await pressButton('Mateo', 'All athletes', 'Punts');

    expect(getControl('Jan 9: 4.20 s')).toBeOnTheScreen();
  });

  test('has an empty state when no rep is timed', async () => {
    await openHistory({ reps: [createPuntRep({ hangtime: null })] });

    expect(screen.getByText(/^No timed reps yet/)).toBeOnTheScreen();
  });
});
