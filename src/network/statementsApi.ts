import type {Page, PageWithTotal} from '../../domain/api/common';
import type {GuideListItem} from '../../domain/api/lists';
import type {
  ApplyInput,
  Batch,
  BatchFilter,
  ColumnMap,
  DecisionInput,
  LineFilter,
  LineGroup,
  Reading,
  RunInput,
  SkippedRow,
  UndoInput,
  UploadInput,
} from '../../domain/api/statements';
import type {IsoDate} from '../../domain/dates';
import {api, invalidateOnSuccess} from './api';
import {CURSOR_PAGINATION, defineLedgerList} from './pagination';

/** Allows for a 5 MB upload on a slow link, and for a wait behind other long writes. */
const WRITE_TIMEOUT_MS = 120_000;

type BatchArgument<Fields = unknown> = Fields & {batchId: string};

/** The `Batch` tag refetches a batch's own queries after a write that moves no money. */
const BATCH_TAGS = ['Ledger', 'Batch'] as const;

const defineBatchList = (path: string) => ({
  infiniteQueryOptions: CURSOR_PAGINATION,
  query: ({
    queryArg: {batchId, ...filter},
    pageParam,
  }: {
    queryArg: BatchArgument;
    pageParam: string;
  }) => ({
    url: `/imports/${batchId}/${path}`,
    params: {...filter, cursor: pageParam},
  }),
  providesTags: BATCH_TAGS,
});

const createBatchRequest =
  (path: string) =>
  ({batchId, ...data}: BatchArgument) => ({
    method: 'POST',
    url: `/imports/${batchId}/${path}`,
    data,
    timeout: WRITE_TIMEOUT_MS,
  });

export const statementsApi = api
  .enhanceEndpoints({addTagTypes: ['Batch']})
  .injectEndpoints({
    endpoints: build => ({
      listBatches: build.infiniteQuery<
        PageWithTotal<Batch>,
        BatchFilter,
        string
      >(defineLedgerList('/imports')),
      getBatch: build.query<Batch, string>({
        query: batchId => ({url: `/imports/${batchId}`}),
        providesTags: BATCH_TAGS,
      }),
      getReading: build.query<Reading, BatchArgument<Partial<ColumnMap>>>({
        query: ({batchId, ...params}) => ({
          url: `/imports/${batchId}/reading`,
          params,
        }),
      }),
      listLineGroups: build.infiniteQuery<
        Page<LineGroup>,
        BatchArgument<LineFilter & {limit?: number}>,
        string
      >(defineBatchList('groups')),
      listSkippedRows: build.infiniteQuery<
        Page<SkippedRow>,
        BatchArgument,
        string
      >(defineBatchList('skipped-rows')),
      listOmittedGuides: build.infiniteQuery<
        PageWithTotal<GuideListItem>,
        BatchArgument<{dueTo: IsoDate; limit?: number}>,
        string
      >(defineBatchList('omitted-guides')),
      uploadStatement: build.mutation<
        Batch,
        UploadInput & {onProgress: (fraction: number | undefined) => void}
      >({
        query: ({onProgress, ...data}) => ({
          method: 'POST',
          url: '/imports',
          data,
          timeout: WRITE_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress),
        }),
      }),
      runBatch: build.mutation<Batch, BatchArgument<RunInput>>({
        query: createBatchRequest('run'),
        invalidatesTags: invalidateOnSuccess('Batch', 'Registry'),
      }),
      refreshBatch: build.mutation<Batch, BatchArgument>({
        query: createBatchRequest('refresh'),
        invalidatesTags: invalidateOnSuccess('Batch'),
      }),
      // The remaining writes invalidate on a refusal too, which means that someone changed the batch or its guides.
      decideLines: build.mutation<Batch, BatchArgument<DecisionInput>>({
        query: createBatchRequest('decisions'),
        invalidatesTags: batch => [
          batch?.status === 'preview' ? 'Batch' : 'Ledger',
        ],
      }),
      applyBatch: build.mutation<Batch, BatchArgument<ApplyInput>>({
        query: createBatchRequest('apply'),
        invalidatesTags: ['Ledger'],
      }),
      undoBatch: build.mutation<Batch, BatchArgument<UndoInput>>({
        query: createBatchRequest('undo'),
        invalidatesTags: ['Ledger'],
      }),
      discardBatch: build.mutation<Batch, BatchArgument>({
        query: createBatchRequest('discard'),
        invalidatesTags: ['Ledger'],
      }),
    }),
  });

export const {
  useListBatchesInfiniteQuery,
  useGetBatchQuery,
  useGetReadingQuery,
  useLazyGetReadingQuery,
  useListLineGroupsInfiniteQuery,
  useListSkippedRowsInfiniteQuery,
  useListOmittedGuidesInfiniteQuery,
  useUploadStatementMutation,
  useRunBatchMutation,
  useRefreshBatchMutation,
  useDecideLinesMutation,
  useApplyBatchMutation,
  useUndoBatchMutation,
  useDiscardBatchMutation,
} = statementsApi;
