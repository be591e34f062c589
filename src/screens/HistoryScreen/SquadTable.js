import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import {
  Avatar,
  Card,
  Icon,
  Text,
  Touchable,
  useFormatter,
  useIsPremium,
  ValueText,
} from '../../components';
import { computeSquadRows, sortSquadRows } from '../../domain/squadComparison';
import { getRepKind } from '../../repKinds';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';

function getBestFirstOrder({ id, isLowerBetter = false }) {
  return { columnId: id, isAscending: isLowerBetter };
}

function ColumnHeader({ column, isLocked, sortOrder, onPress }) {
  const { t, units } = useFormatter();
  const { colors } = useTheme();
  const label = t(`squad.columns.${column.id}`, { units });
  const isSorted = sortOrder.columnId === column.id;

  return (
    <Touchable
      aria-label={isLocked ? t('squad.lockedColumn', { label }) : t('squad.sortBy', { label })}
      aria-selected={isSorted}
      onPress={onPress}
      style={[styles.header, isSorted && { backgroundColor: colors.primaryContainer }]}
    >
      <Text
        variant="caption"
        color={isSorted ? 'primary' : 'textSecondary'}
        align="center"
        isCompact
        style={styles.headerLabel}
      >
        {label}
      </Text>
      {isSorted && (
        <Icon name={sortOrder.isAscending ? 'arrow-up' : 'arrow-down'} size={13} color="primary" />
      )}
    </Touchable>
  );
}

// cell is undefined in a locked column.
function ValueCell({ column, cell }) {
  const { t, units, formatParts, formatValue } = useFormatter();
  if (!cell)
    return (
      <View style={styles.cell}>
        <Icon name="lock" size={18} />
      </View>
    );

  const repCountText = t('counts.reps', { count: cell.repCount });

  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`squad.columns.${column.id}`, { units })}: ${formatValue(cell.value, column.measure)}, ${repCountText}`}
      style={styles.cell}
    >
      <ValueText variant="titleSmall" {...formatParts(cell.value, column.measure)} />
      <Text variant="caption" color="textSecondary" isCompact>
        {repCountText}
      </Text>
    </View>
  );
}

export function SquadTable({ categoryGroup: { category, kind, athleteGroups } }) {
  const { t, units } = useFormatter();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const columns = getRepKind(kind).squadColumns;
  const [sortOrder, setSortOrder] = useState(getBestFirstOrder(columns[0]));
  const unlockedColumns = useMemo(
    () => columns.filter((column) => isPremium || !column.requiresPremium),
    [columns, isPremium],
  );
  const rows = useMemo(
    () => computeSquadRows(athleteGroups, unlockedColumns, units),
    [athleteGroups, unlockedColumns, units],
  );

  function pressColumn(column) {
    if (!unlockedColumns.includes(column)) navigation.navigate('Paywall');
    else if (column.id === sortOrder.columnId)
      setSortOrder({ ...sortOrder, isAscending: !sortOrder.isAscending });
    else setSortOrder(getBestFirstOrder(column));
  }

  return (
    <Card title={t(`categories.${category}`)} style={styles.card}>
      <View style={styles.columns}>
        {columns.map((column) => (
          <ColumnHeader
            key={column.id}
            column={column}
            isLocked={!unlockedColumns.includes(column)}
            sortOrder={sortOrder}
            onPress={() => pressColumn(column)}
          />
        ))}
      </View>
      {sortSquadRows(rows, sortOrder).map(({ athlete, cells }) => (
        <View key={athlete.id} role="listitem" aria-label={athlete.name} style={styles.row}>
          <Divider bold />
          <View style={styles.athlete}>
            <Avatar athlete={athlete} />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {athlete.name}
            </Text>
          </View>
          <View style={styles.columns}>
            {columns.map((column) => (
              <ValueCell key={column.id} column={column} cell={cells[column.id]} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  columns: { flexDirection: 'row' },
  header: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: 12,
  },
  headerLabel: { flexShrink: 1 },
  row: { gap: 6 },
  athlete: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  name: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
