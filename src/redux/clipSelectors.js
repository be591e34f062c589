import { createSelector } from '@reduxjs/toolkit';
import { sum } from 'd3-array';

import { selectClipEntries } from './repSelectors';
import { selectSessionLogs } from './sessionSelectors';

export const selectClipStorage = createSelector([selectClipEntries], (entries) => ({
  clipCount: entries.length,
  sizeBytes: sum(entries, ({ clip }) => clip.sizeBytes),
}));

// The other saved reps of rep.kind that have a video, newest first.
export const selectComparableReps = createSelector(
  [selectSessionLogs, (_state, rep) => rep],
  (logs, rep) =>
    logs.flatMap(({ reps }) =>
      reps
        .filter(({ id, kind, videoId }) => videoId !== null && kind === rep.kind && id !== rep.id)
        .reverse(),
    ),
);
