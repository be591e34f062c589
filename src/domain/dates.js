// A date is a local calendar day, "2027-01-09". A timestamp is a UTC instant in the format of
// Date.prototype.toISOString, so timestamps compare correctly as strings.
import { DateTime } from 'luxon';

export function createTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

export function getLocalDate(timestamp) {
  return DateTime.fromMillis(Date.parse(timestamp)).toISODate();
}

export function addDays(date, dayCount) {
  return DateTime.fromISO(date).plus({ days: dayCount }).toISODate();
}

// A date range is { startDate, endDate } with both ends included.
export function getTrailingDateRange(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

// A null dateRange means all time.
export function filterLogsByDateRange(sessionLogs, dateRange) {
  if (dateRange === null) return sessionLogs;
  const startTimestamp = createTimestamp(DateTime.fromISO(dateRange.startDate).toMillis());
  const endTimestamp = createTimestamp(DateTime.fromISO(dateRange.endDate).endOf('day').toMillis());
  return sessionLogs.filter(
    ({ session }) => session.startedAt >= startTimestamp && session.startedAt <= endTimestamp,
  );
}

export function isSameLocalMonth(firstTimestamp, secondTimestamp) {
  return DateTime.fromISO(firstTimestamp).hasSame(DateTime.fromISO(secondTimestamp), 'month');
}
