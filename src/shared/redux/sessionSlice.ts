import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../../domain/api/auth';
import {
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  type Organization,
} from '../../../domain/api/organizations';

interface SessionState {
  user: User | null;
  organization: Organization | null;
}

const initialState: SessionState = {user: null, organization: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<User>) => ({
      user: payload,
      organization: null,
    }),
    signedOut: () => initialState,
    sessionExpired: () => initialState,
    organizationSelected: (state, {payload}: PayloadAction<Organization>) => {
      state.organization = payload;
    },
    /** The payload is the id of the organization that the user can no longer access. */
    membershipEnded: (state, {payload}: PayloadAction<string>) => {
      if (state.organization?.id === payload) {
        state.organization = null;
      }
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectOrganization: state => state.organization,
    selectCurrency: state => state.organization?.currency ?? DEFAULT_CURRENCY,
    selectTimeZone: state => state.organization?.timeZone ?? DEFAULT_TIME_ZONE,
    /** Identifies the user and organization that cached data belongs to. */
    selectSessionKey: state => `${state.user?.id}:${state.organization?.id}`,
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  organizationSelected,
  membershipEnded,
} = sessionSlice.actions;
export const {
  selectUser,
  selectOrganization,
  selectCurrency,
  selectTimeZone,
  selectSessionKey,
} = sessionSlice.selectors;
