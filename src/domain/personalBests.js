import { getRepCategory } from './categories';
import { getKickDistance } from './kinds/fieldGoal';
import { ON_TARGET_CELL } from './kinds/snap';

const getMadeDistance = (rep) => (rep.made ? getKickDistance(rep.yardLine) : null);
const getStreakLength = (rep, streakLength) => (rep.made ? streakLength : null);
const getDistance = (rep) => rep.distance;
const getHangtime = (rep) => rep.hangtime;
const getOnTargetTime = (rep) => (rep.accuracyCell === ON_TARGET_CELL ? rep.snapTime : null);

const BEST_TYPES = [
  { id: 'longestMake', category: 'fg', measure: 'distance', getValue: getMadeDistance },
  { id: 'longestStreak', category: 'fg', measure: 'count', getValue: getStreakLength },
  { id: 'kickoffDistance', category: 'kickoff', measure: 'distance', getValue: getDistance },
  { id: 'kickoffHangtime', category: 'kickoff', measure: 'time', getValue: getHangtime },
  { id: 'puntDistance', category: 'punt', measure: 'distance', getValue: getDistance },
  { id: 'puntHangtime', category: 'punt', measure: 'time', getValue: getHangtime },
  {
    id: 'puntSnap',
    category: 'puntSnap',
    measure: 'time',
    getValue: getOnTargetTime,
    isLowerBetter: true,
  },
  {
    id: 'fgSnap',
    category: 'fgSnap',
    measure: 'time',
    getValue: getOnTargetTime,
    isLowerBetter: true,
  },
];

// bestsById holds { id, measure, value, rep }. A streak of makes continues across sessions.
export const EMPTY_BESTS_STATE = { bestsById: {}, streakLength: 0 };

function isImprovement(value, currentBest, isLowerBetter) {
  if (value === null) return false;
  if (!currentBest) return true;
  return isLowerBetter ? value < currentBest.value : value > currentBest.value;
}

// Returns the state after one athlete's reps, which must be in chronological order. On a tie the
// earlier rep keeps the best.
export function accumulateBests(previousState, reps) {
  const bestsById = { ...previousState.bestsById };
  let { streakLength } = previousState;

  for (const rep of reps) {
    const repCategory = getRepCategory(rep);
    if (repCategory === 'fg') streakLength = rep.made ? streakLength + 1 : 0;
    for (const { id, category, measure, getValue, isLowerBetter } of BEST_TYPES) {
      if (category !== repCategory) continue;
      const value = getValue(rep, streakLength);
      if (isImprovement(value, bestsById[id], isLowerBetter))
        bestsById[id] = { id, measure, value, rep };
    }
  }
  return { bestsById, streakLength };
}

export function listBests({ bestsById }) {
  return BEST_TYPES.flatMap(({ id }) => bestsById[id] ?? []);
}

// A best is new only when it beats an earlier one, so a first session sets none.
export function listNewBests(previousState, state) {
  return listBests(previousState)
    .filter((previousBest) => state.bestsById[previousBest.id] !== previousBest)
    .map((previousBest) => ({
      ...state.bestsById[previousBest.id],
      previousValue: previousBest.value,
    }));
}
