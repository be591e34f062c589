import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useFormatter } from '../LocalizationProvider';
import { Text } from '../Text';

export function Bar({ percentage, color = 'primary' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[styles.bar, { width: `${percentage ?? 0}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

// rows is [{ label, key, percentage, detail }]. color is a colour role.
export function BarList({ rows, color }) {
  const { formatValue } = useFormatter();

  return rows.map(({ label, key = label, percentage, detail }) => {
    const percentageText = formatValue(percentage, 'percentage');
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={`${label}: ${percentageText}, ${detail}`}
        style={styles.row}
      >
        <Text variant="secondary" color="textSecondary" isCompact style={styles.label}>
          {label}
        </Text>
        <Bar percentage={percentage} color={color} />
        <Text variant="titleSmall" align="right" isCompact style={styles.percentage}>
          {percentageText}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          align="right"
          isCompact
          style={styles.detail}
        >
          {detail}
        </Text>
      </View>
    );
  });
}

// split is the result of computeSplit. labelPrefix is the translation key that holds its values.
export function SplitBars({ split, labelPrefix, color }) {
  const { t, formatValue } = useFormatter();
  const rows = split.map(({ value, count, percentage }) => ({
    label: t(`${labelPrefix}.${value}`),
    percentage,
    detail: formatValue(count, 'count'),
  }));

  return <BarList rows={rows} color={color} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { width: '28%' },
  track: { flex: 1, height: 14, overflow: 'hidden', borderRadius: 7 },
  bar: { height: '100%', borderRadius: 7 },
  percentage: { minWidth: 44, fontSize: 20 },
  detail: { minWidth: 50 },
});
