import { useSelector } from 'react-redux';

import { useToday } from '../../components';
import { filterLogsByDateRange, getTrailingDateRange } from '../../domain/dates';
import { getAthleteReps } from '../../domain/reps';
import { selectAthleteSessionLogs } from '../../redux/sessionSelectors';

export const RECENT_DAY_COUNT = 30;

export function useRecentActivity(athleteId) {
  const logs = useSelector((state) => selectAthleteSessionLogs(state, athleteId));
  const recentLogs = filterLogsByDateRange(
    logs,
    getTrailingDateRange(useToday(), RECENT_DAY_COUNT),
  );

  return {
    reps: getAthleteReps(recentLogs, athleteId),
    sessionCount: recentLogs.length,
    lastSession: logs[0]?.session,
  };
}
