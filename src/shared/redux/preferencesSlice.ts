import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' as ThemePreference },
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const { themeSelected } = preferencesSlice.actions;
