import axios, {AxiosError} from 'axios';
import {AppError} from '../../domain/errors';

/** Rejects as the real adapters do when `config.timeout` elapses or `config.signal` aborts. */
const waitForResponse = (response, {timeout, signal}) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('Request timed out')),
      timeout,
    );
    signal?.addEventListener('abort', () =>
      reject(new Error('Request aborted')),
    );
    Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * Replaces the network with in-memory `handlers`, keyed like "GET /guides". A handler receives
 * `{body, params, headers}` and returns the response body, or throws an AppError to refuse.
 * A request without a handler fails as a network error. Returns the log of requests.
 */
export const installFakeApi = handlers => {
  const requests = [];
  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
    };
    requests.push(request);
    if (!handlers[route]) {
      throw new AxiosError(
        `No handler for ${route}`,
        AxiosError.ERR_NETWORK,
        config,
      );
    }
    try {
      return {
        status: 200,
        data: await waitForResponse(handlers[route](request), config),
        headers: {},
        config,
      };
    } catch (error) {
      const response =
        error instanceof AppError
          ? {status: error.status, data: {error: error.body}}
          : undefined;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        response,
      );
    }
  };
  return requests;
};

export const buildPage = (items = []) => ({
  items,
  nextCursor: null,
  total: {count: items.length, amount: '0.00'},
});
