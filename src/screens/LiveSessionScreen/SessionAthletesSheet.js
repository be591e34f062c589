import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Avatar,
  IconTile,
  ListRow,
  SectionLabel,
  Sheet,
  SheetContent,
  SwitchRow,
} from '../../components';
import { MAX_SESSION_ATHLETE_COUNT } from '../../domain/sessions';
import { selectUnarchivedAthletes } from '../../redux/athleteSelectors';
import { addAthleteToActiveSession } from '../../redux/liveSessionThunks';
import { updateSession } from '../../redux/sessionThunks';
import { SCREEN_PADDING } from '../../theme/metrics';
import { formatPositions } from '../shared/athleteOptions';

function AddAthleteRows({ session, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const addableAthletes = useSelector(selectUnarchivedAthletes).filter(
    (athlete) => !session.athleteIds.includes(athlete.id),
  );

  function addAthlete(athlete) {
    dispatch(addAthleteToActiveSession(athlete.id));
    onDismiss();
  }

  function openAthleteForm() {
    onDismiss();
    navigation.navigate('AthleteForm', { joinsActiveSession: true });
  }

  if (session.athleteIds.length >= MAX_SESSION_ATHLETE_COUNT) {
    return (
      <ListRow
        icon="information-outline"
        title={t('startSession.athleteLimit', { max: MAX_SESSION_ATHLETE_COUNT })}
      />
    );
  }

  return (
    <>
      {addableAthletes.map((athlete) => (
        <ListRow
          key={athlete.id}
          aria-label={t('live.addNamedAthlete', { name: athlete.name })}
          leading={<Avatar athlete={athlete} size={44} />}
          title={athlete.name}
          description={formatPositions(athlete, t)}
          value={t('common.add')}
          onPress={() => addAthlete(athlete)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="plus" />}
        title={t('athleteForm.newTitle')}
        onPress={openAthleteForm}
      />
    </>
  );
}

export function SessionAthletesSheet({ isVisible, session, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Sheet isVisible={isVisible} title={t('live.sessionAthletes')} onDismiss={onDismiss}>
      <SheetContent isList>
        {session.athleteIds.length > 1 && (
          <SwitchRow
            leading={<IconTile icon="account-sync" />}
            title={t('live.rotateAthletes')}
            description={t('live.rotateAthletesHint')}
            value={session.rotatesAthletes}
            onChange={(rotatesAthletes) => dispatch(updateSession(session.id, { rotatesAthletes }))}
          />
        )}
        <SectionLabel style={styles.label}>{t('live.lateArrival')}</SectionLabel>
        <AddAthleteRows session={session} onDismiss={onDismiss} />
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 0, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
