import type {Dashboard} from '../../domain/api/dashboard';
import type {ReasonTotal, ReportQuery} from '../../domain/api/reports';
import {api} from './api';

export interface DashboardResult {
  dashboard: Dashboard;
  /** The query that `dashboard` answers. */
  query: ReportQuery;
}

export const {useGetDashboardQuery, useListReasonsQuery} = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<DashboardResult, ReportQuery>({
      query: params => ({url: '/dashboard', params}),
      transformResponse: (dashboard: Dashboard, _meta, query) => ({
        dashboard,
        query,
      }),
      providesTags: ['Ledger'],
    }),
    listReasons: build.query<{rows: ReasonTotal[]}, ReportQuery>({
      query: params => ({url: '/reports/by-reason', params}),
      providesTags: ['Ledger'],
    }),
  }),
});
