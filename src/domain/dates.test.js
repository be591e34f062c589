import { filterLogsByDateRange, getTrailingDateRange } from './dates';

// jest.config.js sets the time zone to Los Angeles, which is UTC-8 in January.
test.each([
  ['23:59 the day before', '2027-01-08T07:59:00.000Z', 0],
  ['00:00', '2027-01-08T08:00:00.000Z', 1],
  ['19:30', '2027-01-09T03:30:00.000Z', 1],
  ['00:00 the day after', '2027-01-09T08:00:00.000Z', 0],
])('filters a session at %s by its local date', (_description, startedAt, expectedCount) => {
  const dateRange = { startDate: '2027-01-08', endDate: '2027-01-08' };

  expect(filterLogsByDateRange([{ session: { startedAt } }], dateRange)).toHaveLength(
    expectedCount,
  );
});

test('counts endDate among the days of a trailing range', () => {
  expect(getTrailingDateRange('2027-01-09', 7).startDate).toBe('2027-01-03');
});
