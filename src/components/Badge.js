import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from './Text';

// tone is 'made', 'error' or 'primary'.
export function Badge({ label, tone = 'primary' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="secondaryStrong" color={tone} isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 3, borderRadius: 10 },
});
