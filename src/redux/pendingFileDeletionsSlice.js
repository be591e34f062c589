import { createSlice } from '@reduxjs/toolkit';

// State: { [batchId]: { id, fileUris } }.
export const pendingFileDeletionsSlice = createSlice({
  name: 'pendingFileDeletions',
  initialState: {},
  reducers: {
    fileDeletionsQueued(state, { payload: batch }) {
      state[batch.id] = batch;
    },
    fileDeletionsCompleted(state, { payload: batchId }) {
      delete state[batchId];
    },
  },
});

export const { fileDeletionsQueued, fileDeletionsCompleted } = pendingFileDeletionsSlice.actions;
