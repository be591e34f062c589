import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionLabel({ style, children }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

export function SectionTitle({ title, actionLabel, onAction }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable hitSlop={14} onPress={onAction}>
          <Text variant="bodyStrong" color="primary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 4, marginBottom: -4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
