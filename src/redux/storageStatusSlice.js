import { createSlice } from '@reduxjs/toolkit';

import { draftCleared } from './draftSlice';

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
      state.failedWrite = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(draftCleared, (state) => {
      if (state.failedWrite === 'rep') state.failedWrite = 'change';
    }),
});

export const {
  loadSucceeded,
  loadFailed,
  unreadableRowsAcknowledged,
  writeFailed,
  writeSucceeded,
} = storageStatusSlice.actions;

export const selectLoadStatus = (state) => state.storageStatus.loadStatus;
export const selectUnreadableRowCount = (state) => state.storageStatus.unreadableRowCount;
export const selectFailedWrite = (state) => state.storageStatus.failedWrite;
