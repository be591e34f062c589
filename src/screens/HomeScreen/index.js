import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  AppBar,
  AppBarAction,
  Button,
  EmptyState,
  ListCard,
  Screen,
  ScreenContent,
} from '../../components';
import { FREE_REP_LIMIT } from '../../domain/repLimit';
import { selectActiveAthlete } from '../../redux/athleteSelectors';
import { selectActiveSessionLog, selectAthleteSessionLogs } from '../../redux/sessionSelectors';
import { PlanRow } from '../shared/PlanRow';
import { ActiveAthleteChip } from './ActiveAthleteChip';
import { FirstSessionCard } from './FirstSessionCard';
import { RecentFigures } from './RecentFigures';
import { RecentSessions } from './RecentSessions';
import { StartSessionSheet } from './StartSessionSheet';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const athlete = useSelector(selectActiveAthlete);
  const sessionLogs = useSelector((state) => selectAthleteSessionLogs(state, athlete?.id));
  const hasActiveSession = useSelector((state) => selectActiveSessionLog(state) !== null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasSessions = sessionLogs.length > 0;

  const mainButton = hasActiveSession ? (
    <Button
      icon="play"
      label={t('home.resumeSession')}
      onPress={() => navigation.navigate('LiveSession')}
    />
  ) : (
    <Button icon="play" label={t('home.startSession')} onPress={() => setIsSheetVisible(true)} />
  );

  return (
    <Screen>
      <AppBar
        title={t('common.appName')}
        actions={
          <>
            {athlete && <ActiveAthleteChip athlete={athlete} />}
            <AppBarAction
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      >
        {athlete && (hasSessions || hasActiveSession) && (
          <RecentFigures athlete={athlete}>{mainButton}</RecentFigures>
        )}
      </AppBar>
      <ScreenContent>
        {!athlete && (
          <EmptyState
            icon="account-plus-outline"
            title={t('home.noAthleteTitle')}
            message={t('home.noAthleteMessage')}
            actionLabel={t('athletes.add')}
            actionVariant="accent"
            onAction={() => navigation.navigate('AthleteForm')}
          />
        )}
        {!athlete && hasActiveSession && mainButton}
        {athlete && !hasSessions && !hasActiveSession && (
          <FirstSessionCard>{mainButton}</FirstSessionCard>
        )}
        {hasSessions && <RecentSessions athlete={athlete} sessionLogs={sessionLogs} />}
        <ListCard>
          <PlanRow
            description={t('plan.freeDescription', { limit: FREE_REP_LIMIT })}
            value={t('plan.goPremium')}
          />
        </ListCard>
      </ScreenContent>
      {athlete && (
        <StartSessionSheet
          isVisible={isSheetVisible}
          activeAthlete={athlete}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
