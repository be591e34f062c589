import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: {
    normal: { background: 'surface', border: 'outline', content: 'text' },
    selected: { background: 'primary', content: 'onPrimary' },
  },
  turf: {
    normal: { background: 'translucentFill', content: 'onTurf' },
    selected: { background: 'onTurf', content: 'endZone' },
  },
  appBar: {
    normal: { background: 'appBarChip', content: 'onAppBar' },
    selected: { background: 'onAppBar', content: 'appBar' },
  },
};

// variant names the background behind the chip. Pass isSelected together with the role 'radio' or 'checkbox'.
export function Chip({
  label,
  athlete,
  icon,
  trailingIcon,
  variant = 'surface',
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const {
    background,
    border = background,
    content,
  } = VARIANT_COLORS[variant][isSelected ? 'selected' : 'normal'];

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      style={[
        styles.chip,
        athlete && styles.chipWithAvatar,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {athlete && <Avatar athlete={athlete} />}
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text variant="bodyStrong" color={content} numberOfLines={1} isCompact style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: 20,
    borderWidth: 1,
  },
  chipWithAvatar: { maxWidth: 180, paddingLeft: 5 },
  label: { flexShrink: 1, fontSize: 15 },
});
