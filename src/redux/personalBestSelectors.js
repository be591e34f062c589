import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  accumulateBests,
  EMPTY_BESTS_STATE,
  listBests,
  listNewBests,
} from '../domain/personalBests';
import { filterRepsByAthlete } from '../domain/reps';
import {
  selectAthleteSessionLogs,
  selectCompletedSessionLogs,
  selectSessionLog,
} from './sessionSelectors';

// Each step is memoized, so a change to one session recomputes only that session and later ones.
const accumulateSession = weakMapMemoize((log, previousState, athleteId) =>
  accumulateBests(previousState, filterRepsByAthlete(log.reps, athleteId)),
);

// logs are ordered newest first.
function accumulateSessions(logs, athleteId) {
  return logs.reduceRight(
    (state, log) => accumulateSession(log, state, athleteId),
    EMPTY_BESTS_STATE,
  );
}

const getStateBefore = weakMapMemoize((logs, startedAt, athleteId) =>
  accumulateSessions(
    logs.filter(
      ({ session }) => session.startedAt < startedAt && session.athleteIds.includes(athleteId),
    ),
    athleteId,
  ),
);

export const selectPersonalBests = createSelector(
  [selectAthleteSessionLogs, (_state, athleteId) => athleteId],
  (logs, athleteId) => listBests(accumulateSessions(logs, athleteId)),
);

// The bests that the session's athletes set in it, compared with their earlier sessions.
export const selectNewBests = createSelector(
  [selectCompletedSessionLogs, selectSessionLog],
  (completedLogs, log) =>
    (log?.session.athleteIds ?? []).flatMap((athleteId) => {
      const previousState = getStateBefore(completedLogs, log.session.startedAt, athleteId);
      return listNewBests(previousState, accumulateSession(log, previousState, athleteId));
    }),
);
