import axios, {type AxiosRequestConfig} from 'axios';
import {hasErrorCode, toApiError} from './apiError';
import type {TokenManager} from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;

/** Both methods reject with an ApiError. */
export interface HttpClient {
  sendRequest<Result>(config: AxiosRequestConfig): Promise<Result>;
  /** Gives a transport other than axios the same headers and token refresh. `send` must reject with an ApiError. */
  sendWithHeaders<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result>;
}

interface HttpClientOptions {
  apiUrl: string;
  tokenManager: TokenManager;
  getOrganizationId: () => string | undefined;
  onMembershipEnded: (organizationId: string) => void;
}

export const createHttpClient = ({
  apiUrl,
  tokenManager,
  getOrganizationId,
  onMembershipEnded,
}: HttpClientOptions): HttpClient => {
  const instance = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  instance.interceptors.response.use(undefined, error =>
    Promise.reject(toApiError(error)),
  );

  const sendWithHeaders: HttpClient['sendWithHeaders'] = async send => {
    // Read once, so that a retry after a refresh cannot reach another organization.
    const organizationId = getOrganizationId();
    try {
      return await tokenManager.sendWithToken(sessionToken =>
        send({
          ...(sessionToken && {Authorization: `Bearer ${sessionToken}`}),
          ...(organizationId && {'X-Organization-Id': organizationId}),
        }),
      );
    } catch (error) {
      if (organizationId && hasErrorCode(error, 'not_member')) {
        onMembershipEnded(organizationId);
      }
      throw error;
    }
  };

  return {
    sendWithHeaders,
    sendRequest: config =>
      sendWithHeaders(
        async headers => (await instance.request({...config, headers})).data,
      ),
  };
};
