import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useLayoutSize } from '../useLayoutSize';
import { FootballShape } from './Football';

// A kick through the goalposts. It fills the size that style gives it.
export function KickIllustration({ style }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 390, height: 240 });
  const getX = (fraction) => fraction * width;
  const getY = (fraction) => fraction * height;
  const postX = getX(0.64);
  const halfPostWidth = getY(0.17);
  const scale = Math.max(0.45, height / 220);

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.frame, style]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.appBar} />
            <Stop offset="0.7" stopColor={colors.skyHorizon} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Path
          d={`M0 ${getY(0.55)}Q${getX(0.5)} ${getY(0.73)} ${width} ${getY(0.55)}V${height}H0z`}
          fill={colors.stands}
        />
        <Rect y={getY(0.75)} width={width} height={getY(0.25)} fill={colors.turfStripe} />
        <Path
          d={[0.75, 0.785, 0.84, 0.915].map((fraction) => `M0 ${getY(fraction)}H${width}`).join('')}
          stroke={colors.onTurf}
          strokeOpacity={0.4}
        />
        <Path
          d={`M${postX - halfPostWidth} ${getY(0.1)}V${getY(0.54)}h${2 * halfPostWidth}V${getY(0.1)}M${postX} ${getY(0.54)}V${getY(0.77)}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={6 * scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d={`M${getX(0.12)} ${getY(0.94)}Q${getX(0.24)} ${getY(0.17)} ${postX - 24 * scale} ${getY(0.25)}`}
          fill="none"
          stroke={colors.onTurf}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        <FootballShape x={postX} y={getY(0.27)} angle={65} scale={1.25 * scale} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
