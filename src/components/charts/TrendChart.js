import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';

import { useFormatter } from '../LocalizationProvider';
import { createDotsPath, PointChart, usePlotArea } from './PointChart';

const CHART_HEIGHT = 148;
const Y_TICK_COUNT = 3;

// The padding keeps identical values from collapsing the axis.
const AXIS_LIMITS = {
  percentage: { padding: 10, max: 100 },
  time: { padding: 0.02, max: Infinity },
};

function createValueScale(values, measure, yRange) {
  const { padding, max } = AXIS_LIMITS[measure];
  const [minValue, maxValue] = extent(values);
  return scaleLinear(
    [Math.max(0, minValue - padding), Math.min(max, maxValue + padding)],
    yRange,
  ).nice(Y_TICK_COUNT);
}

// A point with a null value leaves a gap.
function createLinePath(points) {
  return points
    .map(({ x, y, value }, index) => {
      if (value === null) return '';
      const startsSegment = index === 0 || points[index - 1].value === null;
      return `${startsSegment ? 'M' : 'L'}${x} ${y}`;
    })
    .join('');
}

function getDateTicks(lastIndex) {
  if (lastIndex === 0) return [{ index: 0 }];
  const middleTicks = lastIndex >= 4 ? [{ index: Math.round(lastIndex / 2) }] : [];
  return [{ index: 0, anchor: 'start' }, ...middleTicks, { index: lastIndex, anchor: 'end' }];
}

const hasValue = (point) => point.value !== null;

// trend is a result of computeTrend with at least one value.
export function TrendChart({ label, trend: { sessionGroups, series }, measure, onPressLogs }) {
  const { t, formatDate, formatValue } = useFormatter();
  const { colors } = useTheme();
  const { xRange, yRange, frameProps } = usePlotArea(CHART_HEIGHT);
  const lastIndex = sessionGroups.length - 1;
  const getX = scaleLinear([0, lastIndex], xRange);
  const getY = createValueScale(
    series.flatMap(({ points }) => points.map((point) => point.value)),
    measure,
    yRange,
  );

  const lines = series.map(({ athlete, points }) => ({
    id: athlete.id,
    color: series.length === 1 ? colors.primary : colors.athleteSeries[athlete.colorIndex],
    points: points.map((point) => ({ ...point, x: getX(point.index), y: getY(point.value) })),
  }));
  const getLogs = (points) => points.flatMap((point) => point.logs);

  function describePoints(points) {
    const logs = getLogs(points);
    const valueText =
      logs.length === 1
        ? formatValue(points[0].value, measure)
        : t('counts.sessions', { count: logs.length });
    return `${formatDate(logs[0].session.startedAt)}: ${valueText}`;
  }

  return (
    <PointChart
      {...frameProps}
      label={label}
      xTicks={getDateTicks(lastIndex).map(({ index, anchor }) => ({
        x: getX(index),
        anchor,
        label: formatDate(sessionGroups[index][0].startedAt),
      }))}
      yTicks={getY
        .ticks(Y_TICK_COUNT)
        .map((value) => ({ y: getY(value), label: formatValue(value, measure) }))}
      points={lines.flatMap(({ points }) => points.filter(hasValue))}
      describePoints={describePoints}
      onPressPoints={(points) => onPressLogs(getLogs(points))}
    >
      {lines.map(({ id, color, points }) => (
        <Fragment key={id}>
          <Path
            d={createLinePath(points)}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Path
            d={createDotsPath(points.filter(hasValue), 2.8)}
            fill={colors.surface}
            stroke={color}
            strokeWidth={1.8}
          />
          <Path
            d={createDotsPath(points.filter(hasValue).slice(-1), 5.5)}
            fill={colors.accent}
            stroke={color}
            strokeWidth={2}
          />
        </Fragment>
      ))}
    </PointChart>
  );
}
