import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppBar, AppBarAction, Chip, ChipRow, joinTexts } from '../../components';
import { getNextSeq } from '../../domain/reps';
import { switchAthlete } from '../../redux/liveSessionThunks';
import { selectSessionAthletes } from '../../redux/sessionSelectors';
import { AthleteRadioChip } from '../shared/AthleteRadioChip';
import { SessionAthletesSheet } from './SessionAthletesSheet';
import { useRepLimit } from './useRepLimit';

export function LiveSessionAppBar({ session, reps, athleteId, isStopwatchRunning, onEnd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // The draft belongs to an archived athlete only when the session has no other.
  const athletes = useSelector((state) => selectSessionAthletes(state, session.id)).filter(
    ({ id, archived }) => !archived || id === athleteId,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const repLimit = useRepLimit(session);
  const subtitle =
    repLimit === null
      ? joinTexts([t(`sessionNames.${session.type}`), session.location])
      : t('live.freeRepCount', { repCount: reps.length, repLimit });

  return (
    <AppBar
      title={t('common.repNumber', { seq: getNextSeq(reps) })}
      subtitle={subtitle}
      backType="minimize"
      actions={
        <>
          <AppBarAction
            icon="format-list-bulleted"
            label={t('live.showReps')}
            onPress={() => navigation.navigate('SessionSummary', { sessionId: session.id })}
          />
          <Chip variant="appBar" label={t('live.end')} onPress={onEnd} style={styles.endChip} />
        </>
      }
    >
      <View style={styles.switcher}>
        <ChipRow selectedIndex={athletes.findIndex(({ id }) => id === athleteId)}>
          {athletes.map((athlete) => (
            <AthleteRadioChip
              key={athlete.id}
              athlete={athlete}
              isSelected={athlete.id === athleteId}
              onPress={() => dispatch(switchAthlete(athlete.id, { isStopwatchRunning }))}
            />
          ))}
        </ChipRow>
        <AppBarAction
          icon={session.rotatesAthletes ? 'account-sync' : 'account-plus-outline'}
          color={session.rotatesAthletes ? 'accent' : 'onAppBar'}
          label={t('live.sessionAthletes')}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <SessionAthletesSheet
        isVisible={isSheetVisible}
        session={session}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </AppBar>
  );
}

const styles = StyleSheet.create({
  endChip: { marginRight: 8 },
  switcher: { flexDirection: 'row', paddingRight: 4 },
});
