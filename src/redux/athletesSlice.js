import { createSlice } from '@reduxjs/toolkit';

import { recordsAdded, recordsPurged } from './actions';

function addAthleteRow(state, athlete) {
  state[athlete.id] = { athlete, isDeleted: false };
}

// State: { [athleteId]: { athlete, isDeleted } }. isDeleted is the tombstone of a pending purge.
export const athletesSlice = createSlice({
  name: 'athletes',
  initialState: {},
  reducers: {
    athleteAdded(state, { payload: athlete }) {
      addAthleteRow(state, athlete);
    },
    athleteUpdated(state, { payload: { athleteId, changes } }) {
      Object.assign(state[athleteId].athlete, changes);
    },
    athleteDeleted(state, { payload: athleteId }) {
      state[athleteId].isDeleted = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsAdded, (state, { payload: { athletes } }) => {
        for (const athlete of athletes) addAthleteRow(state, athlete);
      })
      .addCase(recordsPurged, (state, { payload: { athleteIds } }) => {
        for (const athleteId of athleteIds) delete state[athleteId];
      }),
});

export const { athleteAdded, athleteUpdated, athleteDeleted } = athletesSlice.actions;
