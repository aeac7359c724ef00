import type {QueryReturnValue} from '@reduxjs/toolkit/query';
import type {AxiosRequestConfig} from 'axios';
import {MAX_PAGE_SIZE, type Page} from '../../domain/api/common';
import type {ApiError} from './apiError';

type QueryResult<Data> = QueryReturnValue<Data, ApiError, {}>;

/** The `infiniteQueryOptions` of a keyset-paginated list. The empty cursor is the first page. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** The definition of an infinite query whose argument is the list's filter. */
export const defineLedgerList = (url: string) => ({
  infiniteQueryOptions: CURSOR_PAGINATION,
  query: ({queryArg, pageParam}: {queryArg: object; pageParam: string}) => ({
    url,
    params: {...queryArg, cursor: pageParam},
  }),
  providesTags: ['Ledger' as const],
});

/** Fetches every page of a short list, for use in a `queryFn`. */
export const fetchAllPages = async <Item>(
  baseQuery: (
    config: AxiosRequestConfig,
  ) => QueryResult<unknown> | PromiseLike<QueryResult<unknown>>,
  url: string,
): Promise<QueryResult<Item[]>> => {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const {data, error} = await baseQuery({
      url,
      params: {limit: MAX_PAGE_SIZE, cursor},
    });
    if (error) {
      return {error};
    }
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return {data: items};
};
