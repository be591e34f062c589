const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 7 * DAY_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

// expiresAt is not compared with nowMs, because a subscription can renew while the phone is offline.
export function isPremiumActive({ premium, checkedAt }, nowMs) {
  if (!premium) return false;
  const cacheAgeMs = nowMs - Date.parse(checkedAt);
  return cacheAgeMs >= -MAX_CLOCK_SKEW_MS && cacheAgeMs <= CACHE_LIFETIME_MS;
}
