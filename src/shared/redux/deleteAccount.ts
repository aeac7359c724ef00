import {api} from '../../network/api';
import {createDeletionRequest} from '../../network/organizationsApi';
import {signedOut} from './sessionSlice';
import type {AppThunk} from './store';

/** Hands over or deletes the organization `id`, which the user alone owns. */
export type OwnershipDecision =
  {id: string; newOwnerId: string} | {id: string; confirmName: string};

const toRequest = (decision: OwnershipDecision) =>
  'newOwnerId' in decision
    ? {
        method: 'POST',
        url: `/organizations/${decision.id}/owners`,
        data: {userId: decision.newOwnerId},
      }
    : createDeletionRequest(decision);

/**
 * Applies `decisions`, deletes the account and signs out. It bypasses RTK Query, whose pending
 * requests are aborted when the selected organization disappears.
 */
export const deleteAccount =
  (decisions: OwnershipDecision[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services, httpClient, tokenManager}) => {
    try {
      for (const decision of decisions) {
        await httpClient.sendRequest(toRequest(decision));
      }
      await httpClient.sendRequest({method: 'DELETE', url: '/me'});
    } catch (error) {
      // Some decisions may have been applied, and a retry must not repeat them.
      dispatch(api.util.invalidateTags(['Organizations']));
      throw error;
    }
    dispatch(signedOut());
    await Promise.allSettled([
      tokenManager.clearTokens(),
      services.google.signOut(),
    ]);
  };
