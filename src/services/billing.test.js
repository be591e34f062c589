import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { billing } from './billing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s reports that the store is unavailable',
  async (methodName) => {
    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);

test('openManage opens the platform’s subscription page', async () => {
  const expectedUrls = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  };

  await billing.openManage();

  expect(openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
