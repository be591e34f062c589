import { createWordFigure } from '../../components';
import { computeHangtimeRatio, hasHangtimeRatio } from '../../domain/advancedStats';
import { computeDistanceKickStats } from '../../domain/kinds/distanceKick';
import { computeMean, computeSampleDeviation } from '../../domain/statistics';
import { distanceKickRepKind, getAverageFigures } from '../distanceKick';
import { PuntCharts } from './PuntCharts';
import { PuntPanel } from './PuntPanel';

export const puntRepKind = {
  ...distanceKickRepKind,
  Panel: PuntPanel,
  AdvancedCharts: PuntCharts,

  squadColumns: [
    ...distanceKickRepKind.squadColumns,
    {
      id: 'hangtimeRatio',
      measure: 'time',
      isCounted: hasHangtimeRatio,
      computeValue: computeHangtimeRatio,
      requiresPremium: true,
    },
  ],

  // Short punts have a higher ratio, so the average distance stands beside it.
  getAdvancedFigures: (reps, { t, units, createFigure }) => [
    createFigure(t('stats.hangtimeRatio', { units }), computeHangtimeRatio(reps, units), 'time'),
    createFigure(t('stats.averageDistance'), computeMean(reps, 'distance'), 'averageDistance'),
    createFigure(
      t('stats.hangtimeConsistency'),
      computeSampleDeviation(reps, 'hangtime'),
      'timeDeviation',
    ),
    createFigure(
      t('stats.distanceConsistency'),
      computeSampleDeviation(reps, 'distance'),
      'distanceDeviation',
    ),
  ],

  getRepFigures(rep, formatter) {
    const { t } = formatter;
    const direction = rep.direction && t(`directions.${rep.direction}`);
    return [
      ...distanceKickRepKind.getRepFigures(rep, formatter),
      createWordFigure(t('fields.direction'), direction),
    ];
  },

  getSummaryFigures(reps, formatter) {
    const { t, createFigure } = formatter;
    const stats = computeDistanceKickStats(reps);
    return [
      ...getAverageFigures(stats, formatter),
      createFigure(t('stats.inside20'), stats.inside20Count, 'count'),
    ];
  },

  getOverviewFigures(reps, { t, createFigure }) {
    const stats = computeDistanceKickStats(reps);
    return [
      createFigure(t('stats.puntDistance'), stats.averageDistance, 'averageDistance'),
      createFigure(t('stats.puntHangtime'), stats.averageHangtime, 'time'),
      createFigure(t('stats.inside20'), stats.inside20Count, 'count'),
    ];
  },
};
