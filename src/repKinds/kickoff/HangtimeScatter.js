import { extent, merge, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect } from 'react-native-svg';

import { useFormatter } from '../../components';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import {
  createDotsPath,
  GRID_LINE_START,
  PointChart,
  usePlotArea,
} from '../../components/charts/PointChart';
import { LONG_HANGTIME_SEC } from '../../domain/advancedStats';
import { computeScatterDots } from '../../domain/scatter';
import { convertFromYards, convertToYards } from '../../domain/units';

const CHART_HEIGHT = 184;
const TICK_COUNT = 4;
const DOT_RADIUS = 3.5;
const DISTANCE_PADDING = 2;
const HANGTIME_PADDING_SEC = 0.1;

function createScale(values, padding, pixelRange) {
  const [minValue, maxValue] = extent(values);
  return scaleLinear([Math.max(0, minValue - padding), maxValue + padding], pixelRange);
}

export function HangtimeScatter({ reps, onPressReps }) {
  const { t, units, formatValue } = useFormatter();
  const { colors } = useTheme();
  const { xRange, yRange, frameProps } = usePlotArea(CHART_HEIGHT);
  const dots = useMemo(() => computeScatterDots(reps), [reps]);
  if (dots.length === 0)
    return <ChartPlaceholder icon="chart-scatter-plot" message={t('charts.noScatter')} />;

  const getDisplayDistance = (dot) => convertFromYards(dot.distance, units);
  const getX = createScale(dots.map(getDisplayDistance), DISTANCE_PADDING, xRange);
  const getY = createScale(
    [LONG_HANGTIME_SEC, ...dots.map((dot) => dot.hangtime)],
    HANGTIME_PADDING_SEC,
    yRange,
  );
  const points = dots.map((dot) => ({
    ...dot,
    x: getX(getDisplayDistance(dot)),
    y: getY(dot.hangtime),
  }));
  const [, plotTop] = yRange;

  function describePoints(targetPoints) {
    const [{ distance, hangtime }] = targetPoints;
    const count = sum(targetPoints, (point) => point.reps.length);
    return `${formatValue(distance, 'distance')}, ${formatValue(hangtime, 'time')}: ${t('counts.reps', { count })}`;
  }

  return (
    <PointChart
      {...frameProps}
      label={t('analytics.scatter')}
      xTicks={getX.ticks(TICK_COUNT).map((value) => ({
        x: getX(value),
        label: formatValue(convertToYards(value, units), 'distance'),
      }))}
      yTicks={getY
        .ticks(TICK_COUNT)
        .map((value) => ({ y: getY(value), label: formatValue(value, 'time') }))}
      points={points}
      describePoints={describePoints}
      onPressPoints={(targetPoints) => onPressReps(merge(targetPoints.map((point) => point.reps)))}
    >
      <Rect
        x={GRID_LINE_START}
        y={plotTop}
        width={frameProps.width}
        height={getY(LONG_HANGTIME_SEC) - plotTop}
        fill={colors.made}
        fillOpacity={0.14}
      />
      <Path
        d={createDotsPath(
          points.filter((point) => point.hangtime < LONG_HANGTIME_SEC),
          DOT_RADIUS,
        )}
        fill={colors.primary}
        fillOpacity={0.85}
      />
      <Path
        d={createDotsPath(
          points.filter((point) => point.hangtime >= LONG_HANGTIME_SEC),
          DOT_RADIUS,
        )}
        fill={colors.made}
        fillOpacity={0.85}
      />
    </PointChart>
  );
}
