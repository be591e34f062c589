import * as fc from 'fast-check';

import {
  createAthlete,
  createCheckIn,
  createFieldGoalRep,
  createKickoffRep,
  createPuntRep,
  createSession,
  createSnapRep,
  numberReps,
} from './records';

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };
export const ATHLETE_IDS = ['athlete-1', 'athlete-2', 'athlete-3'];

const createIndex = (max) => fc.option(fc.integer({ min: 0, max }));
const createChoice = (...values) => fc.constantFrom(null, ...values);
const note = fc.string({ unit: 'binary', maxLength: 20 });
const rating = fc.integer({ min: 1, max: 5 });
const time = fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100);
const fieldPosition = {
  yardLine: fc.oneof(fc.constant(3), fc.integer({ min: 10, max: 60 })),
  hash: createChoice('L', 'M', 'R'),
};
const kickOutcome = {
  distance: fc.integer({ min: 0, max: 80_000 }).map((thousandths) => thousandths / 1000),
  hangtime: fc.option(time),
  placementCol: createIndex(4),
  placementBand: createIndex(3),
};

const rep = fc.oneof(
  fc.record({ ...fieldPosition, opTime: fc.option(time), note }).map(createFieldGoalRep),
  fc
    .record({
      ...fieldPosition,
      made: fc.constant(false),
      missDir: createChoice('WL', 'WR', 'SHORT', 'BLOCK'),
    })
    .map(createFieldGoalRep),
  fc.record(kickOutcome).map(createKickoffRep),
  fc.record({ ...kickOutcome, direction: createChoice('L', 'M', 'R'), note }).map(createPuntRep),
  fc
    .record({
      snapKind: fc.constantFrom('fg', 'punt'),
      snapTime: time,
      accuracyCell: createIndex(8),
      laces: createChoice('good', 'quarter', 'bad'),
    })
    .map(createSnapRep),
);

const sessionContent = fc.subarray(ATHLETE_IDS, { minLength: 1 }).chain((athleteIds) =>
  fc.record({
    athleteIds: fc.constant(athleteIds),
    notes: note,
    checkIn: fc.record({
      athleteId: fc.constantFrom(...athleteIds),
      energy: rating,
      soreness: rating,
      note,
    }),
    athleteReps: fc.array(fc.tuple(fc.constantFrom(...athleteIds), rep), {
      maxLength: 120,
      size: 'max',
    }),
  }),
);

// The argument of writeRecords: three athletes and up to four mixed sessions.
export const recordsArbitrary = fc
  .array(sessionContent, { minLength: 1, maxLength: 4 })
  .map((contents) => {
    const sessions = contents.map((content, index) => ({
      ...content,
      sessionId: `session-${index}`,
    }));
    return {
      athletes: ATHLETE_IDS.map((id, index) =>
        createAthlete({ id, name: `Inés ${index}`, jersey: index, colorIndex: index }),
      ),
      sessions: sessions.map(({ sessionId, athleteIds, notes }) =>
        createSession({ id: sessionId, type: 'mixed', athleteIds, notes }),
      ),
      checkIns: sessions.map(({ sessionId, checkIn }) =>
        createCheckIn({ id: `check-in-${sessionId}`, sessionId, ...checkIn }),
      ),
      reps: numberReps(
        sessions.flatMap(({ sessionId, athleteReps }) =>
          athleteReps.map(([athleteId, fields]) => ({ ...fields, sessionId, athleteId })),
        ),
      ),
    };
  });
