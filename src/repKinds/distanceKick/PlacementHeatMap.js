import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { LandingGrid } from '../../components/charts/LandingGrid';
import { computeHeatMap } from '../../domain/heatMap';
import { getPlacementCellIndex } from '../../domain/kinds/distanceKick';

export function PlacementHeatMap({ reps, onPressReps }) {
  const { t } = useTranslation();
  const heatMap = useMemo(() => computeHeatMap(reps, getPlacementCellIndex), [reps]);
  if (heatMap.maxCount === 0)
    return <ChartPlaceholder icon="grid" message={t('charts.noPlacements')} />;

  return <LandingGrid heatMap={heatMap} onPressReps={onPressReps} />;
}
