import { useEffect, useState } from 'react';

import { ValueText } from '../Figure';
import { useFormatter } from '../LocalizationProvider';

const REFRESH_INTERVAL_MS = 33;

export function StopwatchDigits({ timeSec, color, variant }) {
  const { formatParts } = useFormatter();

  return (
    <ValueText
      {...formatParts(timeSec, 'time')}
      variant={variant}
      color={color}
      unitColor={color}
    />
  );
}

// Holds the elapsed time, so that a running clock re-renders only its own digits.
export function RunningDigits({ startedAtMs, ...digitsProps }) {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(
      () => setElapsedMs(performance.now() - startedAtMs),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [startedAtMs]);

  return <StopwatchDigits timeSec={elapsedMs / 1000} {...digitsProps} />;
}
