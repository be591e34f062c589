import {
  computeDistanceKickStats,
  getPlacement,
  getPuntDirection,
  parseDistanceInput,
} from './distanceKick';

test('maps the five columns to directions', () => {
  expect([0, 1, 2, 3, 4].map(getPuntDirection)).toEqual(['L', 'L', 'M', 'R', 'R']);
});

test('indexes cells row-major from the end zone', () => {
  expect(getPlacement(14)).toEqual({ placementCol: 4, placementBand: 2 });
});

test('stores a distance typed in metres in yards', () => {
  expect(parseDistanceInput('45,72', 'm')).toEqual({ value: 50 });
});

test.each([
  ['-1', 'yd'],
  ['80.1', 'yd'],
  ['74', 'm'],
])('rejects %s %s', (text, units) => {
  expect(parseDistanceInput(text, units)).toEqual({ error: 'distanceRange' });
});

test('does not count the end zone as inside the 20', () => {
  const reps = [0, 1, 2, 3, null].map((placementBand) => ({ placementBand }));

  expect(computeDistanceKickStats(reps).inside20Count).toBe(2);
});
