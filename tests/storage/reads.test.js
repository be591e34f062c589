import { addAthlete } from '../../src/redux/athleteThunks';
import { selectLoadStatus } from '../../src/redux/storageStatusSlice';
import { createActiveSessionRecords } from '../support/records';
import { createTestStore } from '../support/store';
import { getReps } from './support/state';

const records = createActiveSessionRecords({ repCount: 3 });

const rejectOnce = (methodName) => (storage) => {
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
};

const addOversizedRow = (storage) =>
  storage.multiSet([['hashmark/repPages/oversized', 'x'.repeat(3_000_000)]]);

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['getAllKeys fails', rejectOnce('getAllKeys')],
  ['multiGet fails', rejectOnce('multiGet')],
  ['a row is too large for Android to read', addOversizedRow],
])('leaves storage byte for byte as it was when %s', async (_description, breakStorage) => {
  const { storage, relaunchStore } = await createTestStore({ records });
  await breakStorage(storage);
  const expectedRows = new Map(storage.rows);

  const store = await relaunchStore();
  await store.dispatch(addAthlete({ name: 'Alex', positions: ['K'] }));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectLoadStatus(store.getState())).toBe('failed');
  expect(storage.rows).toEqual(expectedRows);
});

test('loads every rep when the read takes a minute', async () => {
  const { storage, relaunchStore } = await createTestStore({ records });
  const keys = await storage.getAllKeys();
  const slowKeys = new Promise((resolve) => setTimeout(() => resolve(keys), 60_000));
  jest.spyOn(storage, 'getAllKeys').mockReturnValue(slowKeys);

  const launchResult = relaunchStore();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getReps(await launchResult)).toHaveLength(3);
});
