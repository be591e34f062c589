import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { joinTexts, Text } from '../../components';
import { computeSetScore, SET_KICK_COUNT } from '../../domain/chartedSets';
import { selectSetPositions } from '../../redux/chartedSetSelectors';
import { SetResultIcons } from '../shared/SetResultIcons';

export function ChartedSetProgress({ session, athleteId, athleteReps }) {
  const { t } = useTranslation();
  const followsSet = useSelector((state) => selectSetPositions(state, athleteId) !== null);
  if (!followsSet) return null;

  const progressText =
    athleteReps.length < SET_KICK_COUNT
      ? t('chartedSets.progress', { kickNumber: athleteReps.length + 1, kickCount: SET_KICK_COUNT })
      : t('stats.madeFraction', computeSetScore(athleteReps));

  return (
    <View style={styles.row}>
      <Text variant="secondaryStrong" isCompact style={styles.text}>
        {joinTexts([t(`chartedSets.names.${session.chartedSetId}`), progressText])}
      </Text>
      <SetResultIcons reps={athleteReps} size={15} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
