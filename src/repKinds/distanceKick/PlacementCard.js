import { useTranslation } from 'react-i18next';

import { Card } from '../../components';
import { getRecordedValues } from '../../domain/statistics';
import { PlacementHeatMap } from './PlacementHeatMap';

export function PlacementCard({ reps, onPressReps }) {
  const { t } = useTranslation();

  return (
    <Card
      title={t(`chartTitles.${reps[0].kind}`)}
      caption={t('counts.reps', { count: getRecordedValues(reps, 'placementCol').length })}
    >
      <PlacementHeatMap reps={reps} onPressReps={onPressReps} />
    </Card>
  );
}
