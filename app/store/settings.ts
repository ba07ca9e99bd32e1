import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/lang/languages';

export type DecimalSeparator = ',' | '.';

export interface SettingsState {
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
  /** Null follows the language. */
  decimalSeparator: DecimalSeparator | null;
}

const initialState: SettingsState = { language: 'system', appearance: 'system', decimalSeparator: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
