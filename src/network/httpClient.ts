import axios, {type AxiosRequestConfig} from 'axios';
import {hasErrorCode, NETWORK_ERROR, toApiError} from './apiError';
import type {TokenManager} from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;
const HEALTH_TIMEOUT_MS = 4000;
/** Bounds the wait for cached data while the server is unreachable. */
const OFFLINE_READ_TIMEOUT_MS = 1500;

/** `disconnected`: the device has no network. `unreachable`: it has one, but the server does not answer. */
export type ConnectionStatus = 'online' | 'disconnected' | 'unreachable';

/** The send methods reject with an ApiError. `organizationId` defaults to the selected organization. */
export interface HttpClient {
  sendRequest<Result>(
    config: AxiosRequestConfig,
    organizationId?: string,
  ): Promise<Result>;
  /** Gives a transport other than axios the same headers and token refresh. `send` must reject with an ApiError. */
  sendWithHeaders<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
    organizationId?: string,
  ): Promise<Result>;
  /** Resolves to whether the server answers `GET /health`. */
  checkHealth(): Promise<boolean>;
  /** Fails every GET in flight with a network error. */
  abortReads(): void;
}

interface HttpClientOptions {
  apiUrl: string;
  tokenManager: TokenManager;
  getOrganizationId: () => string | undefined;
  getConnectionStatus: () => ConnectionStatus;
  onMembershipEnded: (organizationId: string) => void;
  onSuccess: () => void;
  onNetworkError: () => void;
}

export const createHttpClient = ({
  apiUrl,
  tokenManager,
  getOrganizationId,
  getConnectionStatus,
  onMembershipEnded,
  onSuccess,
  onNetworkError,
}: HttpClientOptions): HttpClient => {
  const instance = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  instance.interceptors.response.use(undefined, error =>
    Promise.reject(toApiError(error)),
  );
  let readController = new AbortController();

  const sendWithHeaders: HttpClient['sendWithHeaders'] = async (
    send,
    // Read once, so that a retry after a refresh cannot reach another organization.
    organizationId = getOrganizationId(),
  ) => {
    if (getConnectionStatus() === 'disconnected') {
      throw NETWORK_ERROR;
    }
    try {
      const result = await tokenManager.sendWithToken(sessionToken =>
        send({
          ...(sessionToken && {Authorization: `Bearer ${sessionToken}`}),
          ...(organizationId && {'X-Organization-Id': organizationId}),
        }),
      );
      onSuccess();
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'network')) {
        onNetworkError();
      }
      if (organizationId && hasErrorCode(error, 'not_member')) {
        onMembershipEnded(organizationId);
      }
      throw error;
    }
  };

  const sendRequest: HttpClient['sendRequest'] = async (
    config,
    organizationId,
  ) => {
    const isRead = (config.method ?? 'GET') === 'GET';
    const isUnreachable = getConnectionStatus() === 'unreachable';
    if (isUnreachable && !isRead) {
      throw NETWORK_ERROR;
    }
    const request = {
      ...(isRead && {signal: readController.signal}),
      ...(isUnreachable && {timeout: OFFLINE_READ_TIMEOUT_MS}),
      ...config,
    };
    return sendWithHeaders(
      async headers => (await instance.request({...request, headers})).data,
      organizationId,
    );
  };

  return {
    sendWithHeaders,
    sendRequest,
    checkHealth: () =>
      instance.get('/health', {timeout: HEALTH_TIMEOUT_MS}).then(
        () => true,
        () => false,
      ),
    abortReads: () => {
      readController.abort();
      readController = new AbortController();
    },
  };
};
