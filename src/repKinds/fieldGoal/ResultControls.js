import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, SegmentedControl, Stopwatch, Text, Touchable } from '../../components';
import { MISS_DIRECTIONS } from '../../domain/kinds/fieldGoal';
import { CARD_RADIUS } from '../../theme/metrics';

const MADE_STYLE = {
  icon: 'check-bold',
  color: 'made',
  onColor: 'onMade',
  container: 'madeContainer',
};
const MISS_STYLE = {
  icon: 'close-thick',
  color: 'error',
  onColor: 'onError',
  container: 'errorContainer',
};

function ResultButton({ label, icon, color, onColor, container, isSelected, onPress }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? onColor : color;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[isSelected ? color : container] }]}
    >
      <Icon name={icon} color={contentColor} />
      <Text variant="button" color={contentColor} isCompact style={styles.buttonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

// A direction also marks the kick as missed, so a miss takes one tap too.
export function ResultControls({ rep, isOptionalStopwatchOn, onChange, onRunningChange }) {
  const { t } = useTranslation();

  return (
    <>
      {(isOptionalStopwatchOn || rep.opTime !== null) && (
        <Stopwatch
          isSmall
          label={t('fields.opTime')}
          value={rep.opTime}
          onChange={(opTime) => onChange({ opTime })}
          onRunningChange={onRunningChange}
        />
      )}
      <View role="radiogroup" aria-label={t('fields.result')} style={styles.buttons}>
        <ResultButton
          {...MADE_STYLE}
          label={t('fieldGoal.made')}
          isSelected={rep.made === true}
          onPress={() => onChange({ made: true, missDir: null })}
        />
        <ResultButton
          {...MISS_STYLE}
          label={t('fieldGoal.miss')}
          isSelected={rep.made === false}
          onPress={() => onChange({ made: false })}
        />
      </View>
      <SegmentedControl
        isOptional
        label={t('fields.missDirection')}
        options={MISS_DIRECTIONS.map((missDir) => ({
          value: missDir,
          label: t(`missDirections.${missDir}`),
        }))}
        value={rep.missDir}
        onChange={(missDir) => onChange({ made: false, missDir })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: CARD_RADIUS,
  },
  buttonLabel: { fontSize: 22, lineHeight: 28 },
});
