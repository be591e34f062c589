import { range } from 'd3-array';

import { findViolations } from './support/violations';
import { runWorkload } from './support/workload';

// FAULT_SEEDS=7,8,9 runs other workloads.
const SEEDS = (process.env.FAULT_SEEDS ?? '1').split(',').map(Number);

const rejectWrite = ({ key }) => Promise.reject(new Error(`injected failure for row ${key}`));

const FAILURES = [
  ['every write fails', rejectWrite],
  [
    'one row fails and the others are written',
    (write, firstKey) => (write.key === firstKey ? rejectWrite(write) : write.applyWrite()),
  ],
  [
    'writes are stored but reported as failed',
    (write) => write.applyWrite().then(() => rejectWrite(write)),
  ],
];

async function listViolations(snapshots) {
  const violations = [];
  for (const [snapshotIndex, snapshot] of snapshots.entries()) {
    const names = await findViolations(snapshot);
    violations.push(...names.map((name) => `snapshot ${snapshotIndex}: ${name}`));
  }
  // redux-persist leaves an interval running for each store.
  jest.clearAllTimers();
  return violations;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(SEEDS)('workload of seed %i', (seed) => {
  test('is consistent after a kill at every row write', async () => {
    const { snapshots, writeCount } = await runWorkload(seed);

    expect(writeCount).toBeGreaterThan(100);
    expect(await listViolations(snapshots)).toEqual([]);
  });

  test.each(FAILURES)(
    'is consistent when, from every row write on, %s',
    async (_description, interceptWrite) => {
      const { writeCount } = await runWorkload(seed);

      for (const writeIndex of range(writeCount)) {
        const { snapshots, failedWrite } = await runWorkload(seed, { writeIndex, interceptWrite });
        const violations = await listViolations(snapshots);

        expect({ writeIndex, failedWrite, violations }).toEqual({
          writeIndex,
          failedWrite: null,
          violations: [],
        });
      }
    },
  );
});
