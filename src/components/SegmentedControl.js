import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

// options is [{ value, label, accessibilityLabel }]. With isOptional, pressing the selected segment
// calls onChange(null).
export function SegmentedControl({ label, options, value, onChange, isOptional = false }) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(isSelected && isOptional ? null : option.value)}
            style={[
              styles.segment,
              options.length > 3 && styles.contentWidthSegment,
              !option.label.includes(' ') && styles.singleWordSegment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
              isCompact
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: CARD_RADIUS },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: CARD_RADIUS - TRACK_PADDING,
  },
  contentWidthSegment: { flexBasis: 'auto' },
  singleWordSegment: { flexShrink: 0 },
});
