import { computeMean, computePercentage, computeSampleDeviation, roundHalfUp } from './statistics';

const createRecords = (values) => values.map((value) => ({ value }));

test('rounds 23 of 40 to 58%', () => {
  expect(roundHalfUp(computePercentage(23, 40))).toBe(58);
});

test('rounds the mean of 4.01 and 4.02 to 4.02', () => {
  expect(roundHalfUp(computeMean(createRecords([4.01, 4.02]), 'value'), 2)).toBe(4.02);
});

test('returns a null percentage when totalCount is 0', () => {
  expect(computePercentage(0, 0)).toBeNull();
});

test('counts 0 and ignores null in a mean', () => {
  expect(computeMean(createRecords([0, null, 40]), 'value')).toBe(20);
});

test('returns a null mean when every value is null', () => {
  expect(computeMean(createRecords([null]), 'value')).toBeNull();
});

test('divides the deviation by n - 1', () => {
  expect(computeSampleDeviation(createRecords([3.8, 4, 4.2]), 'value')).toBeCloseTo(0.2, 10);
});

test('returns a null deviation below two values', () => {
  expect(computeSampleDeviation(createRecords([4, null]), 'value')).toBeNull();
});
