import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, useTheme } from 'react-native-paper';

import { SHEET_RADIUS } from '../theme/metrics';
import { Button } from './Button';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';

// Built on Paper's Modal, because Paper's Dialog cannot translate the label of its scrim.
export function DialogWindow({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Modal
          visible
          onDismiss={onCancel}
          overlayAccessibilityLabel={t('common.dismiss')}
          contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <Text role="heading" variant="title" isCompact style={styles.title}>
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="text"
              isSmall
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
            {onConfirm && (
              <Button
                variant={isDestructive ? 'destructive' : 'tonal'}
                isSmall
                label={confirmLabel}
                onPress={onConfirm}
                style={styles.confirmButton}
              />
            )}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

// A dialog is open while it is mounted. Without onConfirm it has only the cancel button.
export function Dialog(windowProps) {
  return (
    <ModalPortal>
      <DialogWindow {...windowProps} />
    </ModalPortal>
  );
}

// For a dialog with a text field. A Portal passes props on one render late, which moves the caret,
// so the component that holds the text has to be inside it and render a DialogWindow.
export function withPortal(Component) {
  return function PortalWrapper(props) {
    return (
      <ModalPortal>
        <Component {...props} />
      </ModalPortal>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS Paper applies maxHeight to an inner view, where any value below 100% clips the content.
  dialog: { maxHeight: '100%', flexShrink: 1, margin: 24, borderRadius: SHEET_RADIUS },
  title: { paddingHorizontal: 24, paddingTop: 24, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
  confirmButton: { paddingHorizontal: 16 },
});
