import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { refreshEntitlement } from '../redux/premiumThunks';
import { useServices } from '../services/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

// Checks the entitlement on mount, on return to the foreground and on reconnect.
export function useEntitlementRefresh() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();
  useAppStateChange('active', () => dispatch(refreshEntitlement()));

  useEffect(() => {
    dispatch(refreshEntitlement());

    let wasConnected = true;
    return connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) dispatch(refreshEntitlement());
      wasConnected = isConnected;
    });
  }, [connectivity, dispatch]);
}
