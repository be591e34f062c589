import { Card, FigureRow, useFormatter } from '../../components';
import { SplitBars } from '../../components/charts/BarList';
import { LACES } from '../../domain/kinds/snap';
import { computeSplit, getRecordedValues } from '../../domain/statistics';
import { getSnapFigures } from './figures';
import { TargetHeatMap } from './TargetHeatMap';

export function SnapAnalytics({ title, reps, onPressReps }) {
  const formatter = useFormatter();

  return (
    <Card title={title} caption={formatter.t('counts.reps', { count: reps.length })}>
      <FigureRow figures={getSnapFigures(reps, formatter)} />
      <TargetHeatMap reps={reps} onPressReps={onPressReps} />
      <SplitBars
        split={computeSplit(getRecordedValues(reps, 'laces'), LACES)}
        labelPrefix="laces"
      />
    </Card>
  );
}
