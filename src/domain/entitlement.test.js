import { isPremiumActive } from './entitlement';

test.each([
  ['exactly 7 days after the check', '2027-01-16T18:00:00.000Z', true],
  ['1 ms later', '2027-01-16T18:00:00.001Z', false],
  ['exactly a day before the check', '2027-01-08T18:00:00.000Z', true],
  ['1 ms earlier', '2027-01-08T17:59:59.999Z', false],
])('evaluates a cached entitlement %s', (_description, now, expectedResult) => {
  const entitlement = { premium: true, checkedAt: '2027-01-09T18:00:00.000Z' };

  expect(isPremiumActive(entitlement, Date.parse(now))).toBe(expectedResult);
});
