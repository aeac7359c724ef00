import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sumBy} from '../../../domain/money';

/** In characters of JSON. Android cannot read a stored value above 2 MB. */
export const MAX_CACHE_SIZE = 1_000_000;
const MAX_RESULT_SIZE = MAX_CACHE_SIZE / 5;

export interface CachedResult {
  queryCacheKey: string;
  endpointName: string;
  data: unknown;
  fulfilledTimeStamp: number;
  /** The length of `data` as JSON. */
  size: number;
}

interface CacheState {
  /** The `selectSessionKey` value that `results` belong to. */
  sessionKey: string | null;
  /** Oldest first. */
  results: CachedResult[];
}

const initialState: CacheState = {sessionKey: null, results: []};

/** Picks the oldest result of the largest endpoint, so that opened guides cannot evict the pickers. */
const findEvictionIndex = (results: CachedResult[]): number => {
  const sizes = new Map<string, number>();
  for (const {endpointName, size} of results) {
    sizes.set(endpointName, (sizes.get(endpointName) ?? 0) + size);
  }
  const largestSize = Math.max(...sizes.values());
  return results.findIndex(
    result => sizes.get(result.endpointName) === largestSize,
  );
};

/** The last result of each query. RTK Query's own state drops unused results on every invalidation. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheReset: (_state, {payload: sessionKey}: PayloadAction<string>) => ({
      sessionKey,
      results: [],
    }),
    resultCached: (state, {payload}: PayloadAction<CachedResult>) => {
      const results = state.results.filter(
        result => result.queryCacheKey !== payload.queryCacheKey,
      );
      if (payload.size <= MAX_RESULT_SIZE) {
        results.push(payload);
      }
      while (sumBy(results, result => result.size) > MAX_CACHE_SIZE) {
        results.splice(findEvictionIndex(results), 1);
      }
      state.results = results;
    },
  },
});

export const {cacheReset, resultCached} = cacheSlice.actions;
