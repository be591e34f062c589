import { applyRestorePlan, prepareRestore, shareBackup } from '../../src/redux/backupThunks';
import { createFieldGoalRep, createSessionRecords, NOW } from './records';

export function createBackup(recordOptions = { reps: [createFieldGoalRep()] }) {
  const { athletes, sessions, checkIns = [], reps } = createSessionRecords(recordOptions);
  return {
    format: 'hashmark-backup',
    version: 1,
    exportedAt: NOW,
    athletes,
    sessions,
    checkIns,
    reps,
  };
}

export function createDocument(text, sizeBytes = text.length) {
  return { name: 'backup.json', sizeBytes, readText: jest.fn().mockResolvedValue(text) };
}

export function getSharedText({ sharing }) {
  return sharing.shareText.mock.lastCall[0].text;
}

export async function restoreBackup(store, backup) {
  const plan = await store.dispatch(prepareRestore(createDocument(JSON.stringify(backup))));
  return store.dispatch(applyRestorePlan(plan, () => {}));
}

export async function exportBackup({ store, services }) {
  await store.dispatch(shareBackup());
  return JSON.parse(getSharedText(services));
}
