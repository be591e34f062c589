import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ServiceError } from './ServiceError';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

async function rejectAsUnavailable() {
  throw new ServiceError('unavailable', 'BillingService has no store adapter');
}

// The BillingService of production. No billing library is connected, so it never grants Premium.
export const billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManage: () => openURL(SUBSCRIPTIONS_URL),
};
