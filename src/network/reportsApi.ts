import type {
  AgreementFigures,
  Report,
  ReportQuery,
} from '../../domain/api/reports';
import {api} from './api';

export const {useGetAgreementReportQuery} = api.injectEndpoints({
  endpoints: build => ({
    getAgreementReport: build.query<Report<AgreementFigures>, ReportQuery>({
      query: params => ({url: '/reports/by-agreement', params}),
      providesTags: ['Ledger'],
    }),
  }),
});
