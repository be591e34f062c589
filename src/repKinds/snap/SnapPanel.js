import { useTranslation } from 'react-i18next';

import { SegmentedControl, Stopwatch, useFormatter } from '../../components';
import { SnapTarget } from '../../components/charts/SnapTarget';
import { LACES, SNAP_KINDS } from '../../domain/kinds/snap';

export function SnapPanel({ rep, onChange }) {
  const { t, units } = useFormatter();
  const snapKindOptions = SNAP_KINDS.map((snapKind) => ({
    value: snapKind,
    label: `${t(`sessionTypes.${snapKind}`)} · ${t(`snapDistances.${snapKind}.${units}`)}`,
  }));

  return (
    <>
      <SegmentedControl
        label={t('fields.snapKind')}
        options={snapKindOptions}
        value={rep.snapKind}
        onChange={(snapKind) => onChange({ snapKind })}
      />
      <SnapTarget
        snapKind={rep.snapKind}
        selectedIndex={rep.accuracyCell}
        onChange={(accuracyCell) => onChange({ accuracyCell })}
      />
      <SegmentedControl
        isOptional
        label={t('fields.laces')}
        options={LACES.map((laces) => ({ value: laces, label: t(`laces.${laces}`) }))}
        value={rep.laces}
        onChange={(laces) => onChange({ laces })}
      />
    </>
  );
}

export function SnapStopwatch({ rep, onChange, onRunningChange }) {
  const { t } = useTranslation();

  return (
    <Stopwatch
      label={t('fields.snapTime')}
      value={rep.snapTime}
      onChange={(snapTime) => onChange({ snapTime })}
      onRunningChange={onRunningChange}
    />
  );
}
