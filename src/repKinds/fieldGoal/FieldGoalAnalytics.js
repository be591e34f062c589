import { Card, FigureRow, useFormatter } from '../../components';
import { BarList } from '../../components/charts/BarList';
import { SprayChart } from '../../components/charts/SprayChart';
import { computeRatesByBand } from '../../domain/fieldGoalTendencies';
import { getAnalyticsFigures } from './figures';
import { HashRateTable } from './HashRateTable';
import { MissTendencyCard } from './MissTendencyCard';

export function FieldGoalAnalytics({ reps, onPressReps }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const bandRows = computeRatesByBand(reps).map(
    ({ bandId, percentage, madeCount, attemptCount }) => ({
      label: t(`distanceBands.${bandId}`),
      percentage,
      detail: `${madeCount}/${attemptCount}`,
    }),
  );

  return (
    <>
      <Card title={t('analytics.byDistance')}>
        <BarList rows={bandRows} color="made" />
      </Card>
      <Card title={t('charts.sprayChart')}>
        <FigureRow figures={getAnalyticsFigures(reps, formatter)} />
        <SprayChart reps={reps} onPressReps={onPressReps} />
      </Card>
      <Card title={t('analytics.byHash')}>
        <HashRateTable reps={reps} onPressReps={onPressReps} />
      </Card>
      <MissTendencyCard reps={reps} />
    </>
  );
}
