import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ON_TARGET_CELL, TARGET_CELL_COUNT, TARGET_COLUMN_COUNT } from '../../domain/kinds/snap';
import { CARD_RADIUS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { GridCell } from './GridCell';

// A standing punter and a kneeling holder, by snapKind, in a view box that is 100 units high.
const RECEIVER_SHAPES = {
  punt: {
    head: { cx: 50, cy: 9 },
    torso: 'M39 27h22l-3 36H42z',
    limbs: 'M37 27L27 43l15 8M63 27l10 16-15 8M43 63l-3 40M57 63l3 40',
  },
  fg: {
    head: { cx: 56, cy: 17 },
    torso: 'M48 35h19l-2 34H54z',
    limbs: 'M46 35L37 46l8 6M69 35l7 15-18 3M55 70L31 71l-1 25M63 70l-2 25h22',
  },
};

const LABELLED_CELLS = [1, 3, 5, 7];

function CellHint({ cellIndex }) {
  const { t } = useTranslation();

  if (cellIndex === ON_TARGET_CELL) {
    return (
      <View style={styles.hands}>
        <Icon name="hand-back-left" size={28} color="onTurf" />
        <Icon name="hand-back-right" size={28} color="onTurf" />
      </View>
    );
  }
  if (!LABELLED_CELLS.includes(cellIndex)) return null;

  return (
    <Text variant="chartLabel" color="onTurf" isCompact style={styles.hint}>
      {t(`accuracyCells.${cellIndex}`)}
    </Text>
  );
}

// The receiver's hands as the snapper sees them. cellProps are those of GridCell.
export function SnapTarget({ snapKind, ...cellProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { head, torso, limbs } = RECEIVER_SHAPES[snapKind];

  return (
    <View
      role="group"
      aria-label={t('fields.accuracy')}
      style={[styles.target, { backgroundColor: colors.turf }]}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="10 0 80 100"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <G
          fill={colors.silhouette}
          stroke={colors.silhouette}
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle {...head} r={4.5} />
          <Path d={torso} />
          <Path d={limbs} fill="none" />
        </G>
      </Svg>
      <View style={styles.rows}>
        {range(0, TARGET_CELL_COUNT, TARGET_COLUMN_COUNT).map((firstCellIndex) => (
          <View key={firstCellIndex} style={styles.row}>
            {range(firstCellIndex, firstCellIndex + TARGET_COLUMN_COUNT).map((cellIndex) => (
              <GridCell
                key={cellIndex}
                cellIndex={cellIndex}
                label={t(`accuracyCells.${cellIndex}`)}
                style={[
                  styles.cell,
                  {
                    borderColor:
                      cellIndex === ON_TARGET_CELL ? colors.onTurf : colors.turfCellOutline,
                  },
                ]}
                {...cellProps}
              >
                <CellHint cellIndex={cellIndex} />
              </GridCell>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: 184, overflow: 'hidden', borderRadius: CARD_RADIUS },
  rows: { flex: 1, width: '74%', alignSelf: 'center', gap: 5, paddingVertical: 12 },
  row: { flex: 1, flexDirection: 'row', gap: 5 },
  cell: { borderRadius: 14, borderWidth: 1.5 },
  hands: { flexDirection: 'row', gap: 2 },
  hint: { fontSize: 15, lineHeight: 18, textTransform: 'uppercase' },
});
