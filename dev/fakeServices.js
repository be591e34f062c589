import { createFakeAds } from './fakeAds';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFaultyStorage } from './faultyStorage';

// The services that the dev settings control on a phone, in the browser and in tests.
export function createFakeServices(devSettings, storage) {
  const clock = createFakeClock(devSettings);

  return {
    clock,
    ads: createFakeAds(devSettings),
    billing: createFakeBilling(devSettings, clock),
    connectivity: createFakeConnectivity(devSettings),
    storage: createFaultyStorage(storage, devSettings),
  };
}
