import {shallowEqual} from 'react-redux';
import type {Organization} from '../../../domain/api/organizations';
import {
  organizationsListed,
  selectOrganizationIdsByUser,
} from './preferencesSlice';
import {
  membershipEnded,
  organizationSelected,
  selectOrganization,
  selectSessionKey,
  selectUser,
} from './sessionSlice';
import type {AppThunk} from './store';

/** Refreshes the selected organization from the server's list, and ends each membership that the list lacks. */
export const syncMemberships =
  (listRequest: Promise<{data: Organization[]}>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const requestSessionKey = selectSessionKey(getState());
    const response = await listRequest.catch(() => undefined);
    const state = getState();
    const user = selectUser(state);
    // A list requested in an earlier session can lack an organization that was just created or joined.
    if (!response || !user || selectSessionKey(state) !== requestSessionKey) {
      return;
    }
    const organizations = response.data;
    const selectedId = selectOrganization(state)?.id;
    const previousIds = selectOrganizationIdsByUser(state)[user.id] ?? [];
    const organizationIds = organizations.map(({id}) => id);

    for (const id of new Set([...previousIds, selectedId])) {
      if (id && !organizationIds.includes(id)) {
        dispatch(membershipEnded(id));
      }
    }
    dispatch(organizationsListed({userId: user.id, organizationIds}));

    const selected = organizations.find(({id}) => id === selectedId);
    if (selected && !shallowEqual(selected, selectOrganization(state))) {
      dispatch(organizationSelected(selected));
    }
  };
