import { useRef, useState } from 'react';

import { roundTime } from '../../domain/timing';
import { useServices } from '../../services/ServicesContext';
import { useAppStateChange } from '../useAppStateChange';

// touchMs is the OS time of a touch-down, which a busy JavaScript thread does not affect. A screen
// reader's press has none; then both ends use performanceMs, because the two clocks differ.
function computeElapsedMs(start, stop) {
  const hasTouchTimes = start.touchMs !== undefined && stop.touchMs !== undefined;
  return hasTouchTimes ? stop.touchMs - start.touchMs : stop.performanceMs - start.performanceMs;
}

export function useStopwatch({ canStart, onStop }) {
  const { haptics } = useServices();
  // Two queued touches can arrive before a render, so handlers read the ref and not the state.
  const startRef = useRef(null);
  const isTouchPressRef = useRef(false);
  const [startedAtMs, setStartedAtMs] = useState(null);

  function setStart(start) {
    startRef.current = start;
    setStartedAtMs(start?.performanceMs ?? null);
  }

  useAppStateChange('background', () => setStart(null));

  function toggleRun(touchMs) {
    const start = startRef.current;
    if (!start && !canStart) return;

    const eventTime = { touchMs, performanceMs: performance.now() };
    haptics.playImpact();
    setStart(start ? null : eventTime);
    if (start) onStop(roundTime(computeElapsedMs(start, eventTime) / 1000));
  }

  const pressHandlers = {
    onPressIn(event) {
      isTouchPressRef.current = true;
      toggleRun(event.nativeEvent.timestamp);
    },
    onPress() {
      if (!isTouchPressRef.current) toggleRun();
      isTouchPressRef.current = false;
    },
  };

  return { isRunning: startedAtMs !== null, startedAtMs, pressHandlers };
}
