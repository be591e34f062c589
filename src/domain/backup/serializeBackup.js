export const BACKUP_FORMAT = 'hashmark-backup';
export const BACKUP_VERSION = 1;

// An ASCII file keeps its accents when an editor saves it again in a Windows code page.
function escapeNonAscii(json) {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeBackup({ athletes, sessionLogs, exportedAt }) {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    athletes,
    sessions: sessionLogs.map((log) => log.session),
    checkIns: sessionLogs.flatMap((log) => log.checkIns),
    reps: sessionLogs
      .flatMap((log) => log.reps)
      .map((rep) => (rep.videoId ? { ...rep, videoId: null } : rep)),
  };
  return escapeNonAscii(JSON.stringify(backup));
}
