import { createSlice } from '@reduxjs/toolkit';

import { draftCleared, draftStarted } from './draftSlice';

// The next successful write clears a 'change' failure.
function downgradeRepFailure(state) {
  if (state.failedWrite === 'rep') state.failedWrite = 'change';
}

// Not persisted.
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    // 'loading', 'ready' or 'failed'.
    loadStatus: 'loading',
    unreadableRowCount: 0,
    // null, 'rep' when the draft rep could not be saved, or 'change' for any other write.
    failedWrite: null,
  },
  reducers: {
    loadSucceeded(state, { payload: unreadableRowCount }) {
      state.loadStatus = 'ready';
      state.unreadableRowCount = unreadableRowCount;
    },
    loadFailed(state) {
      state.loadStatus = 'failed';
    },
    unreadableRowsAcknowledged(state) {
      state.unreadableRowCount = 0;
    },
    writeFailed(state, { payload: failedWrite }) {
      // The retry of a rep also stores every other change, but not the reverse.
      if (state.failedWrite !== 'rep') state.failedWrite = failedWrite;
    },
    writeSucceeded(state) {
      // A rep stays unsaved however many other writes succeed.
      if (state.failedWrite === 'change') state.failedWrite = null;
    },
    repRetryCancelled: downgradeRepFailure,
  },
  extraReducers: (builder) =>
    builder.addCase(draftStarted, downgradeRepFailure).addCase(draftCleared, downgradeRepFailure),
});

export const {
  loadSucceeded,
  loadFailed,
  unreadableRowsAcknowledged,
  writeFailed,
  writeSucceeded,
  repRetryCancelled,
} = storageStatusSlice.actions;

export const selectLoadStatus = (state) => state.storageStatus.loadStatus;
export const selectUnreadableRowCount = (state) => state.storageStatus.unreadableRowCount;
export const selectFailedWrite = (state) => state.storageStatus.failedWrite;
