import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

// Icons are decorative: the control around one carries the label. color is a colour role.
export function Icon({ name, size = 24, color = 'textSecondary' }) {
  const { colors } = useTheme();

  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
