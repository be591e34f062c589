import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { ON_TARGET_CELL, TARGET_CELL_COUNT, TARGET_COLUMN_COUNT } from '../../domain/kinds/snap';
import { CARD_RADIUS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { GridCell } from './GridCell';

// A standing punter and a kneeling holder, by snapKind, in a 100 × 100 view box.
const RECEIVER_PATHS = {
  punt: 'M50 -5a9.5 9.5 0 100 19 9.5 9.5 0 000-19zM35 15h30q11 1 13 17l-8 16v52H54l-4-14-4 14H30V48l-8-16q2-16 13-17z',
  fg: 'M58 6a10 10 0 100 20 10 10 0 000-20zM47 27h22q10 2 10 15l-5 30v18h16v10H58V80H38v20H23V72q0-7 8-7h13l-7-22q0-14 10-16z',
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
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RECEIVER_PATHS[snapKind]} fill={colors.endZone} />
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
