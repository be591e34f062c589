import { computeFieldGoalStats } from '../../domain/kinds/fieldGoal';

function getSecondaryFigures(stats, { t, createFigure }) {
  return [
    createFigure(t('stats.longest'), stats.longestMake, 'distance'),
    createFigure(t('fields.opTime'), stats.averageOpTime, 'time'),
  ];
}

export function getSummaryFigures(reps, formatter) {
  const { t, formatValue } = formatter;
  const stats = computeFieldGoalStats(reps);
  const madeFigure = {
    label: t('stats.made'),
    text: `${stats.madeCount}/${stats.attemptCount}`,
    unit: `(${formatValue(stats.percentage, 'percentage')})`,
  };
  return [madeFigure, ...getSecondaryFigures(stats, formatter)];
}

// A season's fraction is too wide to be the value, so it goes into the label.
export function getAnalyticsFigures(reps, formatter) {
  const { t, createFigure } = formatter;
  const stats = computeFieldGoalStats(reps);
  return [
    createFigure(t('stats.madeFraction', stats), stats.percentage, 'percentage'),
    ...getSecondaryFigures(stats, formatter),
  ];
}
