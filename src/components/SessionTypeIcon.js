import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

const ICON_PATHS = {
  fg: 'M5 3v10h14V3M12 13v8',
  kickoff: 'M10 18C6.5 13 7.5 6 12 2.5 16.5 6 17.5 13 14 18M12 8.5v4.5M8 21.5l1-3.5h6l1 3.5z',
  punt: 'M3 21C4 11 7 4 11 4s7 6 8.5 13M15.5 14.5l4 3 2.5-4.5',
  snap: 'M12 4a8 8 0 100 16 8 8 0 000-16zM12 9a3 3 0 100 6 3 3 0 000-6zM12 1.5V6M12 18v4.5M1.5 12H6M18 12h4.5',
  mixed: 'M4 4h6v6H4zM14 14h6v6h-6zM17 4a3 3 0 100 6 3 3 0 000-6zM7 14a3 3 0 100 6 3 3 0 000-6z',
};

export function SessionTypeIcon({ type, size = 26, color = 'primary' }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[type]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
