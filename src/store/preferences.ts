import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getSystemLanguage, type Language } from '@/locales';

import { sessionStarted } from './session';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Preferences {
  language: Language;
  /** False until the user picks a language on this phone. */
  isLanguageChosen: boolean;
  theme: ThemePreference;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: getSystemLanguage(),
    isLanguageChosen: false,
    theme: 'system',
  }),
  reducers: {
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
      state.isLanguageChosen = true;
    },
    themeChosen(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, action) => {
      if (!state.isLanguageChosen) state.language = action.payload.user.language;
    }),
  selectors: {
    selectLanguage: (state) => state.language,
    selectThemePreference: (state) => state.theme,
  },
});

export const { languageChosen, themeChosen } = preferencesSlice.actions;
export const { selectLanguage, selectThemePreference } = preferencesSlice.selectors;
