import { range } from 'd3-array';
import { DateTime } from 'luxon';

import { FIXED_SET_POSITIONS } from '../../src/domain/chartedSets';
import { createTimestamp } from '../../src/domain/dates';
import { EMPTY_REP_FIELDS } from '../../src/domain/reps';
import { createRandom } from './random';
import { createSampleOutcome } from './sampleOutcomes';

const SQUAD = [
  { name: 'Mateo', positions: ['K'], jersey: 7 },
  { name: 'Jordan', positions: ['P'], jersey: 39 },
  { name: 'Sam', positions: ['LS'], jersey: 52 },
  { name: 'Inés', positions: ['K', 'P'], jersey: null },
];

// A drill is [athleteIndex, category, repCount].
const SESSION_TEMPLATES = [
  { type: 'fg', drills: [[0, 'fg', 12]] },
  { type: 'kickoff', drills: [[0, 'kickoff', 10]] },
  {
    type: 'mixed',
    drills: [
      [0, 'fg', 12],
      [0, 'kickoff', 6],
      [1, 'punt', 14],
      [2, 'puntSnap', 14],
    ],
  },
  {
    type: 'fg',
    chartedSetId: 'ladder',
    drills: [
      [0, 'fg', 10],
      [3, 'fg', 10],
    ],
  },
  { type: 'punt', drills: [[1, 'punt', 18]] },
  {
    type: 'snap',
    drills: [
      [2, 'puntSnap', 12],
      [2, 'fgSnap', 12],
    ],
  },
  {
    type: 'mixed',
    drills: [
      [3, 'fg', 10],
      [3, 'kickoff', 8],
      [3, 'punt', 12],
      [1, 'punt', 12],
    ],
  },
];

const LOCATIONS = ['North practice field', 'North practice field', 'Stadium', 'Indoor'];
const SESSION_NOTES = ['', '', '', 'Crosswind from the left.', 'Wet turf, shorter approach.'];
const REP_INTERVAL_SEC = 75;
const REST_DAY_PROBABILITY = 0.4;

function createCheckIns(random, session) {
  const getRating = (mean) => random.getNormal({ mean, deviation: 0.9, min: 1, max: 5 });
  return session.athleteIds.flatMap((athleteId) =>
    ['pre', 'post']
      .filter(() => random.getBoolean(0.6))
      .map((phase) => ({
        id: random.createId(),
        sessionId: session.id,
        athleteId,
        phase,
        energy: getRating(3.6),
        soreness: getRating(2.2),
        selfRating: phase === 'post' ? getRating(3.6) : null,
        note: '',
      })),
  );
}

function createSessionRecords({ random, athletes, template, startTime, maxRepCount }) {
  const { type, chartedSetId = null, drills } = template;
  const sessionId = random.createId();
  const getTimestamp = (seq) =>
    createTimestamp(startTime.toMillis() + seq * REP_INTERVAL_SEC * 1000);

  const reps = drills
    .flatMap(([athleteIndex, category, repCount]) =>
      range(repCount).map((repIndex) => ({
        athleteId: athletes[athleteIndex].id,
        ...createSampleOutcome(random, category, FIXED_SET_POSITIONS[chartedSetId]?.[repIndex]),
      })),
    )
    .slice(0, maxRepCount)
    .map(({ athleteId, kind, ...outcome }, repIndex) => ({
      id: random.createId(),
      sessionId,
      athleteId,
      kind,
      seq: repIndex + 1,
      createdAt: getTimestamp(repIndex + 1),
      ...EMPTY_REP_FIELDS,
      ...outcome,
    }));

  const session = {
    id: sessionId,
    type,
    athleteIds: [...new Set(reps.map((rep) => rep.athleteId))],
    location: random.pickItem(LOCATIONS),
    status: 'completed',
    startedAt: getTimestamp(0),
    endedAt: getTimestamp(reps.length + 1),
    repLimit: null,
    extensionsUsed: 0,
    notes: random.pickItem(SESSION_NOTES),
    chartedSetId,
    rotatesAthletes: false,
  };
  return { session, reps, checkIns: createCheckIns(random, session) };
}

// Returns the argument of writeRecords: four athletes and exactly repCount reps, in sessions that
// go back from the day before endTimeMs.
export function createSampleSeason({
  endTimeMs,
  repCount = 1500,
  seed = 1,
  templates = SESSION_TEMPLATES,
}) {
  const random = createRandom(seed);
  const lastStartTime = DateTime.fromMillis(endTimeMs).startOf('day').minus({ hours: 8 });
  const athletes = SQUAD.map((fields, colorIndex) => ({
    id: random.createId(),
    ...fields,
    archived: false,
    createdAt: createTimestamp(Date.UTC(2010, 0, 1 + colorIndex)),
    colorIndex,
  }));
  const sessionRecords = [];
  let remainingRepCount = repCount;
  let dayOffset = 0;

  while (remainingRepCount > 0) {
    const sessionIndex = sessionRecords.length;
    const records = createSessionRecords({
      random,
      athletes,
      template: templates[sessionIndex % templates.length],
      startTime: lastStartTime.minus({ days: dayOffset }),
      maxRepCount: remainingRepCount,
    });
    sessionRecords.push(records);
    remainingRepCount -= records.reps.length;
    dayOffset += random.getBoolean(REST_DAY_PROBABILITY) ? 2 : 1;
  }

  return {
    athletes,
    sessions: sessionRecords.map(({ session }) => session),
    checkIns: sessionRecords.flatMap(({ checkIns }) => checkIns),
    reps: sessionRecords.flatMap(({ reps }) => reps),
    settings: { role: 'coach', activeAthleteId: athletes[0].id },
  };
}
