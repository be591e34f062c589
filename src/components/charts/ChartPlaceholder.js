import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

// The empty state of a chart inside a card.
export function ChartPlaceholder({ icon, message }) {
  return (
    <Card background="background" style={styles.card}>
      <Icon name={icon} size={28} />
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6 },
});
