import { deviation, mean } from 'd3-array';

// Enough digits for any displayed figure, and few enough to discard floating-point error.
const SIGNIFICANT_DIGIT_COUNT = 12;

export function roundHalfUp(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / scale;
}

// The functions below return unrounded values, or null when there is no data.

export function computePercentage(count, totalCount) {
  return totalCount === 0 ? null : (100 * count) / totalCount;
}

export function computeMean(records, field) {
  return mean(records, (record) => record[field]) ?? null;
}

export function computeSampleDeviation(records, field) {
  return deviation(records, (record) => record[field]) ?? null;
}

export function computeShare(values, predicate) {
  return computePercentage(values.filter(predicate).length, values.length);
}

export function getRecordedValues(records, field) {
  return records.map((record) => record[field]).filter((value) => value !== null);
}

// Returns { value, count, percentage } for each of possibleValues.
export function computeSplit(values, possibleValues) {
  return possibleValues.map((value) => {
    const count = values.filter((other) => other === value).length;
    return { value, count, percentage: computePercentage(count, values.length) };
  });
}
