import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CARD_RADIUS } from '../theme/metrics';
import { useAnnouncement } from './useAnnouncement';

const SNACKBAR_DURATION_MS = 4000;

// Clears the tab bar and a screen's footer button.
const SNACKBAR_BOTTOM_OFFSET = 76;

const SnackbarContext = createContext(null);

// Returns showSnackbar(message).
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const [message, setMessage] = useState(null);
  const hideSnackbar = useCallback(() => setMessage(null), []);
  useAnnouncement(message);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && (
        <Snackbar
          key={message}
          visible
          duration={SNACKBAR_DURATION_MS}
          onDismiss={hideSnackbar}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: SNACKBAR_BOTTOM_OFFSET },
  snackbar: { borderRadius: CARD_RADIUS },
});
