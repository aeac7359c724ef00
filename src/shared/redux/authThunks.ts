import type {Session} from '../../../domain/api/auth';
import {signedIn, signedOut} from './sessionSlice';
import type {AppThunk} from './store';

const SIGN_OUT_TIMEOUT_MS = 5000;

export const signInWithGoogle =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services, httpClient, tokenManager}) => {
    const idToken = await services.google.requestIdToken();
    if (idToken === null) {
      return;
    }
    // The iOS keychain outlives a reinstall, so it can still hold another session's tokens.
    await tokenManager.clearTokens();
    const {user, ...tokens} = await httpClient.sendRequest<Session>({
      method: 'POST',
      url: '/auth/google',
      data: {idToken},
    });
    await tokenManager.saveTokens(tokens);
    dispatch(signedIn(user));
  };

/** Signs out on this device even when the server, Google or the keychain fails. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services, httpClient, tokenManager}) => {
    await Promise.allSettled([
      httpClient.sendRequest({
        method: 'POST',
        url: '/auth/sign-out',
        timeout: SIGN_OUT_TIMEOUT_MS,
      }),
      services.google.signOut(),
    ]);
    await Promise.allSettled([tokenManager.clearTokens()]);
    dispatch(signedOut());
  };
