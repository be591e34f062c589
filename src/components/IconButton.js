import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// color and background are colour roles.
export function IconButton({
  icon,
  label,
  color = 'primary',
  background,
  iconSize,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
