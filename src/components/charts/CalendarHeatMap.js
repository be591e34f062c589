import { max } from 'd3-array';
import { Info } from 'luxon';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useFormatter } from '../LocalizationProvider';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];
const MONTH_LABEL_HEIGHT = 18;
const CELL_GAP = 3;

function DayCell({ repCount, maxRepCount, style }) {
  const { colors } = useTheme();
  const levelIndex = Math.ceil((repCount / maxRepCount) * LEVEL_OPACITIES.length) - 1;
  const colorStyle =
    repCount === 0
      ? { backgroundColor: colors.surfaceVariant }
      : { backgroundColor: colors.primary, opacity: LEVEL_OPACITIES[levelIndex] };

  return <View style={[styles.cell, colorStyle, style]} />;
}

function AxisText(textProps) {
  return (
    <Text variant="chartLabel" color="textSecondary" allowFontScaling={false} {...textProps} />
  );
}

function Legend({ maxRepCount }) {
  const { t } = useFormatter();

  return (
    <View aria-hidden style={styles.legend}>
      <AxisText>0</AxisText>
      {[0, 1, 2, 3, 4].map((level) => (
        <DayCell
          key={level}
          repCount={level}
          maxRepCount={LEVEL_OPACITIES.length}
          style={styles.legendCell}
        />
      ))}
      <AxisText>{t('counts.reps', { count: maxRepCount })}</AxisText>
    </View>
  );
}

// weeks is a result of computeTrainingWeeks. A day is too small to press, so a week is the target.
export function CalendarHeatMap({ weeks, onPressLogs }) {
  const { t, locale, formatDate, formatShortMonth } = useFormatter();
  const maxRepCount = max(weeks.flatMap((week) => week.dayRepCounts));
  const months = weeks.map((week) => formatShortMonth(week.startDate));
  const hasMonthLabel = (weekIndex) =>
    months[weekIndex] !== months[weekIndex - 1] && (weekIndex > 0 || months[0] === months[1]);

  return (
    <>
      <View style={styles.weeks}>
        <View aria-hidden style={styles.weekdays}>
          {Info.weekdays('narrow', { locale }).map((weekday, dayIndex) => (
            <AxisText key={dayIndex}>{weekday}</AxisText>
          ))}
        </View>
        {weeks.map(({ startDate, dayRepCounts, repCount, logs }, weekIndex) => (
          <Touchable
            key={startDate}
            role={logs.length > 0 ? 'button' : 'img'}
            aria-label={t('charts.week', {
              date: formatDate(startDate),
              reps: t('counts.reps', { count: repCount }),
            })}
            onPress={logs.length > 0 ? () => onPressLogs(logs) : undefined}
            style={styles.week}
          >
            {hasMonthLabel(weekIndex) && (
              <AxisText style={styles.month}>{months[weekIndex]}</AxisText>
            )}
            {dayRepCounts.map((dayRepCount, dayIndex) => (
              <DayCell key={dayIndex} repCount={dayRepCount} maxRepCount={maxRepCount} />
            ))}
          </Touchable>
        ))}
      </View>
      {maxRepCount > 0 && <Legend maxRepCount={maxRepCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: CELL_GAP },
  weekdays: { width: 14, justifyContent: 'space-around', paddingTop: MONTH_LABEL_HEIGHT },
  week: { flex: 1, gap: CELL_GAP, paddingTop: MONTH_LABEL_HEIGHT },
  month: { position: 'absolute', top: 0, width: 32 },
  cell: { aspectRatio: 1, borderRadius: 4 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: CELL_GAP },
  legendCell: { width: 13 },
});
