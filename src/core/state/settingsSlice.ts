import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../config/settings';
import type { Settings } from '../storage/settings';

export interface SettingsState {
  readonly values: Settings;
  readonly hasSaveFailed: boolean;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS, hasSaveFailed: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    restoreSettings: (state, { payload }: PayloadAction<Settings>) => {
      state.values = payload;
    },
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state.values, payload);
    },
    setSaveFailed: (state, { payload }: PayloadAction<boolean>) => {
      state.hasSaveFailed = payload;
    },
  },
});

export const settingsActions = settingsSlice.actions;
