import type {
  AgreementFigures,
  DoctorFigures,
  ProcedureFigures,
  Report,
  ReportQuery,
} from '../../domain/api/reports';
import {api} from './api';

export const REPORT_GROUPINGS = ['agreement', 'procedure', 'doctor'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

export type GroupFigures = AgreementFigures | ProcedureFigures | DoctorFigures;

export const {useGetReportQuery} = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query<
      Report<GroupFigures>,
      ReportQuery & {grouping: ReportGrouping}
    >({
      query: ({grouping, ...params}) => ({
        url: `/reports/by-${grouping}`,
        params,
      }),
      providesTags: ['Ledger'],
    }),
  }),
});
