import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { refreshEntitlement } from '../redux/premiumThunks';
import { useServices } from '../services/ServicesContext';

// Checks the entitlement on mount, on return to the foreground and on reconnect.
export function useEntitlementRefresh() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();

  useEffect(() => {
    dispatch(refreshEntitlement());

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(refreshEntitlement());
    });

    let wasConnected = true;
    const unsubscribeFromConnectivity = connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) dispatch(refreshEntitlement());
      wasConnected = isConnected;
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  }, [connectivity, dispatch]);
}
