import { Info } from 'luxon';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTheme } from 'react-native-paper';

import { IconButton, Text, Touchable, useFormatter, useToday } from '../../components';

const MONDAY = 1;
const MONTHS_PER_YEAR = 12;

// Calendar memoizes its days, so the selection reaches them through context.
const SelectionContext = createContext(null);

// Replaces the library's header, which takes its language from a global setting.
function MonthHeader({ month, addMonth }) {
  const { t, locale, formatMonth } = useFormatter();

  return (
    <>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-double-left"
          label={t('history.previousYear')}
          onPress={() => addMonth(-MONTHS_PER_YEAR)}
        />
        <IconButton
          icon="chevron-left"
          label={t('history.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="bodyStrong" align="center" isCompact style={styles.column}>
          {formatMonth(month.toString('yyyy-MM'))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('history.nextMonth')}
          onPress={() => addMonth(1)}
        />
        <IconButton
          icon="chevron-double-right"
          label={t('history.nextYear')}
          onPress={() => addMonth(MONTHS_PER_YEAR)}
        />
      </View>
      <View aria-hidden style={styles.monthRow}>
        {Info.weekdays('short', { locale }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            isCompact
            style={styles.column}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
}

function DayButton({ date: { dateString: date, day } }) {
  const { formatFullDate } = useFormatter();
  const { colors } = useTheme();
  const { dateRange, today, onPressDate } = useContext(SelectionContext);
  const isInRange = dateRange !== null && date >= dateRange.startDate && date <= dateRange.endDate;
  const isRangeEnd = date === dateRange?.startDate || date === dateRange?.endDate;

  return (
    <Touchable
      aria-label={formatFullDate(date)}
      aria-selected={isInRange}
      disabled={date > today}
      hitSlop={2}
      onPress={() => onPressDate(date)}
      style={[
        styles.day,
        isInRange && { backgroundColor: isRangeEnd ? colors.primary : colors.primaryContainer },
      ]}
    >
      <Text
        variant={date === today ? 'button' : 'body'}
        color={isRangeEnd ? 'onPrimary' : 'text'}
        isCompact
      >
        {day}
      </Text>
    </Touchable>
  );
}

export function RangeCalendar({ dateRange, onPressDate }) {
  const today = useToday();
  const [initialDate] = useState(dateRange?.endDate ?? today);

  return (
    <SelectionContext value={{ dateRange, today, onPressDate }}>
      <Calendar
        initialDate={initialDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayButton}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
        style={styles.calendar}
      />
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks, so that the month buttons do not move between months.
  calendar: { minHeight: 350, paddingLeft: 0, paddingRight: 0 },
  monthRow: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 },
  column: { flex: 1 },
  day: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
