import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Banner,
  Button,
  IconTile,
  ListRow,
  SectionLabel,
  Sheet,
  SheetContent,
  SheetFooter,
} from '../../components';
import { getAthleteKinds } from '../../domain/athletes';
import { MAX_SESSION_ATHLETE_COUNT } from '../../domain/sessions';
import { isTextTooLong, MAX_LOCATION_LENGTH } from '../../domain/text';
import { selectAvailableSetIds } from '../../redux/chartedSetSelectors';
import { selectRecentLocations } from '../../redux/sessionSelectors';
import { startSession } from '../../redux/sessionThunks';
import { AthletePicker } from './AthletePicker';
import { ChartedSetRow } from './ChartedSetRow';
import { LocationField } from './LocationField';
import { SessionTypePicker } from './SessionTypePicker';

function StartSessionForm({ activeAthlete, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const recentLocations = useSelector(selectRecentLocations);
  const [type, setType] = useState(getAthleteKinds(activeAthlete)[0]);
  const [athleteIds, setAthleteIds] = useState([activeAthlete.id]);
  const [location, setLocation] = useState(recentLocations[0] ?? '');
  const [selectedSetId, setSelectedSetId] = useState(null);

  const [locationOffset, setLocationOffset] = useState(0);
  const scrollViewRef = useRef(null);
  const locationInputRef = useRef(null);

  const canFollowSet = type === 'fg';
  const isSetAvailable = useSelector(
    (state) =>
      selectedSetId !== null && selectAvailableSetIds(state, athleteIds).includes(selectedSetId),
  );
  const chartedSetId = canFollowSet && isSetAvailable ? selectedSetId : null;
  const isAthleteCountValid =
    athleteIds.length > 0 && athleteIds.length <= MAX_SESSION_ATHLETE_COUNT;

  // The keyboard shrinks the sheet, which can leave the field below its visible part.
  function scrollToFocusedLocation() {
    if (locationInputRef.current?.isFocused())
      scrollViewRef.current.scrollTo({ y: locationOffset, animated: false });
  }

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
      <SheetContent ref={scrollViewRef} onLayout={scrollToFocusedLocation}>
        <SectionLabel>{t('startSession.charting')}</SectionLabel>
        <SessionTypePicker value={type} onChange={setType} />
        <SectionLabel>{t('athletes.title')}</SectionLabel>
        <AthletePicker athleteIds={athleteIds} onChange={setAthleteIds} />
        <View
          onLayout={({ nativeEvent }) => setLocationOffset(nativeEvent.layout.y)}
          style={styles.location}
        >
          <LocationField
            inputRef={locationInputRef}
            location={location}
            recentLocations={recentLocations}
            onChange={setLocation}
          />
        </View>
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
  location: { gap: 12 },
  row: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0 },
});
