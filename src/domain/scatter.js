import { extent } from 'd3-array';

import { groupItems } from './grouping';

const BINS_PER_AXIS = 40;

function createBinner([minValue, maxValue]) {
  const binSize = (maxValue - minValue) / (BINS_PER_AXIS - 1) || 1;
  return (value) => Math.round((value - minValue) / binSize);
}

// Returns { distance, hangtime, reps } per dot, for the reps that have both values. Reps that would
// be drawn on top of each other share a dot, which bounds the number of dots.
export function computeScatterDots(allReps) {
  const reps = allReps.filter((rep) => rep.distance !== null && rep.hangtime !== null);
  const getDistanceBin = createBinner(extent(reps, (rep) => rep.distance));
  const getHangtimeBin = createBinner(extent(reps, (rep) => rep.hangtime));
  const repsByBin = groupItems(
    reps,
    (rep) => getDistanceBin(rep.distance) * BINS_PER_AXIS + getHangtimeBin(rep.hangtime),
  );

  return [...repsByBin.values()].map((binReps) => ({
    distance: binReps[0].distance,
    hangtime: binReps[0].hangtime,
    reps: binReps,
  }));
}
