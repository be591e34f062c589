import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useToday } from '../../components';
import { getTrailingDateRange } from '../../domain/dates';
import { selectActiveAthlete, selectAthlete } from '../../redux/athleteSelectors';

// The date range is presetDayCount or customDateRange; with both null it is all time.
const EMPTY_SELECTION = {
  athleteId: null,
  kind: null,
  presetDayCount: null,
  customDateRange: null,
  searchText: '',
};

// selection is what the user chose, and filter the argument of filterHistory that follows from it.
// The athlete follows the active athlete until the user chooses another.
export function useHistoryFilter() {
  const today = useToday();
  const activeAthleteId = useSelector((state) => selectActiveAthlete(state)?.id ?? null);
  const [selection, setSelection] = useState({ ...EMPTY_SELECTION, athleteId: activeAthleteId });
  const [syncedAthleteId, setSyncedAthleteId] = useState(activeAthleteId);
  const changeSelection = useCallback(
    (changes) => setSelection((oldSelection) => ({ ...oldSelection, ...changes })),
    [],
  );

  if (syncedAthleteId !== activeAthleteId) {
    setSyncedAthleteId(activeAthleteId);
    changeSelection({ athleteId: activeAthleteId });
  }

  // null when the selected athlete has been deleted.
  const athleteId = useSelector((state) => selectAthlete(state, selection.athleteId)?.id ?? null);

  const filter = useMemo(() => {
    const { kind, presetDayCount, customDateRange, searchText } = selection;
    const dateRange = presetDayCount
      ? getTrailingDateRange(today, presetDayCount)
      : customDateRange;
    return { athleteId, kind, dateRange, searchText };
  }, [selection, athleteId, today]);

  return {
    filter,
    selection,
    changeSelection,
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
