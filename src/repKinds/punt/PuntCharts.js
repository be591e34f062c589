import { useTranslation } from 'react-i18next';

import { Card } from '../../components';
import { SplitBars } from '../../components/charts/BarList';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { computeDirectionSplit } from '../../domain/advancedStats';
import { roundHalfUp } from '../../domain/statistics';
import { PlacementCard } from '../distanceKick/PlacementCard';

function formatDirectionDifference(leftMinusRight, t) {
  const count = roundHalfUp(Math.abs(leftMinusRight));
  if (count === 0) return t('analytics.evenSplit');
  return leftMinusRight > 0
    ? t('analytics.leansLeft', { count })
    : t('analytics.leansRight', { count });
}

export function PuntCharts({ reps, onPressReps }) {
  const { t } = useTranslation();
  const { split, leftMinusRight } = computeDirectionSplit(reps);
  const hasDirections = leftMinusRight !== null;

  return (
    <>
      <Card
        title={t('analytics.netDirection')}
        caption={hasDirections && formatDirectionDifference(leftMinusRight, t)}
      >
        {hasDirections ? (
          <SplitBars split={split} labelPrefix="directions" />
        ) : (
          <ChartPlaceholder icon="arrow-decision-outline" message={t('charts.noDirections')} />
        )}
      </Card>
      <PlacementCard reps={reps} onPressReps={onPressReps} />
    </>
  );
}
