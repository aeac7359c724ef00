import type {InfiniteData} from '@reduxjs/toolkit/query';
import {queriesRestored} from '../../network/api';
import {hasErrorCode} from '../../network/apiError';
import {resultCached} from './cacheSlice';
import type {AppThunk, RootState, StartListening} from './store';

const MAX_CACHED_PAGE_COUNT = 2;

type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

const isSearch = (args: unknown) =>
  args instanceof Object && 'q' in args && Boolean(args.q);

const isInfiniteData = (
  data: unknown,
): data is InfiniteData<unknown, unknown> =>
  data instanceof Object && 'pageParams' in data;

const truncatePages = (data: unknown) =>
  isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : data;

const storeResult =
  (queryCacheKey: string, entry: QueryEntry): AppThunk =>
  dispatch => {
    const {endpointName, fulfilledTimeStamp, originalArgs} = entry;
    if (endpointName && fulfilledTimeStamp && !isSearch(originalArgs)) {
      const data = truncatePages(entry.data);
      const size = JSON.stringify(data ?? null).length;
      dispatch(
        resultCached({
          queryCacheKey,
          endpointName,
          data,
          fulfilledTimeStamp,
          size,
        }),
      );
    }
  };

/** Adds the cached data to a failed query. The query keeps its error, so the screen shows the data's age. */
const restoreResult =
  (queryCacheKey: string, entry: QueryEntry): AppThunk =>
  (dispatch, getState) => {
    const {api, cache} = getState();
    const cached = cache.results.find(
      result => result.queryCacheKey === queryCacheKey,
    );
    if (cached) {
      const {data, fulfilledTimeStamp} = cached;
      const restoredEntry = {...entry, data, fulfilledTimeStamp} as QueryEntry;
      dispatch(
        queriesRestored({...api, queries: {[queryCacheKey]: restoredEntry}}),
      );
    }
  };

export const addCacheListeners = (startListening: StartListening) => {
  startListening({
    predicate: (_action, state, previousState) =>
      state.api.queries !== previousState.api.queries,
    effect: (_action, {dispatch, getState, getOriginalState}) => {
      const previousQueries = getOriginalState().api.queries;
      for (const [key, entry] of Object.entries(getState().api.queries)) {
        if (entry === undefined || entry === previousQueries[key]) {
          continue;
        }
        if (entry.status === 'fulfilled') {
          dispatch(storeResult(key, entry));
        } else if (
          entry.status === 'rejected' &&
          entry.data === undefined &&
          hasErrorCode(entry.error, 'network')
        ) {
          dispatch(restoreResult(key, entry));
        }
      }
    },
  });
};
