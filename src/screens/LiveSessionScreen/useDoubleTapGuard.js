import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

// For a button that acts on another rep as soon as its first press has taken effect.
export function useDoubleTapGuard() {
  const lastPressMsRef = useRef(-Infinity);

  return {
    isSecondPress: () => performance.now() - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS,
    recordPress() {
      lastPressMsRef.current = performance.now();
    },
  };
}
