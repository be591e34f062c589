import { computeSnapStats } from './snap';

test('computes the on-target share over snaps that have a cell, cell 0 included', () => {
  const reps = [0, 4, null].map((accuracyCell) => ({ accuracyCell }));

  expect(computeSnapStats(reps).onTargetPercentage).toBe(50);
});
