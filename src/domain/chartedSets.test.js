import { createFieldGoalRep, repeatRep } from '../../tests/support/records';
import { computeSetScore, computeWeakSpotPositions, FIXED_SET_POSITIONS } from './chartedSets';
import { getKickDistance } from './kinds/fieldGoal';

const formatPositions = (positions) =>
  positions.map(({ yardLine, hash }) => `${getKickDistance(yardLine)}${hash}`).join(' ');

function createKicks({ madeCount, attemptCount = 5, ...position }) {
  return [
    ...repeatRep(madeCount, createFieldGoalRep(position)),
    ...repeatRep(attemptCount - madeCount, createFieldGoalRep({ ...position, made: false })),
  ];
}

test.each([
  ['ladder', '30M 35L 35R 40L 40R 45L 45R 50L 50R 55M'],
  ['hashToHash', '27L 27R 30L 30R 33L 33R 36L 36R 39L 39R'],
])('defines the kicks of %s', (setId, expectedKicks) => {
  expect(formatPositions(FIXED_SET_POSITIONS[setId])).toBe(expectedKicks);
});

test('cycles through the three weakest cells', () => {
  const reps = [
    { yardLine: 15, hash: 'L', madeCount: 5 },
    { yardLine: 15, hash: 'R', madeCount: 2 },
    { yardLine: 25, hash: 'M', madeCount: 3 },
    { yardLine: 35, hash: 'L', madeCount: 1 },
  ].flatMap(createKicks);

  expect(formatPositions(computeWeakSpotPositions(reps))).toBe(
    '52L 32R 42M 52L 32R 42M 52L 32R 42M 52L',
  );
});

test('has no weak spots when the third cell has four attempts', () => {
  const reps = [
    { hash: 'L', madeCount: 1 },
    { hash: 'M', madeCount: 1 },
    { hash: 'R', madeCount: 1, attemptCount: 4 },
  ].flatMap(createKicks);

  expect(computeWeakSpotPositions(reps)).toBeNull();
});

test('scores only the first ten kicks', () => {
  expect(computeSetScore(createKicks({ madeCount: 12, attemptCount: 12 })).madeCount).toBe(10);
});
