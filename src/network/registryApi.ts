import type {
  AnyRegistryEntry,
  RegistryKind,
  RegistryRequest,
} from '../../domain/api/registry';
import {api, invalidateOnSuccess} from './api';
import {fetchAllPages} from './pagination';

export const {
  useListRegistryQuery,
  useSaveRegistryEntryMutation,
  useDeleteRegistryEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listRegistry: build.query<AnyRegistryEntry[], RegistryKind>({
      queryFn: (kind, _api, _options, baseQuery) =>
        fetchAllPages(baseQuery, `/${kind}`),
      providesTags: ['Registry'],
    }),
    saveRegistryEntry: build.mutation<
      AnyRegistryEntry,
      {kind: RegistryKind; isNew: boolean; data: RegistryRequest}
    >({
      query: ({kind, isNew, data}) =>
        isNew
          ? {method: 'POST', url: `/${kind}`, data}
          : {method: 'PATCH', url: `/${kind}/${data.id}`, data},
      invalidatesTags: invalidateOnSuccess('Registry', 'Ledger'),
    }),
    deleteRegistryEntry: build.mutation<void, {kind: RegistryKind; id: string}>(
      {
        query: ({kind, id}) => ({method: 'DELETE', url: `/${kind}/${id}`}),
        invalidatesTags: ['Registry'],
      },
    ),
  }),
});
