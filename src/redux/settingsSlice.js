import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { commitAction } from './commitThunks';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const updateSettings = (changes) => commitAction(settingsChanged(changes));

export const selectSettings = (state) => state.settings;
export const selectUnits = (state) => state.settings.units;
export const selectFieldMarkings = (state) => state.settings.fieldMarkings;
export const selectThemeSetting = (state) => state.settings.theme;
export const selectLanguageSetting = (state) => state.settings.language;
