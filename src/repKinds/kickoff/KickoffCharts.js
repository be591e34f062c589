import { useTranslation } from 'react-i18next';

import { Card } from '../../components';
import { PlacementCard } from '../distanceKick/PlacementCard';
import { HangtimeScatter } from './HangtimeScatter';

export function KickoffCharts({ reps, onPressReps }) {
  const { t } = useTranslation();

  return (
    <>
      <PlacementCard reps={reps} onPressReps={onPressReps} />
      <Card title={t('analytics.scatter')}>
        <HangtimeScatter reps={reps} onPressReps={onPressReps} />
      </Card>
    </>
  );
}
