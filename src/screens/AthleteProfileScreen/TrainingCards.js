import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, IconButton, Text, useFormatter, useToday } from '../../components';
import { CalendarHeatMap } from '../../components/charts/CalendarHeatMap';
import { addDays, getLocalDate } from '../../domain/dates';
import { computeTrainingWeeks } from '../../domain/trainingLoad';
import { selectAthleteSessionLogs } from '../../redux/sessionSelectors';
import { useSessionPicker } from '../shared/usePickerSheet';
import { WeeklyLoadTable } from './WeeklyLoadTable';

const WEEKS_PER_PAGE = 13;

export function TrainingCards({ athleteId }) {
  const { t, formatDateRange } = useFormatter();
  const today = useToday();
  const logs = useSelector((state) => selectAthleteSessionLogs(state, athleteId));
  const [openLogs, sessionPickerSheet] = useSessionPicker();
  // One end date for each page that the user has gone back.
  const [earlierEndDates, setEarlierEndDates] = useState([]);

  const endDate = earlierEndDates.at(-1) ?? today;
  const weeks = useMemo(
    () => computeTrainingWeeks({ logs, athleteId, endDate, weekCount: WEEKS_PER_PAGE }),
    [logs, athleteId, endDate],
  );
  const [{ startDate }] = weeks;
  const hasEarlierSessions =
    logs.length > 0 && getLocalDate(logs.at(-1).session.startedAt) < startDate;

  return (
    <>
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {t('profile.calendar')}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatDateRange({ startDate, endDate })}
            </Text>
          </View>
          <IconButton
            icon="chevron-left"
            label={t('profile.earlierWeeks')}
            disabled={!hasEarlierSessions}
            onPress={() => setEarlierEndDates([...earlierEndDates, addDays(startDate, -1)])}
          />
          <IconButton
            icon="chevron-right"
            label={t('profile.laterWeeks')}
            disabled={earlierEndDates.length === 0}
            onPress={() => setEarlierEndDates(earlierEndDates.slice(0, -1))}
          />
        </View>
        <CalendarHeatMap weeks={weeks} onPressLogs={openLogs} />
      </Card>
      <Card title={t('profile.weeklyLoad')}>
        <WeeklyLoadTable weeks={weeks} onPressLogs={openLogs} />
      </Card>
      {sessionPickerSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  titles: { flex: 1 },
});
