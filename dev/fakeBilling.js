import { DateTime } from 'luxon';

import { createTimestamp } from '../src/domain/dates';
import { ServiceError } from '../src/services/ServiceError';
import { SLOW_RESPONSE_MS, waitMs } from './delay';

const PLANS = [
  { id: 'premium.yearly', period: 'year', price: '$39.99' },
  { id: 'premium.monthly', period: 'month', price: '$4.99' },
];

// The store account lives in devSettings, so it outlasts the app's storage as a real one does.
// A 'restorable' subscription stays unknown to getEntitlement until restore has run.
export function createFakeBilling(devSettings, clock) {
  async function connectToStore() {
    const { network, store } = devSettings.getValues();
    if (network === 'offline' || store === 'unreachable') {
      throw new ServiceError('unavailable', `network is ${network} and store is ${store}`);
    }
    if (store === 'slow') await waitMs(SLOW_RESPONSE_MS);
  }

  function readEntitlement() {
    const { subscription, expiresAt = null } = devSettings.getValues();
    const checkedAt = createTimestamp(clock.getNowMs());
    if (expiresAt !== null && expiresAt <= checkedAt) {
      devSettings.setValues({ subscription: 'none', expiresAt: null });
      return { premium: false, expiresAt, checkedAt };
    }
    return { premium: subscription === 'active', expiresAt, checkedAt };
  }

  return {
    async getPlans() {
      await connectToStore();
      return devSettings.getValues().store === 'noPlans' ? [] : PLANS;
    },

    async purchase(planId) {
      await connectToStore();
      const { purchase } = devSettings.getValues();
      if (purchase === 'refuse') throw new ServiceError('refused', `purchase of ${planId} refused`);
      if (purchase === 'cancel')
        throw new ServiceError('cancelled', `purchase of ${planId} cancelled`);
      if (purchase === 'delay') await waitMs(SLOW_RESPONSE_MS);

      const { period } = PLANS.find((plan) => plan.id === planId);
      const expiryMs = DateTime.fromMillis(clock.getNowMs())
        .plus({ [period]: 1 })
        .toMillis();
      devSettings.setValues({ subscription: 'active', expiresAt: createTimestamp(expiryMs) });
      return readEntitlement();
    },

    async restore() {
      await connectToStore();
      if (devSettings.getValues().subscription === 'restorable')
        devSettings.setValues({ subscription: 'active' });
      return readEntitlement();
    },

    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },

    async openManage() {
      throw new ServiceError('unavailable', 'the fake store has no subscription page');
    },
  };
}
