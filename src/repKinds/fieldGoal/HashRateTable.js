import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text, Touchable, useFormatter } from '../../components';
import { computeRatesByBandAndHash } from '../../domain/fieldGoalTendencies';
import { HASHES } from '../../domain/kinds/fieldGoal';

function getCellBackground(percentage) {
  if (percentage === null) return 'background';
  if (percentage >= 75) return 'madeContainer';
  return percentage >= 50 ? 'accentContainer' : 'errorContainer';
}

function RateCell({
  cell: { bandId, hash, reps, madeCount, attemptCount, percentage },
  onPressReps,
}) {
  const { t, formatValue } = useFormatter();
  const { colors } = useTheme();
  const hasAttempts = attemptCount > 0;
  const percentageText = formatValue(percentage, 'percentage');
  const fraction = `${madeCount}/${attemptCount}`;

  return (
    <Touchable
      role={hasAttempts ? 'button' : 'img'}
      aria-label={`${t(`distanceBands.${bandId}`)}, ${t(`hashes.${hash}`)}: ${percentageText}, ${fraction}`}
      onPress={hasAttempts ? () => onPressReps(reps) : undefined}
      style={[styles.cell, { backgroundColor: colors[getCellBackground(percentage)] }]}
    >
      <Text variant="titleSmall" color={hasAttempts ? 'text' : 'textSecondary'} isCompact>
        {percentageText}
      </Text>
      {hasAttempts && (
        <Text variant="caption" color="textSecondary" isCompact>
          {fraction}
        </Text>
      )}
    </Touchable>
  );
}

export function HashRateTable({ reps, onPressReps }) {
  const { t } = useFormatter();
  const cells = computeRatesByBandAndHash(reps);
  if (cells.every((cell) => cell.attemptCount === 0))
    return <Text color="textSecondary">{t('analytics.noHashes')}</Text>;

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.bandLabel} />
        {HASHES.map((hash) => (
          <Text
            key={hash}
            variant="caption"
            color="textSecondary"
            align="center"
            isCompact
            style={styles.hashLabel}
          >
            {t(`directions.${hash}`)}
          </Text>
        ))}
      </View>
      {groups(cells, (cell) => cell.bandId).map(([bandId, bandCells]) => (
        <View key={bandId} style={styles.row}>
          <Text
            aria-hidden
            variant="secondary"
            color="textSecondary"
            isCompact
            style={styles.bandLabel}
          >
            {t(`distanceBands.${bandId}`)}
          </Text>
          {bandCells.map((cell) => (
            <RateCell key={cell.hash} cell={cell} onPressReps={onPressReps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  bandLabel: { width: '28%' },
  hashLabel: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
