import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionVariant = 'tonal',
  onAction,
}) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="titleSmall" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {onAction && <Button variant={actionVariant} label={actionLabel} onPress={onAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingVertical: 24 },
  iconCircle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
  },
  texts: { gap: 4 },
});
