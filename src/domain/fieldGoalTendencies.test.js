import { createFieldGoalRep, repeatRep } from '../../tests/support/records';
import { computeMissTendency } from './fieldGoalTendencies';

function computePattern(missGroups) {
  const reps = missGroups.flatMap(([count, hash, missDir]) =>
    repeatRep(count, createFieldGoalRep({ made: false, hash, missDir })),
  );
  return computeMissTendency(reps).pattern;
}

test('finds a pattern at 6 of 8 misses', () => {
  expect(
    computePattern([
      [6, 'L', 'WR'],
      [2, 'L', 'WL'],
    ]),
  ).toEqual({ hash: 'L', missDir: 'WR', count: 6, missCount: 8 });
});

test('finds no pattern at 5 of 8 misses', () => {
  expect(
    computePattern([
      [5, 'L', 'WR'],
      [3, 'L', 'WL'],
    ]),
  ).toBeNull();
});

test('finds no pattern in 7 misses', () => {
  expect(computePattern([[7, 'L', 'WR']])).toBeNull();
});

test('reports a pattern that holds on every hash for the whole field', () => {
  expect(
    computePattern([
      [8, 'L', 'SHORT'],
      [8, 'R', 'SHORT'],
    ]),
  ).toMatchObject({ hash: null, count: 16 });
});

test('counts misses without a direction in the total of the sentence', () => {
  expect(
    computePattern([
      [9, 'L', 'WR'],
      [3, 'L', null],
    ]),
  ).toMatchObject({ count: 9, missCount: 12 });
});
