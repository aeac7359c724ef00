import type {Dispatch} from '@reduxjs/toolkit';
import type {AxiosRequestConfig} from 'axios';
import type {Guide} from '../../domain/api/guides';
import type {Note} from '../../domain/api/notes';
import type {
  PatientSuggestion,
  ProcedureSuggestion,
  SuggestionQuery,
} from '../../domain/api/suggestions';
import {api, invalidateOnSuccess} from './api';
import {fetchAllPages} from './pagination';

export const guidesApi = api.injectEndpoints({
  endpoints: build => ({
    getGuide: build.query<Guide, string>({
      query: guideId => ({url: `/guides/${guideId}`}),
      providesTags: ['Ledger'],
    }),
    deleteGuide: build.mutation<void, {guideId: string; version: number}>({
      query: ({guideId, version}) => ({
        method: 'DELETE',
        url: `/guides/${guideId}`,
        params: {version},
      }),
      // The deleted guide's own query must not refetch; the lists do when they regain focus.
    }),
    listNotes: build.query<Note[], string>({
      queryFn: (guideId, _api, _options, baseQuery) =>
        fetchAllPages(baseQuery, `/guides/${guideId}/notes`),
      providesTags: ['Ledger'],
    }),
    suggestPatients: build.query<{items: PatientSuggestion[]}, SuggestionQuery>(
      {
        query: params => ({url: '/patients', params}),
        providesTags: ['Ledger'],
      },
    ),
    suggestProcedures: build.query<
      {items: ProcedureSuggestion[]},
      SuggestionQuery
    >({
      query: params => ({url: '/procedures', params}),
      providesTags: ['Ledger'],
    }),
  }),
});

export const {
  useGetGuideQuery,
  useLazyGetGuideQuery,
  useDeleteGuideMutation,
  useListNotesQuery,
  useSuggestPatientsQuery,
  useSuggestProceduresQuery,
} = guidesApi;

/** Caches the guide that a write returned, so that the next write sends its version. */
export const cacheGuide = (guide: Guide) =>
  guidesApi.util.upsertQueryEntries([
    {endpointName: 'getGuide', arg: guide.id, value: guide},
  ]);

/** The definition of a POST that answers with the changed guide. */
export const defineGuideMutation = <Arg>(
  getRequest: (arg: Arg) => AxiosRequestConfig,
) => ({
  query: (arg: Arg) => ({method: 'POST', ...getRequest(arg)}),
  invalidatesTags: invalidateOnSuccess('Ledger'),
  onQueryStarted: (
    _arg: Arg,
    lifecycle: {dispatch: Dispatch; queryFulfilled: Promise<{data: Guide}>},
  ) => {
    lifecycle.queryFulfilled.then(
      ({data}) => lifecycle.dispatch(cacheGuide(data)),
      // The mutation's caller handles the error.
      () => {},
    );
  },
});
