import { createSlice, original } from '@reduxjs/toolkit';

import { allClipsRemoved, recordsAdded, recordsPurged, repClipSet, repUpdated } from './actions';
import { MAX_REPS_PER_PAGE, omitReps } from './persistence/repPages';

// Searches the original state, because Immer creates a proxy for every page read from the draft.
function findPage(state, sessionId, isMatch) {
  const index = original(state).findLastIndex(
    (page) => page.sessionId === sessionId && isMatch(page),
  );
  return index === -1 ? null : state[index];
}

function findRep(state, { sessionId, repId }) {
  const isRep = ({ id }) => id === repId;
  const page = findPage(state, sessionId, ({ reps }) => reps.some(isRep));
  return page && { page, rep: page.reps.find(isRep) };
}

// State: [{ id, sessionId, reps, clips }], in no order. Every save copies this slice, and copying an
// object with one key per session takes milliseconds in a long history.
export const repPagesSlice = createSlice({
  name: 'repPages',
  initialState: [],
  reducers: {
    // newPageId is used only when every page of the session is full.
    repAdded(state, { payload: { rep, clip, newPageId } }) {
      const { sessionId } = rep;
      const clips = clip ? [clip] : [];
      const page = findPage(state, sessionId, ({ reps }) => reps.length < MAX_REPS_PER_PAGE);
      if (page) {
        page.reps.push(rep);
        page.clips.push(...clips);
      } else {
        state.push({ id: newPageId, sessionId, reps: [rep], clips });
      }
    },
    repRemoved: (state, { payload: { sessionId, repId } }) =>
      original(state).flatMap((page) =>
        page.sessionId === sessionId ? omitReps(page, (rep) => rep.id === repId) : page,
      ),
  },
  extraReducers: (builder) =>
    builder
      .addCase(repUpdated, (state, { payload }) => {
        const match = findRep(state, payload);
        if (match) Object.assign(match.rep, payload.changes);
      })
      .addCase(repClipSet, (state, { payload }) => {
        const match = findRep(state, payload);
        if (!match) return;
        match.rep.videoId = payload.clip?.id ?? null;
        match.page.clips = match.page.clips.filter((clip) => clip.repId !== payload.repId);
        if (payload.clip) match.page.clips.push(payload.clip);
      })
      .addCase(allClipsRemoved, (state) => {
        for (const page of state) {
          if (page.clips.length === 0) continue;
          page.clips = [];
          for (const rep of page.reps) rep.videoId = null;
        }
      })
      .addCase(recordsAdded, (state, { payload: { repPages } }) => original(state).concat(repPages))
      .addCase(recordsPurged, (state, { payload: { athleteIds, sessionIds } }) => {
        const purgedSessionIds = new Set(sessionIds);
        const pages = original(state).filter((page) => !purgedSessionIds.has(page.sessionId));
        if (athleteIds.length === 0) return pages;
        return pages.flatMap((page) => omitReps(page, (rep) => athleteIds.includes(rep.athleteId)));
      }),
});

export const { repAdded, repRemoved } = repPagesSlice.actions;
