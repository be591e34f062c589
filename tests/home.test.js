import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { getControl, pressButton, renderApp, typeText } from './support/app';
import {
  createAthlete,
  createAthleteRecords,
  createFieldGoalRep,
  createPuntRep,
  createSession,
  createSessionRecords,
  KICKER,
  PUNTER,
} from './support/records';

test('computes its figures from the last 30 days', async () => {
  const records = createSessionRecords({
    earlierSessions: [createSession({ id: 'old', startedAt: '2026-12-10T20:00:00.000Z' })],
    reps: [
      createFieldGoalRep(),
      createFieldGoalRep({ made: false }),
      createFieldGoalRep({ sessionId: 'old' }),
    ],
  });

  await renderApp({ records });

  expect(screen.getByLabelText('Field goals: 50 %')).toBeOnTheScreen();
});

test('shows the figures of the athlete’s positions', async () => {
  const records = createSessionRecords({
    athletes: [createAthlete({ positions: ['P'] })],
    reps: [createFieldGoalRep(), createPuntRep({ distance: 44 })],
  });

  await renderApp({ records });

  expect(screen.getByLabelText('Punt distance: 44.0 yd')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Field goals:/)).toBeNull();
});

test('lists the last five sessions', async () => {
  const earlierSessions = range(6).map((index) => createSession({ id: `session-${index}` }));

  await renderApp({ records: createSessionRecords({ earlierSessions }) });

  expect(screen.getAllByRole('button', { name: /^Field goals, Today/ })).toHaveLength(5);
});

test('switches the active athlete from the chip', async () => {
  await renderApp({ records: createAthleteRecords([KICKER, PUNTER]) });

  await pressButton('Mateo', 'Jordan, Punter');

  expect(getControl('Jordan')).toBeOnTheScreen();
});

describe('the Start Session sheet', () => {
  test('preselects the kind of the athlete’s position', async () => {
    await renderApp({ records: createAthleteRecords([PUNTER]) });

    await pressButton('Start session');

    expect(getControl('Punt')).toBeChecked();
  });

  test('fills the location from a recent one', async () => {
    const records = createSessionRecords({
      session: { location: 'Stadium' },
      earlierSessions: [
        createSession({ id: 'old', location: 'Indoor', startedAt: '2027-01-02T18:00:00.000Z' }),
      ],
    });
    await renderApp({ records });

    await pressButton('Start session', 'Indoor');

    expect(screen.getByDisplayValue('Indoor')).toBeOnTheScreen();
  });

  test('does not start without an athlete', async () => {
    await renderApp({ records: createAthleteRecords() });

    await pressButton('Start session', 'Mateo', 'Start session');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one athlete.');
  });

  test('does not start with a location of 61 characters', async () => {
    await renderApp({ records: createAthleteRecords() });
    await pressButton('Start session');
    await typeText('Location', 'x'.repeat(61));

    await pressButton('Start session');

    expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 60 characters.');
  });
});
