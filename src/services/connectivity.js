import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';

// By default NetInfo on iOS polls a Google host every 60 s.
configure({ reachabilityShouldRun: () => false });

// isConnected is null while the state is unknown, which must not block a store or ad request.
const isConnectedState = (networkState) => networkState.isConnected !== false;

export const connectivity = {
  isConnected: async () => isConnectedState(await fetchNetworkState()),

  // Calls listener(isConnected) at once and on every change. Returns the unsubscribe function.
  subscribe: (listener) =>
    addEventListener((networkState) => listener(isConnectedState(networkState))),
};
