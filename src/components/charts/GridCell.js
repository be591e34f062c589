import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useFormatter } from '../LocalizationProvider';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FootballIcon } from './Football';

// Without onChange the cell only shows the selection. Pressing the selected cell clears it.
function SelectionCell({ cellIndex, label, selectedIndex, onChange, style, children }) {
  const { colors } = useTheme();
  const isSelected = cellIndex === selectedIndex;
  const roleProps = onChange
    ? {
        role: 'radio',
        'aria-checked': isSelected,
        hitSlop: 3,
        onPress: () => onChange(isSelected ? null : cellIndex),
      }
    : { role: 'img', 'aria-hidden': !isSelected };

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.cell,
        { backgroundColor: isSelected ? colors.accent : colors.turfCell },
        style,
      ]}
      {...roleProps}
    >
      {isSelected ? <FootballIcon /> : children}
    </Touchable>
  );
}

function HeatCell({ cellIndex, label, heatMap, onPressReps, style }) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const reps = heatMap.repsByCell.get(cellIndex);
  if (!reps) return <SelectionCell cellIndex={cellIndex} style={style} />;

  const levelIndex = Math.ceil((reps.length / heatMap.maxCount) * colors.heatLevels.length) - 1;
  const { fill, text } = colors.heatLevels[levelIndex];

  return (
    <Touchable
      role={onPressReps ? 'button' : 'img'}
      aria-label={`${label}: ${t('counts.reps', { count: reps.length })}`}
      hitSlop={3}
      onPress={onPressReps && (() => onPressReps(reps))}
      style={[styles.cell, { backgroundColor: fill }, style]}
    >
      <Text
        variant="titleSmall"
        isCompact
        numberOfLines={1}
        style={[styles.count, { color: text }]}
      >
        {reps.length}
      </Text>
    </Touchable>
  );
}

// A grid takes either heatMap and onPressReps, or selectedIndex and onChange.
export function GridCell(props) {
  return props.heatMap ? <HeatCell {...props} /> : <SelectionCell {...props} />;
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  count: { fontSize: 18 },
});
