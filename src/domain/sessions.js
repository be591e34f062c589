import { Duration } from 'luxon';

import { REP_KINDS } from './kinds';

export const SESSION_TYPES = [...REP_KINDS, 'mixed'];

// Keeps a session row under 1 MB when every athlete has two check-ins with full notes.
export const MAX_SESSION_ATHLETE_COUNT = 100;

const RECENT_LOCATION_COUNT = 5;

export function getLastActivityTime(session, reps) {
  return reps.at(-1)?.createdAt ?? session.startedAt;
}

// sessions must be ordered newest first. Locations that differ only in case count as one.
export function getRecentLocations(sessions) {
  const locationsByKey = new Map();
  for (const { location } of sessions) {
    const key = location.toLowerCase();
    if (location !== '' && !locationsByKey.has(key)) locationsByKey.set(key, location);
    if (locationsByKey.size === RECENT_LOCATION_COUNT) break;
  }
  return [...locationsByKey.values()];
}

export function getNextAthleteId(athleteIds, currentAthleteId) {
  const nextIndex = (athleteIds.indexOf(currentAthleteId) + 1) % athleteIds.length;
  return athleteIds[nextIndex] ?? currentAthleteId;
}

// At least 1.
export function getDurationMinutes({ startedAt, endedAt }) {
  const duration = Duration.fromMillis(Date.parse(endedAt) - Date.parse(startedAt));
  return Math.max(1, Math.round(duration.as('minutes')));
}
