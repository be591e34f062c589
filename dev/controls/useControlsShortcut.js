import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const SHORTCUT_TOUCH_COUNT = 3;
const SHORTCUT_KEY = 'F2';

// At phone size the controls have no button, which would cover the app. A three-finger tap opens
// them, and so does F2 in the browser.
export function useControlsShortcut() {
  const [areControlsOpen, setAreControlsOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const handleKeyDown = ({ key }) =>
      key === SHORTCUT_KEY && setAreControlsOpen((isOpen) => !isOpen);
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);

  function handleTouchStart({ nativeEvent }) {
    if (nativeEvent.touches.length === SHORTCUT_TOUCH_COUNT) setAreControlsOpen(true);
  }

  return { areControlsOpen, closeControls: () => setAreControlsOpen(false), handleTouchStart };
}
