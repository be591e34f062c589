import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Chip, ChoiceSheet, IconTile, ListRow } from '../../components';
import { selectUnarchivedAthletes } from '../../redux/athleteSelectors';
import { activateAthlete } from '../../redux/liveSessionThunks';
import { createAthleteOption } from '../shared/athleteOptions';

export function ActiveAthleteChip({ athlete }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const athletes = useSelector(selectUnarchivedAthletes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openAthleteForm() {
    setIsSheetVisible(false);
    navigation.navigate('AthleteForm');
  }

  return (
    <>
      <Chip
        variant="appBar"
        athlete={athlete}
        label={athlete.name}
        accessibilityHint={t('home.switchAthlete')}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('home.switchAthlete')}
        options={athletes.map((option) => createAthleteOption(option, t))}
        value={athlete.id}
        onChange={(athleteId) => dispatch(activateAthlete(athleteId))}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ListRow
          leading={<IconTile icon="plus" />}
          title={t('athletes.add')}
          onPress={openAthleteForm}
        />
      </ChoiceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '44%' },
});
