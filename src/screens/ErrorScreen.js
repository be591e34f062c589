import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { EmptyState, Screen, ScreenContent } from '../components';

// Replaces the whole app, so it cannot use navigation.
export function ErrorScreen(emptyStateProps) {
  const { dark } = useTheme();

  return (
    <Screen>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ScreenContent style={styles.content}>
        <EmptyState {...emptyStateProps} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
