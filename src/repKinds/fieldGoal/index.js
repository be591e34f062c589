import { createWordFigure, joinTexts } from '../../components';
import { SprayChart } from '../../components/charts/SprayChart';
import {
  computeFieldGoalStats,
  computeMakeRate,
  getKickDistance,
} from '../../domain/kinds/fieldGoal';
import { FieldGoalAnalytics } from './FieldGoalAnalytics';
import { FieldGoalPanel } from './FieldGoalPanel';
import { getAnalyticsFigures, getSummaryFigures } from './figures';
import { ResultControls } from './ResultControls';

const LONG_RANGE_YARDS = 40;

const computeMakePercentage = (reps) => computeMakeRate(reps).percentage;

function formatResult({ made, missDir }, t) {
  if (made) return t('fieldGoal.made');
  return missDir ? t(`missDirections.${missDir}`) : t('fieldGoal.miss');
}

export const fieldGoalRepKind = {
  Panel: FieldGoalPanel,
  FixedControls: ResultControls,
  RepDrawing: ({ rep }) => <SprayChart reps={[rep]} />,
  SessionChart: SprayChart,
  Analytics: FieldGoalAnalytics,
  getSummaryFigures,
  getAnalyticsFigures,
  trend: { measure: 'percentage' },

  squadColumns: [
    {
      id: 'made',
      measure: 'percentage',
      isCounted: () => true,
      computeValue: computeMakePercentage,
    },
    {
      id: 'longRange',
      measure: 'percentage',
      isCounted: (rep) => getKickDistance(rep.yardLine) >= LONG_RANGE_YARDS,
      computeValue: computeMakePercentage,
    },
    {
      id: 'longest',
      measure: 'distance',
      isCounted: (rep) => rep.made,
      computeValue: (reps) => computeFieldGoalStats(reps).longestMake,
    },
  ],

  describeRep(rep, { t, formatValue, formatOptionalValue }) {
    const distance = formatValue(getKickDistance(rep.yardLine), 'distance');
    const result = formatResult(rep, t);
    return {
      title: distance,
      detail: joinTexts([
        rep.hash && t(`hashes.${rep.hash}`),
        formatOptionalValue(rep.opTime, 'time'),
      ]),
      badge: { label: result, tone: rep.made ? 'made' : 'error' },
      summary: `${distance}, ${result.toLowerCase()}`,
    };
  },

  getRepFigures: (rep, { t, createFigure }) => [
    createFigure(t('fields.distance'), getKickDistance(rep.yardLine), 'distance'),
    createWordFigure(t('fields.result'), formatResult(rep, t)),
    {
      label: t('fields.yardLine'),
      text: String(rep.yardLine),
      unit: rep.hash && t(`hashes.${rep.hash}`),
    },
    createFigure(t('fields.opTime'), rep.opTime, 'time'),
  ],

  getOverviewFigures(reps, { t, createFigure }) {
    const stats = computeFieldGoalStats(reps);
    return [
      createFigure(t('categories.fg'), stats.percentage, 'percentage'),
      createFigure(t('stats.longestMake'), stats.longestMake, 'distance'),
    ];
  },

  getHeadline(reps, { t, formatValue }) {
    const makeRate = computeMakeRate(reps);
    return {
      value: formatValue(makeRate.percentage, 'percentage'),
      detail: t('stats.madeFraction', makeRate),
    };
  },
};
