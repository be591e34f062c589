import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_PADDING } from '../theme/metrics';

// Keeps a focused field and its error text above the footer, which moves up with the keyboard.
const FOCUSED_FIELD_OFFSET = 128;

export function Screen({ children }) {
  const { colors } = useTheme();

  return <View style={[styles.screen, { backgroundColor: colors.background }]}>{children}</View>;
}

// The contentContainerStyle of a screen's list.
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  return { padding: SCREEN_PADDING, paddingBottom: SCREEN_PADDING + insets.bottom };
}

export function ScreenContent({ style, children }) {
  const contentStyle = useContentStyle();

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[contentStyle, styles.content, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.surfaceVariant,
    paddingBottom: 12 + insets.bottom,
  };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, footerStyle, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: CARD_GAP },
  footer: { paddingTop: 12, paddingHorizontal: SCREEN_PADDING, borderTopWidth: 1 },
});
