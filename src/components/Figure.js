import { StyleSheet, View } from 'react-native';

import { joinTexts } from './formatter';
import { Text } from './Text';

const MAX_COLUMN_COUNT = 3;

export function ValueText({
  text,
  unit,
  variant = 'statistic',
  color = 'text',
  unitColor = 'textSecondary',
  ...textProps
}) {
  return (
    <Text variant={variant} color={color} numberOfLines={1} isCompact {...textProps}>
      {text}
      {Boolean(unit) && (
        <Text
          variant={variant === 'stopwatch' ? 'heading' : 'secondaryStrong'}
          color={unitColor}
          isCompact
          style={styles.unit}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}

export function describeFigure({ label, text, unit }) {
  return `${label}: ${joinTexts([text, unit], ' ')}`;
}

// figures is [{ label, text, unit, isWord }].
export function FigureRow({ figures, isOnAppBar = false }) {
  const color = isOnAppBar ? 'onAppBar' : 'text';
  const secondaryColor = isOnAppBar ? 'onAppBarSecondary' : 'textSecondary';

  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={figures.length > MAX_COLUMN_COUNT ? styles.halfColumn : styles.column}
        >
          <ValueText
            text={figure.text}
            unit={figure.unit}
            color={color}
            unitColor={secondaryColor}
            style={figure.isWord && styles.word}
          />
          <View style={styles.labelRow}>
            <Text variant="secondary" color={secondaryColor} isCompact style={styles.label}>
              {figure.label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A nested Text with a smaller line height would clip the value on Android.
  unit: { lineHeight: undefined },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1 },
  word: { fontSize: 26 },
  halfColumn: { minWidth: '48%' },
  // The label wraps inside its column, so columns are equal unless a value exceeds minWidth.
  labelRow: { minWidth: 72, flexDirection: 'row' },
  label: { flexGrow: 1, width: 0 },
});
