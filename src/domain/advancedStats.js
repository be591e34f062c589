// The Premium figures of kickoffs and punts.
import { sum } from 'd3-array';

import { PUNT_DIRECTIONS } from './kinds/distanceKick';
import { computeShare, computeSplit, getRecordedValues } from './statistics';
import { convertFromYards } from './units';

export const LONG_HANGTIME_SEC = 4;

const RATIO_DISTANCE = 10;

export function computeLongHangtimeShare(reps) {
  return computeShare(
    getRecordedValues(reps, 'hangtime'),
    (hangtime) => hangtime >= LONG_HANGTIME_SEC,
  );
}

export function hasHangtimeRatio(rep) {
  return rep.hangtime !== null && rep.distance > 0;
}

// Seconds of hangtime per 10 yards or per 10 metres.
export function computeHangtimeRatio(reps, units) {
  const measuredReps = reps.filter(hasHangtimeRatio);
  if (measuredReps.length === 0) return null;
  const totalDistance = convertFromYards(
    sum(measuredReps, (rep) => rep.distance),
    units,
  );
  return (RATIO_DISTANCE * sum(measuredReps, (rep) => rep.hangtime)) / totalDistance;
}

// leftMinusRight is in percentage points, and null when no punt has a direction.
export function computeDirectionSplit(reps) {
  const split = computeSplit(getRecordedValues(reps, 'direction'), PUNT_DIRECTIONS);
  const [left, , right] = split;
  return {
    split,
    leftMinusRight: left.percentage === null ? null : left.percentage - right.percentage,
  };
}
