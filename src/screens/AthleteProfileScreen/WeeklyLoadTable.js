import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable, useFormatter } from '../../components';
import { Bar } from '../../components/charts/BarList';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { computePercentage } from '../../domain/statistics';

function WeekRow({ week, maxRepCount, onPress }) {
  const { t, formatMonthDay, formatValue } = useFormatter();
  const date = formatMonthDay(week.startDate);
  const energy = formatValue(week.averageEnergy, 'rating');
  const soreness = formatValue(week.averageSoreness, 'rating');
  const label = [
    t('charts.week', { date, reps: t('counts.reps', { count: week.repCount }) }),
    t('checkIn.energyValue', { value: energy }),
    t('checkIn.sorenessValue', { value: soreness }),
  ].join(', ');

  return (
    <Touchable aria-label={label} hitSlop={6} onPress={onPress} style={styles.row}>
      <Text variant="secondary" color="textSecondary" isCompact style={styles.date}>
        {date}
      </Text>
      <Bar percentage={computePercentage(week.repCount, maxRepCount)} />
      <Text variant="bodyStrong" align="right" isCompact style={styles.repCount}>
        {week.repCount}
      </Text>
      <Text align="right" isCompact style={styles.rating}>
        {energy}
      </Text>
      <Text align="right" isCompact style={styles.rating}>
        {soreness}
      </Text>
    </Touchable>
  );
}

export function WeeklyLoadTable({ weeks, onPressLogs }) {
  const { t } = useFormatter();
  const trainedWeeks = weeks.filter((week) => week.logs.length > 0).reverse();
  if (trainedWeeks.length === 0)
    return <ChartPlaceholder icon="calendar-blank-outline" message={t('profile.noWeeks')} />;

  const maxRepCount = max(trainedWeeks, (week) => week.repCount);
  const headerProps = { variant: 'caption', color: 'textSecondary', allowFontScaling: false };

  return (
    <View>
      <View aria-hidden style={styles.headerRow}>
        <Text {...headerProps} style={styles.date}>
          {t('profile.week')}
        </Text>
        <Text {...headerProps} align="right" style={styles.repsHeader}>
          {t('stats.reps')}
        </Text>
        <Text {...headerProps} align="right" style={styles.rating}>
          {t('checkIn.energy.title')}
        </Text>
        <Text {...headerProps} align="right" style={styles.rating}>
          {t('checkIn.soreness.title')}
        </Text>
      </View>
      {trainedWeeks.map((week) => (
        <WeekRow
          key={week.startDate}
          week={week}
          maxRepCount={maxRepCount}
          onPress={() => onPressLogs(week.logs)}
        />
      ))}
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t('profile.ratingsHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', gap: 4 },
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 4 },
  date: { width: 56 },
  repsHeader: { flex: 1 },
  repCount: { minWidth: 32 },
  rating: { width: 54 },
  hint: { marginTop: 4 },
});
