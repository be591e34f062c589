import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { SnapTarget } from '../../components/charts/SnapTarget';
import { computeHeatMap } from '../../domain/heatMap';

export function TargetHeatMap({ reps, onPressReps }) {
  const { t } = useTranslation();
  const heatMap = useMemo(() => computeHeatMap(reps, (rep) => rep.accuracyCell), [reps]);
  if (heatMap.maxCount === 0)
    return <ChartPlaceholder icon="grid" message={t('charts.noTargetCells')} />;

  return <SnapTarget snapKind={reps[0].snapKind} heatMap={heatMap} onPressReps={onPressReps} />;
}
