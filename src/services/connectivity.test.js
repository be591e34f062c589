import { configure, fetch as fetchNetworkState } from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('turns off NetInfo’s reachability requests at import', () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', async (isConnected, expectedResult) => {
  fetchNetworkState.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await connectivity.isConnected()).toBe(expectedResult);
});
