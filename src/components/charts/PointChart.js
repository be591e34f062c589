import { groups, mean } from 'd3-array';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '../../theme/typography';
import { Touchable } from '../Touchable';
import { useLayoutSize } from '../useLayoutSize';

const PLOT_INSETS = { left: 50, right: 14, top: 10, bottom: 26 };
export const GRID_LINE_START = 40;
const TARGET_SIZE = 32;

// Returns the pixel ranges of a chart's scales, and the props to pass to its PointChart.
export function usePlotArea(height) {
  const [{ width }, onLayout] = useLayoutSize({ width: 326, height });

  return {
    xRange: [PLOT_INSETS.left, width - PLOT_INSETS.right],
    yRange: [height - PLOT_INSETS.bottom, PLOT_INSETS.top],
    frameProps: { width, height, onLayout },
  };
}

// One SVG path of many dots, so that the element count does not grow with the data.
export function createDotsPath(points, radius) {
  const circle = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return points.map(({ x, y }) => `M${x - radius} ${y}${circle}`).join('');
}

function Axes({ width, height, xTicks, yTicks }) {
  const { colors } = useTheme();
  const textProps = {
    fill: colors.textSecondary,
    fontFamily: fontFamilies.condensed,
    fontSize: 13,
  };

  return (
    <>
      {yTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line x1={GRID_LINE_START} x2={width} y1={y} y2={y} stroke={colors.surfaceVariant} />
          <SvgText y={y + 4} {...textProps}>
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ x, label, anchor = 'middle' }) => (
        <SvgText key={x} x={x} y={height - 4} textAnchor={anchor} {...textProps}>
          {label}
        </SvgText>
      ))}
    </>
  );
}

// Draws the axes and children (SVG content), and makes points ([{ x, y }]) pressable. Points closer
// together than a finger share one target, so describePoints and onPressPoints receive an array.
export function PointChart({
  label,
  width,
  height,
  onLayout,
  xTicks,
  yTicks,
  points,
  describePoints,
  onPressPoints,
  children,
}) {
  const targets = groups(
    points,
    ({ x, y }) => `${Math.floor(x / TARGET_SIZE)},${Math.floor(y / TARGET_SIZE)}`,
  );

  return (
    <View role="group" aria-label={label} onLayout={onLayout} style={{ height }}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Axes width={width} height={height} xTicks={xTicks} yTicks={yTicks} />
        {children}
      </Svg>
      {targets.map(([key, targetPoints]) => (
        <Touchable
          key={key}
          aria-label={describePoints(targetPoints)}
          hitSlop={8}
          onPress={() => onPressPoints(targetPoints)}
          style={[
            styles.target,
            { left: mean(targetPoints, ({ x }) => x), top: mean(targetPoints, ({ y }) => y) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    margin: -TARGET_SIZE / 2,
  },
});
