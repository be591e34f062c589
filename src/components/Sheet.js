import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_PADDING, SHEET_RADIUS } from '../theme/metrics';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

const TRANSITION_MS = 250;
const DISMISS_DRAG_DISTANCE = 48;

function SheetHeader({ title, onDismiss }) {
  const { colors } = useTheme();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => translationY > DISMISS_DRAG_DISTANCE && onDismiss());

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        {Boolean(title) && (
          <Text role="heading" variant="title" isCompact>
            {title}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

function SheetOverlay({ isVisible, title, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useBackButton(isVisible, onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // withTiming skips the animation when the system's reduced motion setting is on.
  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: TRANSITION_MS }));
  }, [isVisible, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${100 * (1 - progress.get())}%` }],
  }));

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, styles.overlay, !isVisible && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={[styles.fill, { minHeight: insets.top + 24 }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <SheetHeader title={title} onDismiss={onDismiss} />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

// A bottom sheet. Its children are mounted from the opening until the closing transition ends.
export function Sheet({ isVisible, ...overlayProps }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    const timeoutId = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;

  return (
    <ModalPortal isOpen={isVisible}>
      <SheetOverlay isVisible={isVisible} {...overlayProps} />
    </ModalPortal>
  );
}

// The scrolling body of a sheet. Pass isList for ListRow children, which have their own padding.
export function SheetContent({ isList = false, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={isList ? styles.listContent : styles.content}
      {...scrollViewProps}
    />
  );
}

// The fixed part of a sheet below its content.
export function SheetFooter({ children }) {
  return <View style={[styles.content, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Clips the sheet while it slides, so that it does not extend the screen.
  overlay: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  header: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 8 },
  handle: { width: 40, height: 4, alignSelf: 'center', borderRadius: 2 },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  footer: { paddingTop: 6 },
  listContent: { paddingBottom: 12 },
});
