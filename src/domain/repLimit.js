export const FREE_REP_LIMIT = 20;
export const REPS_PER_EXTENSION = 10;
export const MAX_EXTENSION_COUNT = 3;

// Returns null when there is no limit.
export function getRepLimit({ isPremium, extensionsUsed }) {
  return isPremium ? null : FREE_REP_LIMIT + REPS_PER_EXTENSION * extensionsUsed;
}

export function isRepLimitReached(repCount, repLimit) {
  return repLimit !== null && repCount >= repLimit;
}

// The extensions needed before the next rep fits. After a lapse of Premium it can be more than one.
export function countRequiredExtensions(repCount, repLimit) {
  return Math.floor((repCount - repLimit) / REPS_PER_EXTENSION) + 1;
}
