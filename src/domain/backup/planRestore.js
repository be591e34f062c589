import { group, sum } from 'd3-array';

import { getLeastUsedColorIndex } from '../athletes';
import { findCheckIn } from '../checkIns';
import { compareReps } from '../reps';
import { getLastActivityTime } from '../sessions';

function planAthletes(backupAthletes, storedAthletes) {
  const storedIds = new Set(storedAthletes.map(({ id }) => id));
  const newAthletes = [];
  for (const athlete of backupAthletes.filter(({ id }) => !storedIds.has(id))) {
    const colorIndex =
      athlete.colorIndex ?? getLeastUsedColorIndex([...storedAthletes, ...newAthletes]);
    newAthletes.push({ ...athlete, colorIndex });
  }
  return newAthletes;
}

function planSession({ session, checkIns, reps }, storedLog) {
  if (!storedLog) {
    const endedAt = session.endedAt ?? getLastActivityTime(session, reps);
    return { isNew: true, session: { ...session, status: 'completed', endedAt }, checkIns, reps };
  }

  // An athlete has one check-in per phase, and the stored one is never overwritten.
  const newCheckIns = checkIns.filter((checkIn) => !findCheckIn(storedLog.checkIns, checkIn));
  const addsAthletes = session.athleteIds.some((id) => !storedLog.session.athleteIds.includes(id));
  const hasAdditions = addsAthletes || newCheckIns.length > 0 || reps.length > 0;
  return hasAdditions ? { isNew: false, session, checkIns: newCheckIns, reps } : null;
}

// Returns what restoring backup would add to the stored records: the new athletes,
// and { isNew, session, checkIns, reps } for each session that is new or gains something.
export function planRestore(backup, stored) {
  const storedLogsById = new Map(stored.sessionLogs.map((log) => [log.session.id, log]));
  const storedRepIds = new Set(stored.reps.map(({ id }) => id));
  const checkInsBySessionId = group(backup.checkIns, (checkIn) => checkIn.sessionId);
  const newRepsBySessionId = group(
    backup.reps.filter(({ id }) => !storedRepIds.has(id)),
    (rep) => rep.sessionId,
  );

  const sessionAdditions = backup.sessions.flatMap((session) => {
    const checkIns = checkInsBySessionId.get(session.id) ?? [];
    const reps = (newRepsBySessionId.get(session.id) ?? []).sort(compareReps);
    return planSession({ session, checkIns, reps }, storedLogsById.get(session.id)) ?? [];
  });

  return { athletes: planAthletes(backup.athletes, stored.athletes), sessionAdditions };
}

export function countPlannedRecords({ athletes, sessionAdditions }) {
  return {
    athletes: athletes.length,
    sessions: sessionAdditions.filter(({ isNew }) => isNew).length,
    reps: sum(sessionAdditions, ({ reps }) => reps.length),
    checkIns: sum(sessionAdditions, ({ checkIns }) => checkIns.length),
  };
}
