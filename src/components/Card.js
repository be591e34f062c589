import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { CARD_RADIUS } from '../theme/metrics';
import { Text } from './Text';

// background is a colour role.
export function Card({ title, caption, background = 'surface', style, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors[background] }, style]}>
      {Boolean(title) && (
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="secondary" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

// A card of rows with dividers between them.
export function ListCard({ background, children }) {
  return (
    <Card background={background} style={styles.listCard}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider bold horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

// One row of a virtualized list that looks like a ListCard.
export function ListCardItem({ isFirst, isLast, children }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider bold horizontalInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: CARD_RADIUS },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  listCard: { gap: 0, padding: 0 },
  firstItem: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastItem: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
