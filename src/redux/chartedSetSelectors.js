import { createSelector } from '@reduxjs/toolkit';

import {
  CHARTED_SET_IDS,
  computeSetScore,
  computeWeakSpotPositions,
  FIXED_SET_POSITIONS,
  getNextSetPosition,
  SET_KICK_COUNT,
} from '../domain/chartedSets';
import { filterRepsByAthlete, getAthleteReps } from '../domain/reps';
import { selectActiveSessionLog, selectCompletedSessionLogs } from './sessionSelectors';

const FIXED_SET_IDS = Object.keys(FIXED_SET_POSITIONS);

const selectWeakSpotPositions = createSelector(
  [selectCompletedSessionLogs, (_state, athleteId) => athleteId],
  (logs, athleteId) =>
    computeWeakSpotPositions(getAthleteReps(logs, athleteId).filter((rep) => rep.kind === 'fg')),
);

export function selectAvailableSetIds(state, athleteIds) {
  const hasWeakSpots = athleteIds.every(
    (athleteId) => selectWeakSpotPositions(state, athleteId) !== null,
  );
  return hasWeakSpots ? CHARTED_SET_IDS : FIXED_SET_IDS;
}

// The athlete's field positions in the active session's set, or null when they follow none.
export function selectSetPositions(state, athleteId) {
  const chartedSetId = selectActiveSessionLog(state)?.session.chartedSetId;
  if (!chartedSetId) return null;
  return FIXED_SET_POSITIONS[chartedSetId] ?? selectWeakSpotPositions(state, athleteId);
}

// The position follows from the athlete's saved reps, so an undo or a relaunch needs no extra state.
export function selectNextSetPosition(state, athleteId) {
  const positions = selectSetPositions(state, athleteId);
  if (!positions) return null;
  return getNextSetPosition(
    positions,
    filterRepsByAthlete(selectActiveSessionLog(state).reps, athleteId),
  );
}

// The athlete's complete scores for the same set before the given session, newest first.
export const selectEarlierSetScores = createSelector(
  [
    selectCompletedSessionLogs,
    (_state, session) => session,
    (_state, _session, athleteId) => athleteId,
  ],
  (logs, { chartedSetId, startedAt }, athleteId) =>
    logs
      .filter(
        ({ session }) => session.chartedSetId === chartedSetId && session.startedAt < startedAt,
      )
      .map(({ session, reps }) => ({
        session,
        ...computeSetScore(filterRepsByAthlete(reps, athleteId)),
      }))
      .filter((score) => score.attemptCount === SET_KICK_COUNT),
);
