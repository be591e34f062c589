import { computeSnapStats } from '../../domain/kinds/snap';

export function getSnapFigures(reps, { t, createFigure }, timeLabel = t('fields.snapTime')) {
  const stats = computeSnapStats(reps);
  return [
    createFigure(timeLabel, stats.averageSnapTime, 'time'),
    createFigure(t('stats.onTarget'), stats.onTargetPercentage, 'percentage'),
    createFigure(t('stats.goodLaces'), stats.goodLacesPercentage, 'percentage'),
  ];
}
