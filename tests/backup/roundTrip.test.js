import { sort } from 'd3-array';
import * as fc from 'fast-check';

import backupV1 from '../fixtures/backup-v1.json';
import { PROPERTY_OPTIONS, recordsArbitrary } from '../support/arbitraries';
import { exportBackup, restoreBackup } from '../support/backup';
import { createFieldGoalRep, createSessionRecords, PREMIUM_ENTITLEMENT } from '../support/records';
import { createTestStore } from '../support/store';

function sortRecords({ athletes, sessions, checkIns, reps }) {
  return [athletes, sessions, checkIns, reps].map((records) =>
    sort(records, (record) => record.id),
  );
}

async function restoreOnNewPhone(backup) {
  const { store, services, relaunchStore } = await createTestStore();
  await restoreBackup(store, backup);
  return exportBackup({ store: await relaunchStore(), services });
}

test('backup then restore reproduces every record', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const backup = await exportBackup(await createTestStore({ records }));

    expect(sortRecords(await restoreOnNewPhone(backup))).toEqual(sortRecords(records));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('opens the backup fixture of version 1 whole', async () => {
  expect(sortRecords(await restoreOnNewPhone(backupV1))).toMatchObject(sortRecords(backupV1));
});

test('exports no videoId and no entitlement', async () => {
  const records = createSessionRecords({
    reps: [createFieldGoalRep({ videoId: 'clip' })],
    entitlement: PREMIUM_ENTITLEMENT,
  });

  const backup = await exportBackup(await createTestStore({ records }));

  expect(JSON.stringify(backup)).not.toMatch(/clip|premium/);
});
