import type {PageWithTotal} from '../../domain/api/common';
import type {GuideFilter, GuideListItem} from '../../domain/api/guideList';
import type {
  AgreementFigures,
  Dashboard,
  Report,
  ReportQuery,
} from '../../domain/api/reports';
import {api} from './api';
import {CURSOR_PAGINATION} from './pagination';

export const {
  useListGuidesInfiniteQuery,
  useGetDashboardQuery,
  useGetAgreementReportQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listGuides: build.infiniteQuery<
      PageWithTotal<GuideListItem>,
      GuideFilter,
      string
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: '/guides',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: ['Ledger'],
    }),
    getDashboard: build.query<Dashboard, ReportQuery>({
      query: params => ({url: '/dashboard', params}),
      providesTags: ['Ledger'],
    }),
    getAgreementReport: build.query<Report<AgreementFigures>, ReportQuery>({
      query: params => ({url: '/reports/by-agreement', params}),
      providesTags: ['Ledger'],
    }),
  }),
});
