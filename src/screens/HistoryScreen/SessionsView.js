import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ListCardItem, SectionLabel, useFormatter } from '../../components';
import { isSameLocalMonth } from '../../domain/dates';
import { selectHistory } from '../../redux/historySelectors';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { SessionRow } from '../shared/SessionRow';
import { TrendCard } from './TrendCard';

export function SessionsView({ filter, presetDayCount, header, emptyState }) {
  const { formatMonth } = useFormatter();
  const { logs, categoryGroups } = useSelector((state) => selectHistory(state, filter));

  // Months are compared only for the rows on screen.
  function renderLog({ item: { session, reps }, index }) {
    const isInMonth = (log) =>
      log !== undefined && isSameLocalMonth(log.session.startedAt, session.startedAt);
    const isFirst = !isInMonth(logs[index - 1]);
    return (
      <>
        {isFirst && (
          <SectionLabel style={styles.month}>{formatMonth(session.startedAt)}</SectionLabel>
        )}
        <ListCardItem isFirst={isFirst} isLast={!isInMonth(logs[index + 1])}>
          <SessionRow session={session} reps={reps} />
        </ListCardItem>
      </>
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      {categoryGroups.length > 0 && (
        <TrendCard
          logs={logs}
          categoryGroups={categoryGroups}
          filter={filter}
          presetDayCount={presetDayCount}
        />
      )}
      {logs.length === 0 && emptyState}
    </View>
  );

  return (
    <FlatList
      data={logs}
      keyExtractor={(log) => log.session.id}
      renderItem={renderLog}
      ListHeaderComponent={listHeader}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
  header: { gap: CARD_GAP },
  month: { marginTop: 16, marginBottom: 8 },
});
