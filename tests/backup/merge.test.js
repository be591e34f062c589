import { createBackup, exportBackup, restoreBackup } from '../support/backup';
import {
  createActiveSessionRecords,
  createCheckIn,
  createFieldGoalRep,
  createSessionRecords,
  KICKER,
  PUNTER,
} from '../support/records';
import { createTestStore } from '../support/store';

async function mergeBackups(records, ...backups) {
  const environment = await createTestStore({ records });
  for (const backup of backups) await restoreBackup(environment.store, backup);
  return exportBackup(environment);
}

test('does not overwrite a stored rep', async () => {
  const records = createSessionRecords({ reps: [createFieldGoalRep({ note: 'stored' })] });

  const { reps } = await mergeBackups(
    records,
    createBackup({ reps: [createFieldGoalRep({ note: 'backup' })] }),
  );

  expect(reps.map((rep) => rep.note)).toEqual(['stored']);
});

test('does not add a second check-in for the same athlete and phase', async () => {
  const records = createSessionRecords({ checkIns: [createCheckIn({ id: 'stored' })] });

  const { checkIns } = await mergeBackups(
    records,
    createBackup({ checkIns: [createCheckIn({ id: 'backup' })] }),
  );

  expect(checkIns.map((checkIn) => checkIn.id)).toEqual(['stored']);
});

test('adds nothing on a second restore', async () => {
  const { reps } = await mergeBackups({}, createBackup(), createBackup());

  expect(reps).toHaveLength(1);
});

test('adds a restored athlete to the stored session', async () => {
  const backup = createBackup({
    athletes: [KICKER, PUNTER],
    reps: [createFieldGoalRep({ athleteId: PUNTER.id })],
  });

  const { sessions } = await mergeBackups(createSessionRecords(), backup);

  expect(sessions[0].athleteIds).toEqual(['mateo', 'jordan']);
});

test('completes an active session at the time of its last rep', async () => {
  const backup = createBackup({
    session: { status: 'active', endedAt: null },
    reps: [createFieldGoalRep({ createdAt: '2027-01-09T17:20:00.000Z' })],
  });

  const { sessions } = await mergeBackups({}, backup);

  expect(sessions[0]).toMatchObject({ status: 'completed', endedAt: '2027-01-09T17:20:00.000Z' });
});

test('leaves the stored active session active', async () => {
  const { sessions } = await mergeBackups(createActiveSessionRecords(), createBackup());

  expect(sessions[0].status).toBe('active');
});

test('gives distinct colours to athletes without colorIndex', async () => {
  const backup = createBackup({
    athletes: [KICKER, PUNTER].map((athlete) => ({ ...athlete, colorIndex: undefined })),
  });

  const { athletes } = await mergeBackups({}, backup);

  expect(athletes.map((athlete) => athlete.colorIndex)).toEqual([0, 1]);
});
