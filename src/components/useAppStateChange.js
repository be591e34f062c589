import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

// Calls onChange each time the app enters expectedAppState, which is 'active' or 'background'.
export function useAppStateChange(expectedAppState, onChange) {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === expectedAppState) handleChange();
    });
    return () => subscription.remove();
  }, [expectedAppState]);
}
