import { range } from 'd3-array';
import { Fragment, memo } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '../../theme/typography';
import { CROSSBAR_Y, END_ZONE_HEIGHT } from './fieldGeometry';

const MIDFIELD_YARD_LINE = 50;
const NUMBER_INSET = 26;

function getPaintedNumber(yardLine) {
  return MIDFIELD_YARD_LINE - Math.abs(MIDFIELD_YARD_LINE - yardLine);
}

// SVG content: turf, yard lines, hash marks and goalposts.
export const FieldBackground = memo(function FieldBackground({ geometry }) {
  const { colors } = useTheme();
  const { width, height, maxYardLine, centerX, halfPostWidth, pointsPerYard, getY, getHashX } =
    geometry;
  const yardLineLimit = maxYardLine + 8;
  const yardLinesPath = range(5, yardLineLimit, 5)
    .map((yardLine) => `M0 ${getY(yardLine)}H${width}`)
    .join('');
  const hashMarksPath = range(1, yardLineLimit)
    .flatMap((yardLine) => ['L', 'R'].map((hash) => `M${getHashX(hash) - 4} ${getY(yardLine)}h8`))
    .join('');

  return (
    <>
      <Rect width={width} height={height} fill={colors.turf} />
      {range(0, yardLineLimit, 20).map((yardLine) => (
        <Rect
          key={yardLine}
          y={getY(yardLine)}
          width={width}
          height={10 * pointsPerYard}
          fill={colors.turfStripe}
        />
      ))}
      <Rect width={width} height={END_ZONE_HEIGHT} fill={colors.endZone} />
      <Path d={yardLinesPath} stroke={colors.onTurf} strokeOpacity={0.2} />
      <Path d={hashMarksPath} stroke={colors.onTurf} strokeOpacity={0.4} />
      <Path d={`M0 ${END_ZONE_HEIGHT}H${width}`} stroke={colors.onTurf} strokeWidth={3} />
      {range(10, maxYardLine + 1, 10).map((yardLine) => (
        <Fragment key={yardLine}>
          {[NUMBER_INSET, width - NUMBER_INSET].map((x) => (
            <SvgText
              key={x}
              x={x}
              y={getY(yardLine) + 5}
              fill={colors.onTurf}
              fontFamily={fontFamilies.condensed}
              fontSize={14}
              textAnchor="middle"
            >
              {getPaintedNumber(yardLine)}
            </SvgText>
          ))}
        </Fragment>
      ))}
      <Path
        d={`M${centerX - halfPostWidth} 9V${CROSSBAR_Y}h${2 * halfPostWidth}V9M${centerX} ${CROSSBAR_Y}v13`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
});
