import { ServiceError } from './ServiceError';

async function rejectAsUnavailable() {
  throw new ServiceError('unavailable', 'AdService has no ad network adapter');
}

// The AdService of production. No ad network is connected, so it never grants a reward.
export const ads = { loadRewarded: rejectAsUnavailable, showRewarded: rejectAsUnavailable };
