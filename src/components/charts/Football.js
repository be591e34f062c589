import { useTheme } from 'react-native-paper';
import Svg, { G, Path } from 'react-native-svg';

// An SVG group: an upright ball, 28 units long at scale 1, centred on (x, y).
export function FootballShape({ x = 0, y = 0, angle = 0, scale = 1 }) {
  const { colors } = useTheme();

  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      stroke={colors.onTurf}
      strokeWidth={1.3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M0 -14C11 -7 11 7 0 14C-11 7 -11 -7 0 -14z" fill={colors.ball} />
      <Path d="M0 -6V6M-2.5 -3.5h5M-2.5 0h5M-2.5 3.5h5" fill="none" />
    </G>
  );
}

export function FootballIcon() {
  return (
    <Svg width={30} height={30} viewBox="-15 -15 30 30">
      <FootballShape angle={40} />
    </Svg>
  );
}
