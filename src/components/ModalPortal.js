import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useTouchBlocker } from './TouchBlocker';

const SetModalCountContext = createContext(null);

// Draws the sheets and dialogs of children above them, and meanwhile hides children from screen
// readers. Android has no modal flag that would do so.
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

export function ModalPortal({ isOpen = true, children }) {
  const setModalCount = useContext(SetModalCountContext);
  const blockTouches = useTouchBlocker();

  useEffect(() => {
    if (!isOpen) return undefined;
    blockTouches();
    setModalCount((count) => count + 1);
    return () => {
      blockTouches();
      setModalCount((count) => count - 1);
    };
  }, [blockTouches, isOpen, setModalCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
