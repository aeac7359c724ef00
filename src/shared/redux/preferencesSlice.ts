import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../../domain/languages';
import {DEVICE_LANGUAGE} from '../i18n';
import {signedOut} from './sessionSlice';

interface PreferencesState {
  /** Null follows the device. */
  language: Language | null;
  /** Each user's latest organization list, kept across restarts to detect an ended membership. */
  organizationIdsByUser: Record<string, string[]>;
}

const initialState: PreferencesState = {
  language: null,
  organizationIdsByUser: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected: (state, {payload}: PayloadAction<Language | null>) => {
      state.language = payload;
    },
    organizationsListed: (
      state,
      {payload}: PayloadAction<{userId: string; organizationIds: string[]}>,
    ) => {
      state.organizationIdsByUser[payload.userId] = payload.organizationIds;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.organizationIdsByUser = {};
    });
  },
  selectors: {
    selectLanguage: state => state.language ?? DEVICE_LANGUAGE,
    selectLanguageSetting: state => state.language,
    selectOrganizationIdsByUser: state => state.organizationIdsByUser,
  },
});

export const {languageSelected, organizationsListed} = preferencesSlice.actions;
export const {
  selectLanguage,
  selectLanguageSetting,
  selectOrganizationIdsByUser,
} = preferencesSlice.selectors;
