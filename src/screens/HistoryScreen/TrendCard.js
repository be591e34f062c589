import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card, Chip, ChipRow, Text, useFormatter, ValueText } from '../../components';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { TrendChart } from '../../components/charts/TrendChart';
import { computeTrend } from '../../domain/history';
import { getRepKind } from '../../repKinds';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useSessionPicker } from '../shared/usePickerSheet';
import { TrendChangeBadge } from './TrendChangeBadge';

function LegendRow({ series: { athlete, overallValue }, measure }) {
  const { formatValue } = useFormatter();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.legendRow}>
      <View
        style={[styles.legendLine, { backgroundColor: colors.athleteSeries[athlete.colorIndex] }]}
      />
      <Text variant="secondary" numberOfLines={1} style={styles.legendName}>
        {athlete.name}
      </Text>
      <Text variant="secondaryStrong">{formatValue(overallValue, measure)}</Text>
    </View>
  );
}

export function TrendCard({ logs, categoryGroups, filter, presetDayCount }) {
  const { t, formatParts } = useFormatter();
  const [openLogs, sessionPickerSheet] = useSessionPicker();
  const [selectedCategory, setSelectedCategory] = useState(null);
  const categoryGroup =
    categoryGroups.find(({ category }) => category === selectedCategory) ?? categoryGroups[0];
  const trend = useMemo(() => computeTrend(logs, categoryGroup), [logs, categoryGroup]);

  const { series, sessionsPerPoint } = trend;
  const { measure } = getRepKind(categoryGroup.kind).trend;
  const title = t(`history.trends.${categoryGroup.category}`);
  const hasOneSeries = series.length === 1;

  return (
    <Card style={styles.card}>
      {categoryGroups.length > 1 && (
        <View style={styles.categories}>
          <ChipRow>
            {categoryGroups.map(({ category }) => (
              <Chip
                key={category}
                role="radio"
                label={t(`categories.${category}`)}
                isSelected={category === categoryGroup.category}
                onPress={() => setSelectedCategory(category)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="label" color="textSecondary">
            {title}
          </Text>
          {hasOneSeries && <ValueText {...formatParts(series[0].overallValue, measure)} />}
        </View>
        {hasOneSeries && presetDayCount && (
          <TrendChangeBadge
            series={series[0]}
            categoryGroup={categoryGroup}
            filter={filter}
            dayCount={presetDayCount}
          />
        )}
      </View>
      {series.some(({ overallValue }) => overallValue !== null) ? (
        <TrendChart label={title} trend={trend} measure={measure} onPressLogs={openLogs} />
      ) : (
        <ChartPlaceholder icon="timer-outline" message={t('charts.noTimes')} />
      )}
      {!hasOneSeries &&
        series.map((athleteSeries) => (
          <LegendRow key={athleteSeries.athlete.id} series={athleteSeries} measure={measure} />
        ))}
      {sessionsPerPoint > 1 && (
        <Text variant="secondary" color="textSecondary">
          {t('history.sessionsPerPoint', { sessionCount: sessionsPerPoint })}
        </Text>
      )}
      {sessionPickerSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  categories: { marginHorizontal: -SCREEN_PADDING, marginTop: -6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendLine: { width: 16, height: 4, borderRadius: 2 },
  legendName: { flex: 1 },
});
