import { StyleSheet, View } from 'react-native';

import { joinTexts } from './formatter';
import { Text } from './Text';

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

// Columns line up between rows, and grow or wrap only for a value that does not fit.
function getColumnStyle(figureIndex, figureCount) {
  if (figureCount > 3) return styles.halfColumn;
  return figureIndex === figureCount - 1 ? styles.lastColumn : styles.column;
}

// figures is [{ label, text, unit, isWord }].
export function FigureRow({ figures, isOnAppBar = false }) {
  const color = isOnAppBar ? 'onAppBar' : 'text';
  const secondaryColor = isOnAppBar ? 'onAppBarSecondary' : 'textSecondary';

  return (
    <View style={styles.row}>
      {figures.map((figure, figureIndex) => (
        <View
          key={figure.label}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={getColumnStyle(figureIndex, figures.length)}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  column: { flexGrow: 1, minWidth: '28%', paddingRight: 6 },
  lastColumn: { flexGrow: 1, minWidth: '22%' },
  word: { fontSize: 26 },
  halfColumn: { minWidth: '50%', paddingRight: 6 },
  // The label wraps inside the column and does not add to its width.
  labelRow: { flexDirection: 'row' },
  label: { flexGrow: 1, width: 0 },
});
