import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { descending } from 'd3-array';

import { groupItems } from '../domain/grouping';
import { compareReps } from '../domain/reps';
import { getRecentLocations } from '../domain/sessions';
import { selectAthletesById } from './athleteSelectors';

const selectSessionRows = (state) => state.sessions;
const selectPages = (state) => state.repPages;

const selectSessionPages = createSelector(
  [selectPages, (_state, sessionId) => sessionId],
  (pages, sessionId) => pages.filter((page) => page.sessionId === sessionId),
);

// A session log is { session, reps, checkIns, clips }, with reps in seq order. Its reference is
// stable while the session and the athletes are unchanged, so it can be a memoization key.
// Records of a deleted or unreadable athlete are omitted; a session with no athlete left is null.
const getSessionLog = weakMapMemoize((row, athletesById, ...pages) => {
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
  return getSessionLog(row, selectAthletesById(state), ...selectSessionPages(state, sessionId));
}

const selectSortedSessionRows = createSelector([selectSessionRows], (rows) =>
  Object.values(rows).sort((first, second) =>
    descending(first.session.startedAt, second.session.startedAt),
  ),
);

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

// With these options a selector returns its previous array when the items are unchanged.
const STABLE_ARRAY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameItems },
};

function getSessionLogs(rows, pages, athletesById) {
  const pagesBySessionId = groupItems(pages, (page) => page.sessionId);
  return rows
    .map((row) => getSessionLog(row, athletesById, ...(pagesBySessionId.get(row.session.id) ?? [])))
    .filter((log) => log !== null);
}

// Newest first, the active session included.
export const selectSessionLogs = createSelector(
  [selectSortedSessionRows, selectPages, selectAthletesById],
  getSessionLogs,
);

const selectActiveSessionIds = createSelector([selectSortedSessionRows], (rows) =>
  rows.filter((row) => row.session.status === 'active').map((row) => row.session.id),
);

const selectCompletedSessionRows = createSelector(
  [selectSortedSessionRows],
  (rows) => rows.filter((row) => row.session.status === 'completed'),
  STABLE_ARRAY_OPTIONS,
);

const selectCompletedSessionPages = createSelector(
  [selectPages, (state) => selectActiveSessionLog(state)?.session.id],
  (pages, activeSessionId) => pages.filter((page) => page.sessionId !== activeSessionId),
  STABLE_ARRAY_OPTIONS,
);

// The reference is stable while only the active session changes, so results derived from it are not
// computed again for each saved rep.
export const selectCompletedSessionLogs = createSelector(
  [selectCompletedSessionRows, selectCompletedSessionPages, selectAthletesById],
  getSessionLogs,
);

// The sessions that list the athlete. Each log still has every athlete's reps.
export const selectAthleteSessionLogs = createSelector(
  [selectSessionLogs, (_state, athleteId) => athleteId],
  (logs, athleteId) => logs.filter(({ session }) => session.athleteIds.includes(athleteId)),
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
