// The parts of a registry entry that kickoffs and punts share.
import { useTranslation } from 'react-i18next';

import { Card, FigureRow, joinTexts, Stopwatch, useFormatter } from '../../components';
import { LandingGrid } from '../../components/charts/LandingGrid';
import { computeDistanceKickStats, getPlacementCellIndex } from '../../domain/kinds/distanceKick';
import { computeSampleDeviation } from '../../domain/statistics';
import { createAverageColumn } from '../squadColumns';
import { PlacementHeatMap } from './PlacementHeatMap';

function HangtimeStopwatch({ rep, onChange, onRunningChange }) {
  const { t } = useTranslation();

  return (
    <Stopwatch
      label={t('fields.hangtime')}
      value={rep.hangtime}
      onChange={(hangtime) => onChange({ hangtime })}
      onRunningChange={onRunningChange}
    />
  );
}

export function getAverageFigures(stats, { t, createFigure }) {
  return [
    createFigure(t('stats.averageDistance'), stats.averageDistance, 'averageDistance'),
    createFigure(t('stats.averageHangtime'), stats.averageHangtime, 'time'),
  ];
}

function getAnalyticsFigures(reps, formatter) {
  const { t, createFigure } = formatter;
  return [
    ...getAverageFigures(computeDistanceKickStats(reps), formatter),
    createFigure(t('stats.reps'), reps.length, 'count'),
  ];
}

function AveragesCard({ title, reps }) {
  const formatter = useFormatter();

  return (
    <Card title={title}>
      <FigureRow figures={getAnalyticsFigures(reps, formatter)} />
    </Card>
  );
}

export const distanceKickRepKind = {
  FixedControls: HangtimeStopwatch,
  RepDrawing: ({ rep }) => <LandingGrid selectedIndex={getPlacementCellIndex(rep)} />,
  SessionChart: PlacementHeatMap,
  Analytics: AveragesCard,
  getAnalyticsFigures,
  trend: { measure: 'time' },

  squadColumns: [
    createAverageColumn('distance', 'averageDistance'),
    createAverageColumn('hangtime', 'time'),
    {
      id: 'consistency',
      measure: 'timeDeviation',
      isCounted: (rep) => rep.hangtime !== null,
      computeValue: (reps) => computeSampleDeviation(reps, 'hangtime'),
      isLowerBetter: true,
      requiresPremium: true,
    },
  ],

  describeRep(rep, { t, formatOptionalValue }) {
    const values = [
      formatOptionalValue(rep.distance, 'distance'),
      formatOptionalValue(rep.hangtime, 'time'),
    ];
    return {
      title: joinTexts(values),
      detail: joinTexts([
        rep.placementBand !== null && t(`landingGrid.bands.${rep.placementBand}`),
        rep.direction && t(`directions.${rep.direction}`),
      ]),
      badge: null,
      summary: joinTexts(values, ', '),
    };
  },

  getRepFigures: (rep, { t, createFigure }) => [
    createFigure(t('fields.distance'), rep.distance, 'distance'),
    createFigure(t('fields.hangtime'), rep.hangtime, 'time'),
  ],

  getHeadline(reps, { t, formatValue, formatOptionalValue }) {
    const { averageDistance, averageHangtime } = computeDistanceKickStats(reps);
    const distance = formatOptionalValue(averageDistance, 'averageDistance');
    const repCount = t('counts.reps', { count: reps.length });
    if (averageHangtime === null) return { value: distance, detail: repCount };
    return {
      value: formatValue(averageHangtime, 'time'),
      detail: distance ? t('stats.averageValue', { value: distance }) : repCount,
    };
  },
};
