import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const BLOCK_DURATION_MS = 300;

const BlockTouchesContext = createContext(null);

// Returns blockTouches. Call it when a press replaces what is under the finger, so that the second
// press of a double tap does not reach another control.
export function useTouchBlocker() {
  return useContext(BlockTouchesContext);
}

// On Android, gestures pass through a transparent view that has no gesture of its own.
function BlockingView() {
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function TouchBlocker({ children }) {
  const [requestCount, setRequestCount] = useState(0);
  const blockTouches = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return undefined;
    const timeoutId = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [requestCount]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {requestCount > 0 && <BlockingView />}
    </BlockTouchesContext>
  );
}
