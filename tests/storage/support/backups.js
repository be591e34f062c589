import { applyRestorePlan, prepareRestore } from '../../../src/redux/backupThunks';
import { NOW } from '../../support/records';

// Resolves to the result of applyRestorePlan, or rejects like prepareRestore.
export async function restoreRecords(store, { athletes, sessions, checkIns = [], reps }) {
  const header = { format: 'hashmark-backup', version: 1, exportedAt: NOW };
  const text = JSON.stringify({ ...header, athletes, sessions, checkIns, reps });
  const plan = await store.dispatch(
    prepareRestore({ sizeBytes: text.length, readText: async () => text }),
  );
  return store.dispatch(applyRestorePlan(plan, () => {}));
}
