import type {
  CreateGuideRequest,
  Guide,
  SubmitGuideInput,
  UpdateGuideRequest,
} from '../../domain/api/guides';
import {api, invalidateOnSuccess} from './api';

export const guidesApi = api.injectEndpoints({
  endpoints: build => ({
    getGuide: build.query<Guide, string>({
      query: guideId => ({url: `/guides/${guideId}`}),
      providesTags: ['Ledger'],
    }),
    createGuide: build.mutation<Guide, CreateGuideRequest>({
      query: data => ({method: 'POST', url: '/guides', data}),
      invalidatesTags: invalidateOnSuccess('Ledger'),
    }),
    updateGuide: build.mutation<Guide, UpdateGuideRequest & {guideId: string}>({
      query: ({guideId, ...data}) => ({
        method: 'PUT',
        url: `/guides/${guideId}`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('Ledger'),
    }),
    submitGuide: build.mutation<Guide, SubmitGuideInput & {guideId: string}>({
      query: ({guideId, ...data}) => ({
        method: 'POST',
        url: `/guides/${guideId}/submit`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('Ledger'),
    }),
    deleteGuide: build.mutation<void, {guideId: string; version: number}>({
      query: ({guideId, version}) => ({
        method: 'DELETE',
        url: `/guides/${guideId}`,
        params: {version},
      }),
      // The deleted guide's own query must not refetch; the lists do when they regain focus.
    }),
  }),
});

export const {
  useGetGuideQuery,
  useLazyGetGuideQuery,
  useCreateGuideMutation,
  useUpdateGuideMutation,
  useSubmitGuideMutation,
  useDeleteGuideMutation,
} = guidesApi;
