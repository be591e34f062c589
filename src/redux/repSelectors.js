import { createSelector } from '@reduxjs/toolkit';

import { selectDraftClip, selectDraftRep } from './draftSlice';
import { selectActiveSessionLog, selectSessionLog } from './sessionSelectors';

// A rep key is { sessionId, repId }. It identifies a saved rep or the draft rep.
export function selectRep(state, { sessionId, repId }) {
  const draftRep = selectDraftRep(state);
  if (draftRep?.id === repId) return draftRep;
  return selectSessionLog(state, sessionId)?.reps.find((rep) => rep.id === repId) ?? null;
}

export function selectRepClip(state, { sessionId, repId }) {
  if (selectDraftRep(state)?.id === repId) return selectDraftClip(state);
  return selectSessionLog(state, sessionId)?.clips.find((clip) => clip.repId === repId) ?? null;
}

// Returns { sessionId, clip } for every clip, the draft's included.
export const selectClipEntries = createSelector(
  [(state) => state.repPages, (state) => selectDraftRep(state)?.sessionId, selectDraftClip],
  (repPages, draftSessionId, draftClip) => [
    ...repPages.flatMap(({ sessionId, clips }) => clips.map((clip) => ({ sessionId, clip }))),
    ...(draftClip ? [{ sessionId: draftSessionId, clip: draftClip }] : []),
  ],
);

// The active session's reps whose write succeeded. During its write a rep still has the draft's id.
export const selectConfirmedLiveReps = createSelector(
  [selectActiveSessionLog, (state) => selectDraftRep(state)?.id],
  (log, draftRepId) => (log?.reps ?? []).filter((rep) => rep.id !== draftRepId),
);

// True during the draft's write, and at launch after a kill that followed that write.
export function selectIsDraftInSession(state) {
  const draftRepId = selectDraftRep(state)?.id;
  return selectActiveSessionLog(state)?.reps.some((rep) => rep.id === draftRepId) ?? false;
}
