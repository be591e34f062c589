import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { createTimestamp, getLocalDate } from '../domain/dates';
import { isPremiumActive } from '../domain/entitlement';
import { selectEntitlement } from '../redux/entitlementSlice';
import { useServices } from '../services/ServicesContext';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

function useClockValue(getValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getValue(clock.getNowMs()));
}

export function useToday() {
  return useClockValue((nowMs) => getLocalDate(createTimestamp(nowMs)));
}

export function useIsPremium() {
  const entitlement = useSelector(selectEntitlement);
  return useClockValue((nowMs) => isPremiumActive(entitlement, nowMs));
}
