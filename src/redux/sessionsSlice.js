import { createSlice, original } from '@reduxjs/toolkit';

import { findCheckIn } from '../domain/checkIns';
import { recordsAdded, recordsPurged } from './actions';

function addSessionRow(state, session) {
  state[session.id] = { session, checkIns: [], isDeleted: false };
}

function addAthleteIds(session, athleteIds) {
  session.athleteIds.push(...athleteIds.filter((id) => !session.athleteIds.includes(id)));
}

function removeAthlete(state, athleteId) {
  for (const { session } of Object.values(original(state))) {
    if (!session.athleteIds.includes(athleteId)) continue;
    const row = state[session.id];
    row.session.athleteIds = row.session.athleteIds.filter((id) => id !== athleteId);
    row.checkIns = row.checkIns.filter((checkIn) => checkIn.athleteId !== athleteId);
  }
}

// State: { [sessionId]: { session, checkIns, isDeleted } }.
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {},
  reducers: {
    sessionAdded(state, { payload: session }) {
      addSessionRow(state, session);
    },
    sessionUpdated(state, { payload: { sessionId, changes } }) {
      Object.assign(state[sessionId].session, changes);
    },
    sessionAthleteAdded(state, { payload: { sessionId, athleteId } }) {
      addAthleteIds(state[sessionId].session, [athleteId]);
    },
    sessionDeleted(state, { payload: sessionId }) {
      state[sessionId].isDeleted = true;
    },
    checkInSaved(state, { payload: checkIn }) {
      const { checkIns } = state[checkIn.sessionId];
      const existingCheckIn = findCheckIn(checkIns, checkIn);
      if (existingCheckIn) Object.assign(existingCheckIn, { ...checkIn, id: existingCheckIn.id });
      else checkIns.push(checkIn);
    },
    checkInRemoved(state, { payload: { sessionId, checkInId } }) {
      const row = state[sessionId];
      row.checkIns = row.checkIns.filter((checkIn) => checkIn.id !== checkInId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsAdded, (state, { payload: { sessions, checkIns } }) => {
        for (const session of sessions) {
          if (session.id in state) addAthleteIds(state[session.id].session, session.athleteIds);
          else addSessionRow(state, session);
        }
        for (const checkIn of checkIns) state[checkIn.sessionId].checkIns.push(checkIn);
      })
      .addCase(recordsPurged, (state, { payload: { athleteIds, sessionIds } }) => {
        for (const athleteId of athleteIds) removeAthlete(state, athleteId);
        for (const sessionId of sessionIds) delete state[sessionId];
      }),
});

export const {
  sessionAdded,
  sessionUpdated,
  sessionAthleteAdded,
  sessionDeleted,
  checkInSaved,
  checkInRemoved,
} = sessionsSlice.actions;
