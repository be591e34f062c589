import { group, range, sum } from 'd3-array';
import { DateTime } from 'luxon';

import { addDays, filterLogsByDateRange, getLocalDate } from './dates';
import { filterRepsByAthlete } from './reps';
import { computeMean } from './statistics';

const DAYS_PER_WEEK = 7;

const countReps = (logs) => sum(logs, (log) => log.reps.length);

// Returns weekCount weeks from Monday to Sunday, oldest first. The last one ends at endDate.
export function computeTrainingWeeks({ logs, athleteId, endDate, weekCount }) {
  const startDate = DateTime.fromISO(endDate)
    .startOf('week')
    .minus({ weeks: weekCount - 1 })
    .toISODate();
  const athleteLogs = filterLogsByDateRange(logs, { startDate, endDate }).map(
    ({ session, reps, checkIns }) => ({
      session,
      reps: filterRepsByAthlete(reps, athleteId),
      checkIns: checkIns.filter((checkIn) => checkIn.athleteId === athleteId),
    }),
  );
  const logsByDate = group(athleteLogs, ({ session }) => getLocalDate(session.startedAt));

  return range(weekCount).map((weekIndex) => {
    const dates = range(DAYS_PER_WEEK)
      .map((dayIndex) => addDays(startDate, weekIndex * DAYS_PER_WEEK + dayIndex))
      .filter((date) => date <= endDate);
    const weekLogs = dates.flatMap((date) => logsByDate.get(date) ?? []);
    const checkIns = weekLogs.flatMap((log) => log.checkIns);
    return {
      startDate: dates[0],
      dayRepCounts: dates.map((date) => countReps(logsByDate.get(date) ?? [])),
      logs: weekLogs,
      repCount: countReps(weekLogs),
      averageEnergy: computeMean(checkIns, 'energy'),
      averageSoreness: computeMean(checkIns, 'soreness'),
    };
  });
}
