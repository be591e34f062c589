import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppBar,
  Badge,
  Button,
  EmptyState,
  FigureRow,
  joinTexts,
  ListCard,
  ListRow,
  Screen,
  SectionLabel,
  useFormatter,
} from '../components';
import {
  selectActiveAthlete,
  selectArchivedAthletes,
  selectIsCoachMode,
  selectUnarchivedAthletes,
} from '../redux/athleteSelectors';
import { getOverviewFigures } from '../repKinds/overviewFigures';
import { BUTTON_HEIGHT, CARD_GAP, FLOATING_SHADOW, SCREEN_PADDING } from '../theme/metrics';
import { AthleteCard } from './shared/AthleteCard';
import { formatPositions } from './shared/athleteOptions';
import { RECENT_DAY_COUNT, useRecentActivity } from './shared/useRecentActivity';

function AthleteListItem({ athlete, onPress }) {
  const formatter = useFormatter();
  const { t, createFigure, formatDate } = formatter;
  const isActive = useSelector(
    (state) => selectIsCoachMode(state) && selectActiveAthlete(state) === athlete,
  );
  const { reps, sessionCount, lastSession } = useRecentActivity(athlete.id);
  const activity = lastSession
    ? t('athletes.lastTrained', { date: formatDate(lastSession.startedAt) })
    : t('athletes.noSessions');
  const figures = [
    ...getOverviewFigures({ athlete, reps, maxFigureCount: 2, formatter }),
    createFigure(t('history.sessions'), sessionCount, 'count'),
  ];

  return (
    <AthleteCard
      athlete={athlete}
      description={joinTexts([formatPositions(athlete, t), activity])}
      badge={isActive && <Badge label={t('athletes.active')} tone="made" />}
      onPress={onPress}
    >
      {lastSession && <FigureRow figures={figures} />}
    </AthleteCard>
  );
}

export function AthletesScreen({ navigation }) {
  const { t } = useTranslation();
  const athletes = useSelector(selectUnarchivedAthletes);
  const archivedCount = useSelector(selectArchivedAthletes).length;

  const archiveCard = (
    <ListCard>
      <ListRow
        icon="archive-outline"
        title={t('athletes.archived')}
        description={t('athletes.archivedCount', { count: archivedCount })}
        onPress={() => navigation.navigate('ArchivedAthletes')}
      />
    </ListCard>
  );

  return (
    <Screen>
      <AppBar title={t('athletes.title')} />
      <FlatList
        data={athletes}
        renderItem={({ item: athlete }) => (
          <AthleteListItem
            athlete={athlete}
            onPress={() => navigation.navigate('AthleteProfile', { athleteId: athlete.id })}
          />
        )}
        ListHeaderComponent={
          athletes.length > 0 ? (
            <SectionLabel style={styles.label}>
              {t('dates.lastDays', { count: RECENT_DAY_COUNT })}
            </SectionLabel>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-group-outline"
            title={t('athletes.emptyTitle')}
            message={t('athletes.emptyMessage')}
          />
        }
        ListFooterComponent={archivedCount > 0 ? archiveCard : null}
        contentContainerStyle={styles.content}
      />
      <Button
        icon="plus"
        label={t('athletes.add')}
        onPress={() => navigation.navigate('AthleteForm')}
        style={styles.addButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    padding: SCREEN_PADDING,
    paddingBottom: BUTTON_HEIGHT + 2 * SCREEN_PADDING,
  },
  label: { marginTop: 0 },
  addButton: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    paddingHorizontal: 20,
    boxShadow: FLOATING_SHADOW,
  },
});
