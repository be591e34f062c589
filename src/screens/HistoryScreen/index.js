import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  AppBar,
  AppBarAction,
  EmptyState,
  Screen,
  ScreenContent,
  SegmentedControl,
} from '../../components';
import { selectIsCoachMode } from '../../redux/athleteSelectors';
import { selectHistory } from '../../redux/historySelectors';
import { selectSessionLogs } from '../../redux/sessionSelectors';
import { useSpreadsheetExport } from '../shared/useSpreadsheetExport';
import { AnalyticsView } from './AnalyticsView';
import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';
import { SessionsView } from './SessionsView';
import { SquadView } from './SquadView';
import { useHistoryFilter } from './useHistoryFilter';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const hasReps = useSelector((state) =>
    selectSessionLogs(state).some((log) => log.reps.length > 0),
  );
  const isCoachMode = useSelector(selectIsCoachMode);
  const { filter: selectedFilter, selection, changeSelection, clearSelection } = useHistoryFilter();
  const [selectedView, setSelectedView] = useState('sessions');
  const [isSearching, setIsSearching] = useState(false);

  const views = isCoachMode ? ['sessions', 'analytics', 'squad'] : ['sessions', 'analytics'];
  const view = views.includes(selectedView) ? selectedView : 'sessions';
  const isSquadView = view === 'squad';

  // The squad comparison always covers every athlete.
  const filter = useMemo(
    () => (isSquadView ? { ...selectedFilter, athleteId: null } : selectedFilter),
    [isSquadView, selectedFilter],
  );
  const [exportSpreadsheet, isExporting] = useSpreadsheetExport(
    (state) => selectHistory(state, filter).logs,
  );

  function toggleSearch() {
    setIsSearching(!isSearching);
    changeSelection({ searchText: '' });
  }

  function clearFilters() {
    setIsSearching(false);
    clearSelection();
  }

  const viewSelector = (
    <SegmentedControl
      label={t('history.view')}
      options={views.map((value) => ({ value, label: t(`history.${value}`) }))}
      value={view}
      onChange={setSelectedView}
    />
  );

  const emptyState = hasReps ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
      actionLabel={t('history.clearFilters')}
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      icon="chart-timeline-variant"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      actionLabel={t('history.goHome')}
      onAction={() => navigation.navigate('Home')}
    />
  );

  return (
    <Screen>
      <AppBar
        title={t('history.title')}
        actions={
          (hasReps || isSearching) && (
            <>
              <AppBarAction
                icon={isSearching ? 'magnify-close' : 'magnify'}
                label={isSearching ? t('history.closeSearch') : t('history.search')}
                onPress={toggleSearch}
              />
              <AppBarAction
                icon="share-variant-outline"
                label={t('spreadsheet.export')}
                disabled={isExporting}
                onPress={exportSpreadsheet}
              />
            </>
          )
        }
      >
        {isSearching && <SearchField onSelectionChange={changeSelection} />}
        <FilterChips
          filter={filter}
          selection={selection}
          hasAthleteChip={!isSquadView}
          onChange={changeSelection}
        />
      </AppBar>
      {view === 'sessions' ? (
        <SessionsView
          filter={filter}
          presetDayCount={selection.presetDayCount}
          header={viewSelector}
          emptyState={emptyState}
        />
      ) : (
        <ScreenContent key={`${view}/${filter.athleteId}/${filter.kind}`}>
          {viewSelector}
          {view === 'analytics' && (
            <AnalyticsView
              filter={filter}
              emptyState={emptyState}
              onSelectAthlete={(athleteId) => changeSelection({ athleteId })}
            />
          )}
          {isSquadView && <SquadView filter={filter} emptyState={emptyState} />}
        </ScreenContent>
      )}
    </Screen>
  );
}
