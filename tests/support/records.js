// Record factories. Unless overridden, records belong to the athlete "Mateo" and to one session that
// started an hour before NOW.
import { range } from 'd3-array';

import { EMPTY_REP_FIELDS } from '../../src/domain/reps';

// Saturday, 10:00 in Los Angeles.
export const NOW = '2027-01-09T18:00:00.000Z';

export const PREMIUM_ENTITLEMENT = { premium: true, expiresAt: null, checkedAt: NOW };

export function createAthlete(fields) {
  return {
    id: 'mateo',
    name: 'Mateo',
    positions: ['K'],
    jersey: 7,
    archived: false,
    createdAt: '2026-08-01T18:00:00.000Z',
    colorIndex: 0,
    ...fields,
  };
}

export const KICKER = createAthlete();

export const PUNTER = createAthlete({
  id: 'jordan',
  name: 'Jordan',
  positions: ['P'],
  jersey: 39,
  createdAt: '2026-08-02T18:00:00.000Z',
  colorIndex: 1,
});

export function createSession(fields) {
  return {
    id: 'session',
    type: 'fg',
    athleteIds: [KICKER.id],
    location: '',
    status: 'completed',
    startedAt: '2027-01-09T17:00:00.000Z',
    endedAt: '2027-01-09T17:38:00.000Z',
    repLimit: 20,
    extensionsUsed: 0,
    notes: '',
    chartedSetId: null,
    rotatesAthletes: false,
    ...fields,
  };
}

export function createCheckIn(fields) {
  return {
    id: 'check-in',
    sessionId: 'session',
    athleteId: KICKER.id,
    phase: 'pre',
    energy: 4,
    soreness: 2,
    selfRating: null,
    note: '',
    ...fields,
  };
}

function createRep(kind, fields) {
  return {
    sessionId: 'session',
    athleteId: KICKER.id,
    kind,
    createdAt: '2027-01-09T17:10:00.000Z',
    ...EMPTY_REP_FIELDS,
    ...fields,
  };
}

// A rep gets its id and seq from numberReps.
export const createFieldGoalRep = (fields) =>
  createRep('fg', { yardLine: 20, hash: 'M', made: true, ...fields });
export const createKickoffRep = (fields) =>
  createRep('kickoff', { distance: 60, hangtime: 3.8, ...fields });
export const createPuntRep = (fields) =>
  createRep('punt', { distance: 41, hangtime: 4.2, ...fields });
export const createSnapRep = (fields) =>
  createRep('snap', { snapKind: 'punt', snapTime: 0.78, ...fields });

export function repeatRep(repCount, rep) {
  return range(repCount).map(() => rep);
}

export function numberReps(reps) {
  return reps.map((rep, repIndex) => ({ id: `rep-${repIndex + 1}`, seq: repIndex + 1, ...rep }));
}

// Returns the argument of writeRecords. session holds the fields of the default session, which all
// athletes take part in; earlierSessions are further session records.
export function createSessionRecords({
  athletes = [KICKER],
  session,
  earlierSessions = [],
  reps = [],
  settings,
  ...otherRecords
} = {}) {
  return {
    athletes,
    sessions: [
      createSession({ athleteIds: athletes.map(({ id }) => id), ...session }),
      ...earlierSessions,
    ],
    reps: numberReps(reps),
    settings: { role: 'specialist', activeAthleteId: athletes[0].id, ...settings },
    ...otherRecords,
  };
}

// repCount is a shorthand for that many made field goals.
export function createActiveSessionRecords({ session, repCount = 0, ...options } = {}) {
  return createSessionRecords({
    session: { status: 'active', endedAt: null, ...session },
    reps: repeatRep(repCount, createFieldGoalRep()),
    ...options,
  });
}

export function createAthleteRecords(athletes = [KICKER]) {
  return { ...createSessionRecords({ athletes }), sessions: [] };
}
