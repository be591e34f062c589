export function createFakeConnectivity(devSettings) {
  const isOnline = () => devSettings.getValues().network === 'online';

  return {
    isConnected: async () => isOnline(),
    subscribe(listener) {
      listener(isOnline());
      return devSettings.subscribe(() => listener(isOnline()));
    },
  };
}
