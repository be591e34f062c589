export function createFakeConnectivity(devSettings) {
  const isOnline = () => devSettings.getValues().network === 'online';

  return {
    isConnected: async () => isOnline(),
    subscribe: (listener) => devSettings.subscribe(() => listener(isOnline())),
  };
}
