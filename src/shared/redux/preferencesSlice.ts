import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEVICE_LANGUAGE, type Language} from '../i18n';

interface PreferencesState {
  /** Null follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = {language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected: (state, {payload}: PayloadAction<Language | null>) => {
      state.language = payload;
    },
  },
  selectors: {selectLanguage: state => state.language ?? DEVICE_LANGUAGE},
});

export const {languageSelected} = preferencesSlice.actions;
export const {selectLanguage} = preferencesSlice.selectors;
