import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, SegmentedControl } from '../../components';
import { EXTRA_POINT_POSITION, HASHES } from '../../domain/kinds/fieldGoal';
import { CARD_RADIUS } from '../../theme/metrics';
import { FieldPositionPicker } from './FieldPositionPicker';
import { YardLineStepper } from './YardLineStepper';

export function FieldGoalPanel({
  rep,
  sessionReps,
  isScrollable,
  isOptionalStopwatchOn,
  onOptionalStopwatchChange,
  onChange,
}) {
  const { t } = useTranslation();
  const hasOpTime = rep.opTime !== null;

  return (
    <>
      <View style={styles.field}>
        <FieldPositionPicker
          rep={rep}
          sessionReps={sessionReps}
          isScrollable={isScrollable}
          onChange={onChange}
        />
        <Chip
          variant="turf"
          label={t('fieldGoal.extraPoint')}
          onPress={() => onChange(EXTRA_POINT_POSITION)}
          style={[styles.chip, styles.leftChip]}
        />
        <Chip
          variant="turf"
          role="switch"
          icon="timer-outline"
          label={t('fields.opTime')}
          isSelected={isOptionalStopwatchOn || hasOpTime}
          onPress={() => onOptionalStopwatchChange(!isOptionalStopwatchOn)}
          style={[styles.chip, styles.rightChip]}
        />
      </View>
      <YardLineStepper yardLine={rep.yardLine} onChange={(yardLine) => onChange({ yardLine })} />
      <SegmentedControl
        label={t('fields.hash')}
        options={HASHES.map((hash) => ({ value: hash, label: t(`hashes.${hash}`) }))}
        value={rep.hash}
        onChange={(hash) => onChange({ hash })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minHeight: 176, overflow: 'hidden', borderRadius: CARD_RADIUS },
  chip: { position: 'absolute', top: 9, maxWidth: '38%', paddingHorizontal: 11 },
  leftChip: { left: 9 },
  rightChip: { right: 9 },
});
