import { computeLongHangtimeShare } from '../../domain/advancedStats';
import { computeDistanceKickStats } from '../../domain/kinds/distanceKick';
import { computeSampleDeviation } from '../../domain/statistics';
import { distanceKickRepKind, getAverageFigures } from '../distanceKick';
import { KickoffCharts } from './KickoffCharts';
import { KickoffPanel } from './KickoffPanel';

export const kickoffRepKind = {
  ...distanceKickRepKind,
  Panel: KickoffPanel,
  AdvancedCharts: KickoffCharts,

  squadColumns: [
    ...distanceKickRepKind.squadColumns,
    {
      id: 'longHangtime',
      measure: 'percentage',
      isCounted: (rep) => rep.hangtime !== null,
      computeValue: computeLongHangtimeShare,
      requiresPremium: true,
    },
  ],

  getAdvancedFigures: (reps, { t, createFigure }) => [
    createFigure(t('stats.consistency'), computeSampleDeviation(reps, 'hangtime'), 'timeDeviation'),
    createFigure(t('stats.longHangtime'), computeLongHangtimeShare(reps), 'percentage'),
    createFigure(
      t('stats.endZone'),
      computeDistanceKickStats(reps).endZonePercentage,
      'percentage',
    ),
  ],

  getSummaryFigures(reps, formatter) {
    const { t, createFigure } = formatter;
    const stats = computeDistanceKickStats(reps);
    return [
      ...getAverageFigures(stats, formatter),
      createFigure(t('stats.endZone'), stats.endZonePercentage, 'percentage'),
    ];
  },

  getOverviewFigures(reps, { t, createFigure }) {
    const stats = computeDistanceKickStats(reps);
    return [
      createFigure(t('stats.kickoffHangtime'), stats.averageHangtime, 'time'),
      createFigure(t('stats.kickoffDistance'), stats.averageDistance, 'averageDistance'),
    ];
  },
};
