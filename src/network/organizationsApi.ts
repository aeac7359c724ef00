import type {
  Organization,
  OrganizationRequest,
} from '../../domain/api/organizations';
import {api} from './api';
import {fetchAllPages} from './pagination';

export const {useListOrganizationsQuery, useCreateOrganizationMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      listOrganizations: build.query<Organization[], void>({
        queryFn: (_arg, _api, _options, baseQuery) =>
          fetchAllPages(baseQuery, '/organizations'),
        providesTags: ['Organizations'],
      }),
      createOrganization: build.mutation<Organization, OrganizationRequest>({
        query: data => ({method: 'POST', url: '/organizations', data}),
      }),
    }),
  });
