import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { descending } from 'd3-array';
import { shallowEqual } from 'react-redux';

import { selectAthletesById } from './athleteSelectors';
import { compareReps } from '../domain/reps';
import { getRecentLocations } from '../domain/sessions';

const NO_PAGES = [];

const selectSessionRows = (state) => state.sessions;

// A session log is { session, reps, checkIns, clips }, with reps in seq order. Its reference is
// stable while the session and the athletes are unchanged, so it can be a memoization key.
// Records of a deleted or unreadable athlete are omitted; a session with no athlete left is null.
const getSessionLog = weakMapMemoize((row, pages, athletesById) => {
  const isVisible = (record) => athletesById.has(record.athleteId);
  const athleteIds = row.session.athleteIds.filter((id) => athletesById.has(id));
  if (row.isDeleted || athleteIds.length === 0) return null;

  return {
    session: { ...row.session, athleteIds },
    reps: pages.flatMap((page) => page.reps.filter(isVisible)).sort(compareReps),
    checkIns: row.checkIns.filter(isVisible),
    clips: pages.flatMap((page) => page.clips),
  };
});

export function selectSessionLog(state, sessionId) {
  const row = state.sessions[sessionId];
  if (!row) return null;
  return getSessionLog(row, state.repPages[sessionId] ?? NO_PAGES, selectAthletesById(state));
}

const selectSortedSessionRows = createSelector([selectSessionRows], (rows) =>
  Object.values(rows).sort((first, second) =>
    descending(first.session.startedAt, second.session.startedAt),
  ),
);

// Newest first, the active session included.
export const selectSessionLogs = createSelector(
  [selectSortedSessionRows, (state) => state.repPages, selectAthletesById],
  (rows, repPages, athletesById) =>
    rows
      .map((row) => getSessionLog(row, repPages[row.session.id] ?? NO_PAGES, athletesById))
      .filter((log) => log !== null),
);

// The reference is stable while only the active session changes, so results derived from it are not
// computed again for each saved rep.
export const selectCompletedSessionLogs = createSelector(
  [selectSessionLogs],
  (logs) => logs.filter(({ session }) => session.status === 'completed'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

// The sessions that list the athlete. Each log still has every athlete's reps.
export const selectAthleteSessionLogs = createSelector(
  [selectSessionLogs, (_state, athleteId) => athleteId],
  (logs, athleteId) => logs.filter(({ session }) => session.athleteIds.includes(athleteId)),
);

const selectActiveSessionIds = createSelector([selectSortedSessionRows], (rows) =>
  rows.filter((row) => row.session.status === 'active').map((row) => row.session.id),
);

// The visible sessions with the status 'active', newest first. reconcileActiveSession leaves one.
export function selectActiveSessionLogs(state) {
  return selectActiveSessionIds(state)
    .map((sessionId) => selectSessionLog(state, sessionId))
    .filter((log) => log !== null);
}

export const selectActiveSessionLog = (state) => selectActiveSessionLogs(state)[0] ?? null;

// In the order of session.athleteIds, archived athletes included.
export const selectSessionAthletes = createSelector(
  [(state, sessionId) => state.sessions[sessionId]?.session.athleteIds, selectAthletesById],
  (athleteIds, athletesById) => (athleteIds ?? []).flatMap((id) => athletesById.get(id) ?? []),
);

export const selectUnarchivedSessionAthletes = createSelector([selectSessionAthletes], (athletes) =>
  athletes.filter((athlete) => !athlete.archived),
);

export const selectRecentLocations = createSelector([selectSessionLogs], (logs) =>
  getRecentLocations(logs.map((log) => log.session)),
);
