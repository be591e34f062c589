import { greatest } from 'd3-array';

import { groupItems } from './grouping';
import {
  computeMakeRate,
  DISTANCE_BANDS,
  getDistanceBandId,
  HASHES,
  MISS_DIRECTIONS,
} from './kinds/fieldGoal';
import { computePercentage, computeSplit, getRecordedValues } from './statistics';

const MIN_PATTERN_MISS_COUNT = 8;
const MIN_PATTERN_PERCENTAGE = 75;

// A cache, because a history has far more kicks than there are yard lines.
const bandIdsByYardLine = {};
const getBandId = ({ yardLine }) => (bandIdsByYardLine[yardLine] ??= getDistanceBandId(yardLine));

export function computeRatesByBand(reps) {
  const repsByBand = groupItems(reps, getBandId);
  return DISTANCE_BANDS.map(({ id }) => ({
    bandId: id,
    ...computeMakeRate(repsByBand.get(id) ?? []),
  }));
}

// Returns one cell per band and hash. Kicks without a hash are in no cell.
export function computeRatesByBandAndHash(reps) {
  const repsByBand = groupItems(reps, getBandId);
  return DISTANCE_BANDS.flatMap(({ id }) => {
    const repsByHash = groupItems(repsByBand.get(id) ?? [], (rep) => rep.hash);
    return HASHES.map((hash) => {
      const cellReps = repsByHash.get(hash) ?? [];
      return { bandId: id, hash, reps: cellReps, ...computeMakeRate(cellReps) };
    });
  });
}

function findDominantDirection(misses, hash) {
  const missDirs = getRecordedValues(misses, 'missDir');
  if (missDirs.length < MIN_PATTERN_MISS_COUNT) return null;
  const split = computeSplit(missDirs, MISS_DIRECTIONS);
  const { value: missDir, count } = greatest(split, (share) => share.count);
  return computePercentage(count, misses.length) >= MIN_PATTERN_PERCENTAGE
    ? { hash, missDir, count, missCount: misses.length }
    : null;
}

// pattern is the strong pattern that covers the most misses, or null. Its hash is null when it
// holds over the whole field. A miss without a direction counts against a pattern.
export function computeMissTendency(reps) {
  const misses = reps.filter((rep) => !rep.made);
  const missDirs = getRecordedValues(misses, 'missDir');
  const patterns = [
    ...HASHES.map((hash) =>
      findDominantDirection(
        misses.filter((rep) => rep.hash === hash),
        hash,
      ),
    ),
    findDominantDirection(misses, null),
  ].filter((pattern) => pattern !== null);

  return {
    missSplit: computeSplit(missDirs, MISS_DIRECTIONS),
    pattern: greatest(patterns, (pattern) => pattern.count) ?? null,
    remainingMissCount: Math.max(0, MIN_PATTERN_MISS_COUNT - missDirs.length),
  };
}
