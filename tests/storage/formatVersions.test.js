import { screen } from '@testing-library/react-native';

import { selectAthletes } from '../../src/redux/athleteSelectors';
import { selectDraftClip, selectDraftRep } from '../../src/redux/draftSlice';
import { selectEntitlement } from '../../src/redux/entitlementSlice';
import { deserializeRow, serializeRow } from '../../src/redux/persistence/rowFormat';
import { selectSessionLog, selectSessionLogs } from '../../src/redux/sessionSelectors';
import { selectSettings } from '../../src/redux/settingsSlice';
import { selectUnreadableRowCount } from '../../src/redux/storageStatusSlice';
import version1Rows from '../fixtures/storage-v1.json';
import { renderApp } from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';
import { createTestStore } from '../support/store';
import { getReps } from './support/state';

describe('the fixture of format version 1', () => {
  const createStorage = () =>
    createMemoryStorage(
      Object.entries(version1Rows).map(([key, row]) => [key, JSON.stringify(row).padEnd(1025)]),
    );

  const openFixture = () =>
    createTestStore({
      storage: createStorage(),
      services: { clipFiles: { deleteFile: jest.fn() } },
    });

  const getRowValues = (collectionName) =>
    Object.entries(version1Rows)
      .filter(([key]) => key.startsWith(`hashmark/${collectionName}/`))
      .map(([, row]) => row.value);

  test('has no unreadable row', async () => {
    const { store } = await openFixture();

    expect(selectUnreadableRowCount(store.getState())).toBe(0);
  });

  test('loads a rep of every kind', async () => {
    const { store } = await openFixture();

    expect(getReps(store)).toMatchObject([
      { kind: 'fg', yardLine: 13, made: true },
      { kind: 'fg', yardLine: 35, missDir: 'WL', opTime: 1.31, note: 'Plant foot slipped.' },
      { kind: 'kickoff', distance: 62, hangtime: 3.95, placementCol: 0, placementBand: 0 },
      { kind: 'punt', distance: 41, hangtime: 4.2, direction: 'R' },
      { kind: 'snap', snapTime: 0.78, accuracyCell: 0, laces: 'quarter' },
    ]);
  });

  test.each(getRowValues('sessions').filter((row) => !row.isDeleted))(
    'loads every field of the session at $session.location and of its records',
    async ({ session, checkIns }) => {
      const { store } = await openFixture();
      const page = getRowValues('repPages').find(({ sessionId }) => sessionId === session.id);

      const log = selectSessionLog(store.getState(), session.id);

      expect(log).toMatchObject({ session, checkIns, reps: page.reps, clips: page.clips });
    },
  );

  test.each([
    ['athletes', selectAthletes, getRowValues('athletes').map((row) => row.athlete)],
    ['draft rep', selectDraftRep, getRowValues('draft')[0].rep],
    ['draft clip', selectDraftClip, getRowValues('draft')[0].clip],
    ['settings', selectSettings, getRowValues('settings')[0]],
    ['entitlement', selectEntitlement, getRowValues('entitlement')[0]],
  ])('loads every field of the %s', async (_description, selectValue, expectedValue) => {
    const { store } = await openFixture();

    expect(selectValue(store.getState())).toMatchObject(expectedValue);
  });

  test('finishes the pending deletions', async () => {
    const { store, storage, services } = await openFixture();

    expect(selectSessionLogs(store.getState())).toHaveLength(2);
    expect([...storage.rows.values()].join()).not.toContain('Indoor');
    expect(services.clipFiles.deleteFile.mock.calls).toEqual([['clips/removed.mp4']]);
  });

  test('resumes its active session in the app', async () => {
    await renderApp({ storage: createStorage() });

    expect(screen.getByText('Ladder · Kick 2 of 10')).toBeOnTheScreen();
  });
});

describe('deserializeRow', () => {
  const migrations = [
    (collectionName, steps) => [...steps, `${collectionName} to 2`],
    (collectionName, steps) => [...steps, `${collectionName} to 3`],
  ];
  const migrateRow = (version) =>
    deserializeRow('athletes', JSON.stringify({ version, value: [] }), migrations);

  test('returns the value of a row in the current version unchanged', () => {
    expect(deserializeRow('settings', serializeRow({ units: 'm' }))).toEqual({ units: 'm' });
  });

  test.each([
    [1, ['athletes to 2', 'athletes to 3']],
    [2, ['athletes to 3']],
    [3, []],
  ])('runs the migrations after version %i in order', (version, expectedSteps) => {
    expect(migrateRow(version)).toEqual(expectedSteps);
  });

  test.each([4, 0, 1.5, '1', undefined])('throws for version %p', (version) => {
    expect(() => migrateRow(version)).toThrow('row version must be in [1, 3]');
  });
});
