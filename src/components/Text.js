import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';
import { textVariants } from '../theme/typography';

const MAX_FONT_SCALE = 2;

// color is a colour role. isCompact limits the font scale inside a control of fixed size.
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isCompact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
