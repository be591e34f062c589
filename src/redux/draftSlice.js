import { createSlice } from '@reduxjs/toolkit';

import { getDraftDefaults } from '../domain/draftRep';
import { allClipsRemoved, repClipSet, repUpdated } from './actions';

// The rep being entered in the active session, its clip, and each athlete's last draft defaults.
const initialState = { rep: null, clip: null, defaultsByAthleteId: {} };

function setClip(state, clip) {
  state.clip = clip;
  state.rep.videoId = clip?.id ?? null;
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftDefaultsStored(state) {
      state.defaultsByAthleteId[state.rep.athleteId] = getDraftDefaults(state.rep);
    },
    // Unlike repUpdated, this does not modify the saved rep that has the draft's id during its write.
    draftChanged(state, { payload: changes }) {
      Object.assign(state.rep, changes);
    },
    draftStarted(state, { payload: draftRep }) {
      state.rep = draftRep;
      state.clip = null;
    },
    draftCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(repUpdated, (state, { payload: { repId, changes } }) => {
        if (state.rep?.id === repId) Object.assign(state.rep, changes);
      })
      .addCase(repClipSet, (state, { payload: { repId, clip } }) => {
        if (state.rep?.id === repId) setClip(state, clip);
      })
      .addCase(allClipsRemoved, (state) => {
        if (state.clip) setClip(state, null);
      }),
});

export const { draftChanged, draftDefaultsStored, draftStarted, draftCleared } = draftSlice.actions;

export const selectDraftRep = (state) => state.draft.rep;
export const selectDraftClip = (state) => state.draft.clip;
export const selectStoredDraftDefaults = (state, athleteId) =>
  state.draft.defaultsByAthleteId[athleteId];
