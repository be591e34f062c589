import { createWordFigure, joinTexts } from '../../components';
import { SnapTarget } from '../../components/charts/SnapTarget';
import { getRepCategory } from '../../domain/categories';
import { computeSnapStats, ON_TARGET_CELL } from '../../domain/kinds/snap';
import { createAverageColumn } from '../squadColumns';
import { getSnapFigures } from './figures';
import { SnapAnalytics } from './SnapAnalytics';
import { SnapPanel, SnapStopwatch } from './SnapPanel';
import { TargetHeatMap } from './TargetHeatMap';

function formatAccuracy({ accuracyCell }, t) {
  return accuracyCell === null ? null : t(`accuracyCells.${accuracyCell}`);
}

export const snapRepKind = {
  Panel: SnapPanel,
  FixedControls: SnapStopwatch,
  RepDrawing: ({ rep }) => <SnapTarget snapKind={rep.snapKind} selectedIndex={rep.accuracyCell} />,
  SessionChart: TargetHeatMap,
  Analytics: SnapAnalytics,
  getSummaryFigures: getSnapFigures,
  getAnalyticsFigures: getSnapFigures,
  trend: { measure: 'time', isLowerBetter: true },

  squadColumns: [
    { ...createAverageColumn('snapTime', 'time'), isLowerBetter: true },
    {
      id: 'onTarget',
      measure: 'percentage',
      isCounted: (rep) => rep.accuracyCell !== null,
      computeValue: (reps) => computeSnapStats(reps).onTargetPercentage,
    },
    {
      id: 'goodLaces',
      measure: 'percentage',
      isCounted: (rep) => rep.laces !== null,
      computeValue: (reps) => computeSnapStats(reps).goodLacesPercentage,
    },
  ],

  describeRep(rep, { t, formatOptionalValue }) {
    const time = formatOptionalValue(rep.snapTime, 'time');
    const accuracy = formatAccuracy(rep, t);
    return {
      title: time ?? t('stats.untimed'),
      detail: rep.laces && t(`laces.${rep.laces}`),
      badge: accuracy && {
        label: accuracy,
        tone: rep.accuracyCell === ON_TARGET_CELL ? 'made' : 'primary',
      },
      summary: joinTexts([time, accuracy?.toLowerCase()], ', '),
    };
  },

  getRepFigures: (rep, { t, createFigure }) => [
    createFigure(t('fields.snapTime'), rep.snapTime, 'time'),
    createWordFigure(t('fields.accuracy'), formatAccuracy(rep, t)),
    createWordFigure(t('fields.snapKind'), t(`sessionTypes.${rep.snapKind}`)),
    createWordFigure(t('fields.laces'), rep.laces && t(`laces.${rep.laces}`)),
  ],

  getOverviewFigures(reps, formatter) {
    const labelKey =
      reps.length > 0 ? `categoryNames.${getRepCategory(reps[0])}` : 'fields.snapTime';
    return getSnapFigures(reps, formatter, formatter.t(labelKey));
  },

  getHeadline(reps, { t, formatValue }) {
    const { averageSnapTime, onTargetPercentage } = computeSnapStats(reps);
    return {
      value: formatValue(averageSnapTime, 'time'),
      detail:
        onTargetPercentage === null
          ? t('counts.reps', { count: reps.length })
          : t('stats.onTargetValue', { value: formatValue(onTargetPercentage, 'percentage') }),
    };
  },
};
