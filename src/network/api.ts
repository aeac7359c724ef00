import {createAction} from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import type {ThunkExtra} from '../shared/redux/store';
import {isApiError, type ApiError} from './apiError';

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  {extra},
) => {
  try {
    return {data: await (extra as ThunkExtra).httpClient.sendRequest(config)};
  } catch (error) {
    if (isApiError(error)) {
      return {error};
    }
    throw error;
  }
};

type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;

/** Merges the payload's `queries` into the API state, with their original timestamps. */
export const queriesRestored = createAction<ApiState>('cache/queriesRestored');

/**
 * Each resource file injects its endpoints here. Every query that shows guides or money provides the
 * `Ledger` tag and every write to them invalidates it, so that no screen keeps a stale figure.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['Organizations', 'Registry', 'Ledger'],
  refetchOnMountOrArgChange: 10,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    queriesRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});

/** An `invalidatesTags` value that invalidates `tags` only when the mutation succeeds. */
export const invalidateOnSuccess =
  <const Tag>(...tags: Tag[]) =>
  (_result: unknown, error: ApiError | undefined): Tag[] =>
    error ? [] : tags;
