import type {Page} from '../../domain/api/common';
import type {
  ApplyInput,
  Batch,
  BatchLine,
  RunInput,
  UploadInput,
} from '../../domain/api/statements';
import type {LineResult} from '../../domain/matching/types';
import {api, invalidateOnSuccess} from './api';
import {CURSOR_PAGINATION} from './pagination';

const UPLOAD_TIMEOUT_MS = 120_000;

export const {
  useListBatchesInfiniteQuery,
  useGetBatchQuery,
  useListBatchLinesInfiniteQuery,
  useUploadStatementMutation,
  useRunBatchMutation,
  useApplyBatchMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listBatches: build.infiniteQuery<Page<Batch>, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam}) => ({url: '/imports', params: {cursor: pageParam}}),
      providesTags: ['Ledger'],
    }),
    getBatch: build.query<Batch, string>({
      query: batchId => ({url: `/imports/${batchId}`}),
      providesTags: ['Ledger'],
    }),
    listBatchLines: build.infiniteQuery<
      Page<BatchLine>,
      {batchId: string; result?: LineResult},
      string
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: {batchId, result}, pageParam}) => ({
        url: `/imports/${batchId}/lines`,
        params: {result, cursor: pageParam},
      }),
      providesTags: ['Ledger'],
    }),
    uploadStatement: build.mutation<Batch, UploadInput>({
      query: data => ({
        method: 'POST',
        url: '/imports',
        data,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
    runBatch: build.mutation<Batch, RunInput & {batchId: string}>({
      query: ({batchId, ...data}) => ({
        method: 'POST',
        url: `/imports/${batchId}/run`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('Ledger', 'Registry'),
    }),
    applyBatch: build.mutation<Batch, ApplyInput & {batchId: string}>({
      query: ({batchId, ...data}) => ({
        method: 'POST',
        url: `/imports/${batchId}/apply`,
        data,
      }),
      invalidatesTags: ['Ledger'],
    }),
  }),
});
