import { quantileIndex, range, sort } from 'd3-array';

import { computeRatesByBandAndHash } from './fieldGoalTendencies';
import { computeMakeRate, getYardLine } from './kinds/fieldGoal';

export const CHARTED_SET_IDS = ['ladder', 'hashToHash', 'weakSpots'];
export const SET_KICK_COUNT = 10;
export const WEAK_SPOT_COUNT = 3;
export const MIN_WEAK_SPOT_ATTEMPT_COUNT = 5;

function createPositions(kickDistances, hashes) {
  return kickDistances.flatMap((kickDistance) =>
    hashes.map((hash) => ({ yardLine: getYardLine(kickDistance), hash })),
  );
}

export const FIXED_SET_POSITIONS = {
  ladder: [
    ...createPositions([30], ['M']),
    ...createPositions([35, 40, 45, 50], ['L', 'R']),
    ...createPositions([55], ['M']),
  ],
  hashToHash: createPositions([27, 30, 33, 36, 39], ['L', 'R']),
};

// Cycles through the band and hash cells with the lowest make rates, each at the athlete's median
// yard line in that cell. Returns null when too few cells have enough attempts.
export function computeWeakSpotPositions(fieldGoalReps) {
  const cells = computeRatesByBandAndHash(fieldGoalReps).filter(
    (cell) => cell.attemptCount >= MIN_WEAK_SPOT_ATTEMPT_COUNT,
  );
  if (cells.length < WEAK_SPOT_COUNT) return null;

  const positions = sort(cells, (cell) => cell.percentage)
    .slice(0, WEAK_SPOT_COUNT)
    .map(({ hash, reps }) => {
      const medianIndex = quantileIndex(reps, 0.5, (rep) => rep.yardLine);
      return { yardLine: reps[medianIndex].yardLine, hash };
    });
  return range(SET_KICK_COUNT).map((kickIndex) => positions[kickIndex % WEAK_SPOT_COUNT]);
}

// Kicks after the tenth are ordinary reps and do not count.
export function computeSetScore(athleteReps) {
  return computeMakeRate(athleteReps.slice(0, SET_KICK_COUNT));
}

// Returns the first position without a kick, or null when the set is complete. A kick from a spot
// outside the set takes the earliest free position.
export function getNextSetPosition(positions, athleteReps) {
  const freePositions = [...positions];
  let unmatchedCount = 0;
  for (const rep of athleteReps) {
    const positionIndex = freePositions.findIndex(
      ({ yardLine, hash }) => yardLine === rep.yardLine && hash === rep.hash,
    );
    if (positionIndex === -1) unmatchedCount += 1;
    else freePositions.splice(positionIndex, 1);
  }
  return freePositions[unmatchedCount] ?? null;
}
