import { computeFieldGoalStats } from '../../domain/kinds/fieldGoal';

export function getFieldGoalFigures(reps, { t, createFigure, formatValue }) {
  const stats = computeFieldGoalStats(reps);
  return [
    {
      label: t('stats.made'),
      text: `${stats.madeCount}/${stats.attemptCount}`,
      unit: `(${formatValue(stats.percentage, 'percentage')})`,
    },
    createFigure(t('stats.longest'), stats.longestMake, 'distance'),
    createFigure(t('fields.opTime'), stats.averageOpTime, 'time'),
  ];
}
