import { createSlice, original } from '@reduxjs/toolkit';

import { allClipsRemoved, recordsAdded, recordsPurged, repClipSet, repUpdated } from './actions';
import { MAX_REPS_PER_PAGE, omitReps } from './persistence/repPages';

function findRep(state, { sessionId, repId }) {
  for (const page of state[sessionId] ?? []) {
    const rep = page.reps.find(({ id }) => id === repId);
    if (rep) return { page, rep };
  }
  return null;
}

// State: { [sessionId]: [{ id, sessionId, reps, clips }] }.
export const repPagesSlice = createSlice({
  name: 'repPages',
  initialState: {},
  reducers: {
    // newPageId is used only when every page of the session is full.
    repAdded(state, { payload: { rep, clip, newPageId } }) {
      const { sessionId } = rep;
      const clips = clip ? [clip] : [];
      state[sessionId] ??= [];
      const page = state[sessionId].find(({ reps }) => reps.length < MAX_REPS_PER_PAGE);
      if (page) {
        page.reps.push(rep);
        page.clips.push(...clips);
      } else {
        state[sessionId].push({ id: newPageId, sessionId, reps: [rep], clips });
      }
    },
    repRemoved(state, { payload: { sessionId, repId } }) {
      state[sessionId] = omitReps(original(state)[sessionId] ?? [], (rep) => rep.id === repId);
    },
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
        for (const page of Object.values(state).flat()) {
          if (page.clips.length === 0) continue;
          page.clips = [];
          for (const rep of page.reps) rep.videoId = null;
        }
      })
      .addCase(recordsAdded, (state, { payload: { repPages } }) => {
        for (const page of repPages) {
          state[page.sessionId] ??= [];
          state[page.sessionId].push(page);
        }
      })
      .addCase(recordsPurged, (state, { payload: { athleteIds, sessionIds } }) => {
        if (athleteIds.length > 0) {
          for (const [sessionId, pages] of Object.entries(original(state))) {
            state[sessionId] = omitReps(pages, (rep) => athleteIds.includes(rep.athleteId));
          }
        }
        for (const sessionId of sessionIds) delete state[sessionId];
      }),
});

export const { repAdded, repRemoved } = repPagesSlice.actions;
