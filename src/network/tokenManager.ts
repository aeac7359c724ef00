import axios from 'axios';
import {v4 as createUuid} from 'uuid';
import type {SessionTokens, Tokens} from '../../domain/api/auth';
import type {Services} from '../shared/services';
import {hasErrorCode, toApiError} from './apiError';

const REFRESH_TIMEOUT_MS = 20_000;

export interface TokenManager {
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** Calls `send` with the session token. After a 401 it refreshes the tokens and calls it once more. */
  sendWithToken<Result>(
    send: (sessionToken: string | undefined) => Promise<Result>,
  ): Promise<Result>;
}

export const createTokenManager = (
  {apiUrl, tokenStore}: Pick<Services, 'apiUrl' | 'tokenStore'>,
  onSessionExpired: () => void,
): TokenManager => {
  let cachedTokens: Tokens | null = null;
  /** Shared by concurrent requests, because a refresh token works only once. */
  let pendingRefresh: Promise<SessionTokens> | null = null;
  /** Incremented on sign-out, so that a request in flight cannot use or change the next user's tokens. */
  let sessionGeneration = 0;

  const getTokens = async () => {
    cachedTokens ??= await tokenStore.readTokens();
    return cachedTokens;
  };

  const saveTokens = async ({sessionToken, refreshToken}: SessionTokens) => {
    cachedTokens = {sessionToken, refreshToken, refreshRequestId: createUuid()};
    await tokenStore.writeTokens(cachedTokens);
  };

  const clearTokens = async () => {
    sessionGeneration += 1;
    pendingRefresh = null;
    try {
      await tokenStore.clearTokens();
    } finally {
      cachedTokens = null;
    }
  };

  const refreshTokens = async ({
    refreshToken,
    refreshRequestId,
  }: Tokens): Promise<SessionTokens> => {
    const generation = sessionGeneration;
    try {
      const {data} = await axios.post<SessionTokens>(
        '/auth/refresh',
        {refreshToken, requestId: refreshRequestId},
        {baseURL: apiUrl, timeout: REFRESH_TIMEOUT_MS},
      );
      if (generation === sessionGeneration) {
        await saveTokens(data);
      }
      return data;
    } catch (error) {
      const apiError = toApiError(error);
      // A network or server failure leaves the session intact.
      if (
        apiError.code === 'unauthenticated' &&
        generation === sessionGeneration
      ) {
        await clearTokens();
        onSessionExpired();
      }
      throw apiError;
    } finally {
      pendingRefresh = null;
    }
  };

  const sendWithToken: TokenManager['sendWithToken'] = async send => {
    const generation = sessionGeneration;
    const sentTokens = await getTokens();
    try {
      return await send(sentTokens?.sessionToken);
    } catch (error) {
      if (
        !hasErrorCode(error, 'unauthenticated') ||
        generation !== sessionGeneration
      ) {
        throw error;
      }
      if (!cachedTokens) {
        onSessionExpired();
        throw error;
      }
      const wasAlreadyRefreshed =
        cachedTokens.sessionToken !== sentTokens?.sessionToken;
      if (wasAlreadyRefreshed) {
        return send(cachedTokens.sessionToken);
      }
      pendingRefresh ??= refreshTokens(cachedTokens);
      return send((await pendingRefresh).sessionToken);
    }
  };

  return {saveTokens, clearTokens, sendWithToken};
};
