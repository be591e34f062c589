import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { filterHistory, groupHistory } from '../domain/history';
import { selectAthletes } from './athleteSelectors';
import { selectSessionLogs } from './sessionSelectors';

// filter is that of filterHistory. A result can list every rep, so only the last one is cached.
export const selectHistory = createSelector(
  [selectSessionLogs, selectAthletes, (_state, filter) => filter],
  (allLogs, athletes, filter) => {
    const logs = filterHistory(allLogs, filter);
    return { logs, categoryGroups: groupHistory(logs, athletes) };
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
