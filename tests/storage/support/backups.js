import { createBackup, restoreBackup } from '../../support/backup';

// Resolves to the result of applyRestorePlan, or rejects like prepareRestore.
export function restoreRecords(store, { athletes, sessions, checkIns = [], reps }) {
  return restoreBackup(store, { ...createBackup(), athletes, sessions, checkIns, reps });
}
