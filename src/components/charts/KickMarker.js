import { useTheme } from 'react-native-paper';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { computeMakeRate } from '../../domain/kinds/fieldGoal';
import { fontFamilies } from '../../theme/typography';

export const MARKER_SIZE = 20;

const CHARACTER_WIDTH = 6;
const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 2.4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

function MarkerShape({ reps }) {
  const { colors } = useTheme();
  const { madeCount, attemptCount } = computeMakeRate(reps);

  if (attemptCount > 1) {
    const text = `${madeCount}/${attemptCount}`;
    const width = text.length * CHARACTER_WIDTH + 12;
    const hasMake = madeCount > 0;
    return (
      <>
        <Rect
          x={-width / 2}
          y={-9}
          width={width}
          height={18}
          rx={hasMake ? 9 : 4}
          fill={hasMake ? colors.onTurf : colors.missMarker}
          stroke={colors.onTurf}
        />
        <SvgText
          y={4.5}
          fill={hasMake ? colors.endZone : colors.onTurf}
          fontFamily={fontFamilies.condensed}
          fontSize={13}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      </>
    );
  }

  if (madeCount === 1) {
    return (
      <>
        <Circle r={MARKER_SIZE / 2} fill={colors.onTurf} />
        <Path d="M-4.5 0l3 3.5 6-7" stroke={colors.madeMarker} {...STROKE_PROPS} />
      </>
    );
  }

  return (
    <>
      <Rect
        x={-9}
        y={-9}
        width={18}
        height={18}
        rx={4}
        fill={colors.missMarker}
        stroke={colors.onTurf}
        strokeWidth={1.5}
      />
      <Path d="M-4 -4l8 8M4 -4l-8 8" stroke={colors.onTurf} {...STROKE_PROPS} />
    </>
  );
}

// SVG content: a circle with a check, a square with a cross, or "3/4" for several kicks.
export function KickMarker({ reps, x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <MarkerShape reps={reps} />
    </G>
  );
}
