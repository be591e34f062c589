import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { BUTTON_HEIGHT, CARD_RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import { joinTexts } from './formatter';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  accent: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
};

// Paper's Button truncates its label to one line, which hides the action at large font scales.
export function Button({
  label,
  labelSuffix,
  icon,
  variant = 'accent',
  isSmall = false,
  isLoading = false,
  numberOfLines,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const textVariant = isSmall ? 'bodyStrong' : 'button';

  return (
    <Touchable
      aria-label={joinTexts([label, labelSuffix], ' ')}
      isBusy={isLoading}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 20 : 24} color={content} />}
      <Text
        variant={textVariant}
        color={content}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
        {labelSuffix && (
          <Text
            variant={textVariant}
            color={content}
            style={styles.labelSuffix}
          >{` ${labelSuffix}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
  },
  smallButton: { minHeight: TOUCH_TARGET_SIZE, gap: 6, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  labelSuffix: { fontFamily: fontFamilies.medium },
});
