import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ChartedSetRow } from './ChartedSetRow';
import { SessionTypePicker } from './SessionTypePicker';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  IconTile,
  ListRow,
  SectionLabel,
  Sheet,
  SheetContent,
  SheetFooter,
  TextField,
} from '../../components';
import { toggleItem } from '../../domain/arrays';
import { getAthleteKinds } from '../../domain/athletes';
import { MAX_SESSION_ATHLETE_COUNT } from '../../domain/sessions';
import { isTextTooLong, MAX_LOCATION_LENGTH } from '../../domain/text';
import { selectUnarchivedAthletes } from '../../redux/athleteSelectors';
import { selectAvailableSetIds } from '../../redux/chartedSetSelectors';
import { selectRecentLocations } from '../../redux/sessionSelectors';
import { startSession } from '../../redux/sessionThunks';

function AthletePicker({ athleteIds, onChange }) {
  const athletes = useSelector(selectUnarchivedAthletes);

  return (
    <ChipGroup>
      {athletes.map((athlete) => {
        const isSelected = athleteIds.includes(athlete.id);
        return (
          <Chip
            key={athlete.id}
            role="checkbox"
            athlete={athlete}
            label={athlete.name}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'check' : 'plus'}
            onPress={() => onChange(toggleItem(athleteIds, athlete.id))}
          />
        );
      })}
    </ChipGroup>
  );
}

function LocationField({ location, recentLocations, onChange }) {
  const { t } = useTranslation();
  const suggestions = recentLocations.filter((suggestion) => suggestion !== location.trim());

  return (
    <>
      <TextField
        label={t('startSession.location')}
        placeholder={t('common.optional')}
        value={location}
        errorMessage={
          isTextTooLong(location, MAX_LOCATION_LENGTH) &&
          t('inputErrors.textLength', { maxLength: MAX_LOCATION_LENGTH })
        }
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function StartSessionForm({ activeAthlete, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const recentLocations = useSelector(selectRecentLocations);
  const [type, setType] = useState(getAthleteKinds(activeAthlete)[0]);
  const [athleteIds, setAthleteIds] = useState([activeAthlete.id]);
  const [location, setLocation] = useState(recentLocations[0] ?? '');
  const [selectedSetId, setSelectedSetId] = useState(null);

  const canFollowSet = type === 'fg';
  const isSetAvailable = useSelector(
    (state) =>
      selectedSetId !== null && selectAvailableSetIds(state, athleteIds).includes(selectedSetId),
  );
  const chartedSetId = canFollowSet && isSetAvailable ? selectedSetId : null;
  const isAthleteCountValid =
    athleteIds.length > 0 && athleteIds.length <= MAX_SESSION_ATHLETE_COUNT;

  async function submitForm({ opensCheckIn }) {
    if (!isAthleteCountValid || isTextTooLong(location, MAX_LOCATION_LENGTH)) return;
    onDismiss();
    const sessionId = await dispatch(
      startSession({ type, athleteIds, location: location.trim(), chartedSetId }),
    );
    navigation.navigate('LiveSession');
    if (opensCheckIn) navigation.navigate('CheckIn', { sessionId, athleteIds, phase: 'pre' });
  }

  return (
    <>
      <SheetContent>
        <SectionLabel>{t('startSession.charting')}</SectionLabel>
        <SessionTypePicker value={type} onChange={setType} />
        <SectionLabel>{t('athletes.title')}</SectionLabel>
        <AthletePicker athleteIds={athleteIds} onChange={setAthleteIds} />
        <LocationField
          location={location}
          recentLocations={recentLocations}
          onChange={setLocation}
        />
        {canFollowSet && (
          <ChartedSetRow
            athleteIds={athleteIds}
            value={chartedSetId}
            onChange={setSelectedSetId}
            style={styles.row}
          />
        )}
        <ListRow
          leading={<IconTile icon="heart-pulse" />}
          title={t('startSession.checkIn')}
          description={t('startSession.checkInHint')}
          onPress={() => submitForm({ opensCheckIn: true })}
          style={styles.row}
        />
      </SheetContent>
      <SheetFooter>
        {!isAthleteCountValid && (
          <Banner
            tone="warning"
            message={
              athleteIds.length === 0
                ? t('startSession.athleteRequired')
                : t('startSession.athleteLimit', { max: MAX_SESSION_ATHLETE_COUNT })
            }
          />
        )}
        <Button
          label={t('home.startSession')}
          onPress={() => submitForm({ opensCheckIn: false })}
        />
      </SheetFooter>
    </>
  );
}

export function StartSessionSheet({ isVisible, activeAthlete, onDismiss }) {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={t('home.startSession')} onDismiss={onDismiss}>
      <StartSessionForm activeAthlete={activeAthlete} onDismiss={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0 },
});
