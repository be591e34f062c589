import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '../IconButton';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 120;

// Calls onStep once for a tap, and repeatedly while held.
export function FrameStepButton({ icon, label, onStep }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating() {
    onStep();
    setIsHeld(true);
  }

  return (
    <IconButton
      icon={icon}
      label={label}
      background="primaryContainer"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
