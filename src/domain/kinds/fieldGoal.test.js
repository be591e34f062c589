import {
  computeFieldGoalStats,
  getDistanceBandId,
  isValidYardLine,
  parseKickDistanceInput,
  parseYardLineInput,
} from './fieldGoal';

test.each([
  [3, 'under30'],
  [12, 'under30'],
  [13, 'from30'],
  [22, 'from30'],
  [23, 'from40'],
  [32, 'from40'],
  [33, 'from50'],
])('puts yard line %i in band %s', (yardLine, expectedBandId) => {
  expect(getDistanceBandId(yardLine)).toBe(expectedBandId);
});

test.each([3, 10, 60])('accepts yard line %p', (yardLine) => {
  expect(isValidYardLine(yardLine)).toBe(true);
});

test.each(['', '2', '4', '9', '20.5', '61'])('rejects the typed yard line "%s"', (text) => {
  expect(parseYardLineInput(text)).toEqual({ error: 'yardLineRange' });
});

test.each([
  ['40', 'yd', 23],
  ['20', 'yd', 3],
  ['40', 'm', 27],
])('reads a kick of %s %s as yard line %i', (text, units, expectedYardLine) => {
  expect(parseKickDistanceInput(text, units)).toEqual({ value: expectedYardLine });
});

test('takes the longest make from made kicks only', () => {
  const reps = [
    { yardLine: 25, made: true },
    { yardLine: 35, made: false },
  ];

  expect(computeFieldGoalStats(reps).longestMake).toBe(42);
});
