// Generates the outcomes of a good high-school athlete.
import { getPuntDirection, MAX_DISTANCE_YARDS } from '../../src/domain/kinds/distanceKick';
import { getDistanceBandId, HASHES } from '../../src/domain/kinds/fieldGoal';
import { ON_TARGET_CELL, TARGET_CELL_COUNT } from '../../src/domain/kinds/snap';

const YARD_LINES = [3, 10, 13, 15, 18, 20, 23, 25, 28, 30, 33, 35];
const MAKE_PROBABILITIES = { under30: 0.96, from30: 0.86, from40: 0.7, from50: 0.45 };
const MISS_DIRECTIONS_BY_HASH = {
  L: ['WR', 'WR', 'WR', 'WR', 'WR', 'WR', 'WR', 'WL'],
  M: ['WL', 'WR', 'SHORT', 'BLOCK'],
  R: ['WL', 'WL', 'WR', 'SHORT'],
};

const getTime = (random, mean, deviation) => random.getNormal({ mean, deviation, decimalCount: 2 });

function createFieldGoal(random, position) {
  const { yardLine, hash } = position ?? {
    yardLine: random.pickItem(YARD_LINES),
    hash: random.pickItem(HASHES),
  };
  const made = random.getBoolean(MAKE_PROBABILITIES[getDistanceBandId(yardLine)]);
  return {
    kind: 'fg',
    yardLine,
    hash: yardLine === 3 ? 'M' : hash,
    made,
    missDir: made ? null : random.pickItem(MISS_DIRECTIONS_BY_HASH[hash]),
    opTime: random.getBoolean(0.4) ? getTime(random, 1.31, 0.04) : null,
  };
}

function createKickoff(random) {
  const distance = random.getNormal({ mean: 58, deviation: 5, max: MAX_DISTANCE_YARDS });
  return {
    kind: 'kickoff',
    distance,
    hangtime: getTime(random, 2.1 + distance * 0.029, 0.16),
    placementCol: random.getNormal({ mean: 1.4, deviation: 1.1, max: 4 }),
    // The tee is 60 yards from the goal line.
    placementBand: [60, 50, 40, 0].findIndex((minDistance) => distance >= minDistance),
  };
}

function createPunt(random) {
  const distance = random.getNormal({ mean: 41.5, deviation: 4.5, max: MAX_DISTANCE_YARDS });
  const placementCol = random.getNormal({ mean: 1.7, deviation: 1.2, max: 4 });
  return {
    kind: 'punt',
    distance,
    hangtime: getTime(random, 3 + distance * 0.028, 0.2),
    direction: getPuntDirection(placementCol),
    placementCol,
    placementBand: random.getNormal({ mean: 2.1, deviation: 0.9, max: 3 }),
  };
}

function createSnap(random, snapKind, meanTimeSec) {
  return {
    kind: 'snap',
    snapKind,
    snapTime: getTime(random, meanTimeSec, 0.025),
    accuracyCell: random.getBoolean(0.66) ? ON_TARGET_CELL : random.getInteger(TARGET_CELL_COUNT),
    laces: random.getBoolean(0.78) ? 'good' : random.pickItem(['quarter', 'quarter', 'bad']),
  };
}

// position fixes the yardLine and hash of a field goal.
export function createSampleOutcome(random, category, position) {
  return {
    fg: () => createFieldGoal(random, position),
    kickoff: () => createKickoff(random),
    punt: () => createPunt(random),
    puntSnap: () => createSnap(random, 'punt', 0.79),
    fgSnap: () => createSnap(random, 'fg', 0.42),
  }[category]();
}
