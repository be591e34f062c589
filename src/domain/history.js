import { splitIntoChunks } from './arrays';
import { groupRepsByCategory } from './categories';
import { filterLogsByDateRange } from './dates';
import { concatArrays, groupItems } from './grouping';
import { getKindRules } from './kinds';

const MAX_TREND_POINT_COUNT = 40;

function normalizeSearchText(text) {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function filterLogsBySearchText(logs, searchText) {
  const query = normalizeSearchText(searchText);
  if (query === '') return logs;
  return logs.filter(({ session }) =>
    normalizeSearchText(`${session.location}\n${session.notes}`).includes(query),
  );
}

// Returns { session, reps } for each session with a matching rep, keeping only those reps.
// A null athleteId, kind or dateRange matches everything.
export function filterHistory(
  logs,
  { athleteId = null, kind = null, dateRange = null, searchText = '' },
) {
  const isMatch = (rep) =>
    (athleteId === null || rep.athleteId === athleteId) && (kind === null || rep.kind === kind);

  // A session whose reps were all deleted stays reachable through its own type and athletes.
  const isEmptyMatch = ({ type, athleteIds }) =>
    (athleteId === null || athleteIds.includes(athleteId)) && (kind === null || type === kind);

  return filterLogsBySearchText(filterLogsByDateRange(logs, dateRange), searchText)
    .map(({ session, reps }) => ({ session, reps: reps.filter(isMatch) }))
    .filter(({ session, reps }) => reps.length > 0 || isEmptyMatch(session));
}

// Returns { category, kind, reps, athleteGroups: [{ athlete, reps }] } for each category with reps.
export function groupHistory(logs, athletes) {
  return groupRepsByCategory(concatArrays(logs.map((log) => log.reps))).map((categoryGroup) => {
    const repsByAthleteId = groupItems(categoryGroup.reps, (rep) => rep.athleteId);
    const athleteGroups = athletes
      .filter(({ id }) => repsByAthleteId.has(id))
      .map((athlete) => ({ athlete, reps: repsByAthleteId.get(athlete.id) }));
    return { ...categoryGroup, athleteGroups };
  });
}

// Returns one series per athlete over sessionGroups, which are ordered oldest first. A group is one
// session, or several consecutive ones when there would be too many points to read. A point's value
// is null when its reps have no such measurement.
export function computeTrend(logs, { kind, reps, athleteGroups }) {
  const sessionIds = new Set(reps.map((rep) => rep.sessionId));
  const sessions = logs.map((log) => log.session).filter(({ id }) => sessionIds.has(id));
  const sessionsPerPoint = Math.ceil(sessions.length / MAX_TREND_POINT_COUNT);
  const sessionGroups = splitIntoChunks(sessions, sessionsPerPoint).reverse();

  const series = athleteGroups.map(({ athlete, reps: athleteReps }) => {
    const { computeTrendValue } = getKindRules(kind);
    const repsBySessionId = groupItems(athleteReps, (rep) => rep.sessionId);
    const points = sessionGroups
      .map((sessionGroup, index) => {
        const pointLogs = sessionGroup
          .filter(({ id }) => repsBySessionId.has(id))
          .map((session) => ({ session, reps: repsBySessionId.get(session.id) }));
        return {
          index,
          logs: pointLogs,
          value: computeTrendValue(concatArrays(pointLogs.map((log) => log.reps))),
        };
      })
      .filter((point) => point.logs.length > 0);
    return { athlete, points, overallValue: computeTrendValue(athleteReps) };
  });

  return { sessionGroups, sessionsPerPoint, series };
}
