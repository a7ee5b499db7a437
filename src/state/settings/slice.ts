import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { freshSettings, type Settings } from '../../pattern/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: freshSettings(null),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
