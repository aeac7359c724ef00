import type {
  Organization,
  OrganizationRequest,
  SolelyOwnedOrganization,
} from '../../domain/api/organizations';
import {syncMemberships} from '../shared/redux/syncMemberships';
import {api, invalidateOnSuccess} from './api';
import {fetchAllPages} from './pagination';

/** The server answers only after it has rewritten its database without the organization. */
const DELETION_TIMEOUT_MS = 300_000;

interface OrganizationDeletion {
  id: string;
  confirmName: string;
}

export const createDeletionRequest = ({
  id,
  confirmName,
}: OrganizationDeletion) => ({
  method: 'DELETE',
  url: `/organizations/${id}`,
  params: {confirmName},
  timeout: DELETION_TIMEOUT_MS,
});

export const {
  useListOrganizationsQuery,
  useListSolelyOwnedOrganizationsQuery,
  useCreateOrganizationMutation,
  useJoinOrganizationMutation,
  useUpdateOrganizationMutation,
  useLeaveOrganizationMutation,
  useDeleteOrganizationMutation,
  usePrefetch: useOrganizationsPrefetch,
} = api.injectEndpoints({
  endpoints: build => ({
    listOrganizations: build.query<Organization[], void>({
      queryFn: (_arg, _api, _options, baseQuery) =>
        fetchAllPages(baseQuery, '/organizations'),
      providesTags: ['Organizations'],
      onQueryStarted: (_arg, {dispatch, queryFulfilled}): Promise<void> =>
        dispatch(syncMemberships(queryFulfilled)),
    }),
    listSolelyOwnedOrganizations: build.query<SolelyOwnedOrganization[], void>({
      queryFn: (_arg, _api, _options, baseQuery) =>
        fetchAllPages(baseQuery, '/me/solely-owned-organizations'),
      providesTags: ['Organizations'],
    }),
    createOrganization: build.mutation<Organization, OrganizationRequest>({
      query: data => ({method: 'POST', url: '/organizations', data}),
    }),
    joinOrganization: build.mutation<Organization, {code: string}>({
      query: data => ({method: 'POST', url: '/invites/accept', data}),
    }),
    updateOrganization: build.mutation<
      Organization,
      Partial<OrganizationRequest>
    >({
      query: data => ({method: 'PATCH', url: '/organization', data}),
      invalidatesTags: invalidateOnSuccess('Organizations', 'Ledger'),
    }),
    leaveOrganization: build.mutation<void, void>({
      query: () => ({method: 'POST', url: '/organization/leave'}),
    }),
    deleteOrganization: build.mutation<void, OrganizationDeletion>({
      query: createDeletionRequest,
    }),
  }),
});
