import { range } from 'd3-array';

import {
  createFieldGoalRep,
  createPuntRep,
  createSession,
  KICKER,
  PUNTER,
  repeatRep,
} from '../../tests/support/records';
import { computeTrend, filterHistory, groupHistory } from './history';

// repLists are ordered newest first, one list per session.
function createLogs(repLists) {
  return repLists.map((reps, index) => ({
    session: createSession({ id: `session-${index}`, type: 'mixed' }),
    reps: reps.map((rep) => ({ ...rep, sessionId: `session-${index}` })),
  }));
}

function computeSeries(repLists) {
  const logs = createLogs(repLists);
  return computeTrend(logs, groupHistory(logs, [KICKER, PUNTER])[0]).series;
}

test('matches a mixed session by its reps', () => {
  const logs = filterHistory(createLogs([[createFieldGoalRep()], [createPuntRep()]]), {
    kind: 'punt',
  });

  expect(logs.map((log) => log.session.id)).toEqual(['session-1']);
});

test('computes the overall value from reps and not from session averages', () => {
  const [series] = computeSeries([
    [createFieldGoalRep()],
    repeatRep(3, createFieldGoalRep({ made: false })),
  ]);

  expect(series.overallValue).toBe(25);
});

test('gives an untimed session a null point', () => {
  const [series] = computeSeries([4.4, null, 4].map((hangtime) => [createPuntRep({ hangtime })]));

  expect(series.points.map((point) => point.value)).toEqual([4, null, 4.4]);
});

test('has one series per athlete', () => {
  const series = computeSeries([
    [createPuntRep({ hangtime: 3 }), createPuntRep({ athleteId: PUNTER.id, hangtime: 5 })],
  ]);

  expect(series.map(({ overallValue }) => overallValue)).toEqual([3, 5]);
});

test('reduces 500 sessions to 39 points', () => {
  const [series] = computeSeries(range(500).map(() => [createFieldGoalRep()]));

  expect(series.points).toHaveLength(39);
});
