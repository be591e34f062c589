import { ServiceError } from '../src/services/ServiceError';
import { SLOW_RESPONSE_MS, waitMs } from './delay';

const LOAD_DURATION_MS = 400;

export function createFakeAds(devSettings) {
  let isAdLoaded = false;

  return {
    async loadRewarded() {
      const { network, ad } = devSettings.getValues();
      await waitMs(ad === 'slow' ? SLOW_RESPONSE_MS : LOAD_DURATION_MS);
      if (network === 'offline' || ad === 'failToLoad') {
        throw new ServiceError('unavailable', `network is ${network} and ad is ${ad}`);
      }
      isAdLoaded = true;
    },

    async showRewarded() {
      if (!isAdLoaded) throw new ServiceError('unavailable', 'showRewarded requires loadRewarded');
      isAdLoaded = false;
      return devSettings.getValues().ad === 'closeEarly' ? 'closed' : 'rewarded';
    },
  };
}
