import { splitIntoChunks } from '../domain/arrays';
import { BackupError, parseBackup, validateBackupSize } from '../domain/backup/parseBackup';
import { planRestore } from '../domain/backup/planRestore';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { createTimestamp, getLocalDate } from '../domain/dates';
import { recordsAdded } from './actions';
import { selectAthletes, selectIsCoachMode } from './athleteSelectors';
import { commitAction } from './commitThunks';
import { syncChartedSetPosition } from './draftThunks';
import { createRepPages } from './persistence/repPages';
import { purgeDeletedRecords } from './purgeThunks';
import { selectSessionLogs } from './sessionSelectors';
import { reconcileActiveSession } from './sessionThunks';
import { selectSettings, updateSettings } from './settingsSlice';

const SESSIONS_PER_RESTORE_STEP = 50;

export const shareBackup =
  () =>
  async (dispatch, getState, { clock, sharing }) => {
    const exportedAt = createTimestamp(clock.getNowMs());
    const text = serializeBackup({
      athletes: selectAthletes(getState()),
      sessionLogs: selectSessionLogs(getState()),
      exportedAt,
    });
    await sharing.shareText({
      fileName: `hashmark-backup-${getLocalDate(exportedAt)}.json`,
      mimeType: 'application/json',
      text,
    });
    await dispatch(updateSettings({ lastBackupAt: exportedAt }));
  };

// Includes records that are hidden under an unreadable parent, so that a restore adds no copy of them.
function selectStoredRecords(state) {
  return {
    athletes: Object.values(state.athletes).map((row) => row.athlete),
    sessionLogs: Object.values(state.sessions),
    reps: state.repPages.flatMap((page) => page.reps),
  };
}

// document comes from the document picker. Resolves to a restore plan or rejects with a BackupError.
export const prepareRestore = (document) => async (dispatch, getState) => {
  validateBackupSize(document.sizeBytes);
  const backup = parseBackup(await document.readText());
  // A record that only awaits its purge must count as absent.
  const isPurged = await dispatch(purgeDeletedRecords());
  if (!isPurged) throw new BackupError('writeFailed');
  return planRestore(backup, selectStoredRecords(getState()));
};

// Calls onProgress with a fraction after each stored step. Resolves to false when a write fails.
// Every step leaves consistent records, so an interrupted restore can run again.
export const applyRestorePlan =
  ({ athletes, sessionAdditions }, onProgress) =>
  async (dispatch, getState, { createId }) => {
    dispatch(recordsAdded({ athletes, sessions: [], checkIns: [], repPages: [] }));
    // Replacing an unreadable athlete can reveal an active session.
    dispatch(reconcileActiveSession());
    const restoredRole = selectIsCoachMode(getState()) ? 'coach' : 'specialist';
    const areAthletesStored = await dispatch(
      updateSettings({ role: selectSettings(getState()).role ?? restoredRole }),
    );
    if (!areAthletesStored) return false;

    const steps = splitIntoChunks(sessionAdditions, SESSIONS_PER_RESTORE_STEP);
    for (const [stepIndex, additions] of steps.entries()) {
      const records = {
        athletes: [],
        sessions: additions.map(({ session }) => session),
        checkIns: additions.flatMap(({ checkIns }) => checkIns),
        repPages: createRepPages({
          reps: additions.flatMap(({ reps }) => reps),
          createPageId: () => createId(),
        }),
      };
      const isStepStored = await dispatch(commitAction(recordsAdded(records)));
      if (!isStepStored) return false;
      onProgress((stepIndex + 1) / steps.length);
    }
    return dispatch(commitAction(syncChartedSetPosition()));
  };
