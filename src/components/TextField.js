import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { isTextTooLong, MAX_NOTE_LENGTH } from '../domain/text';
import { CARD_RADIUS } from '../theme/metrics';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// No field sets maxLength, which would silently cut pasted text. Callers pass errorMessage instead.
export function TextField({ label, value, errorMessage, counter, ...textInputProps }) {
  const { colors } = useTheme();
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value}
        error={Boolean(errorMessage)}
        placeholderTextColor={colors.textSecondary}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...textInputProps}
      />
      {Boolean(errorMessage || counter) && (
        <View style={styles.messageRow}>
          <Text
            role={errorMessage ? 'alert' : undefined}
            variant="secondary"
            color="error"
            style={styles.message}
          >
            {errorMessage}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

export function NoteField({ value, ...textFieldProps }) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('common.note')}
      value={value}
      multiline
      counter={`${value.trim().length}/${MAX_NOTE_LENGTH}`}
      errorMessage={
        isTextTooLong(value, MAX_NOTE_LENGTH) &&
        t('inputErrors.textLength', { maxLength: MAX_NOTE_LENGTH })
      }
      contentStyle={styles.noteInput}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: CARD_RADIUS },
  messageRow: { flexDirection: 'row', gap: 8 },
  message: { flex: 1 },
  noteInput: { minHeight: 104, maxHeight: 160, paddingTop: 12, paddingBottom: 12 },
});
