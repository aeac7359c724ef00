import {useMemo} from 'react';
import type {ReportQuery} from '../../../domain/api/reports';
import {getMonthPeriod} from '../../../domain/dates';
import {selectCompanyId, selectPeriod} from '../redux/filtersSlice';
import {useAppSelector} from '../redux/hooks';
import {useToday} from './useToday';

/** The selected period and company, which the dashboard and the reports share. */
export const useReportQuery = (agreementId?: string): ReportQuery => {
  const today = useToday();
  const companyId = useAppSelector(selectCompanyId);
  const {from, to} = useAppSelector(selectPeriod) ?? getMonthPeriod(today);
  return useMemo(
    () => ({from, to, companyId, agreementId}),
    [from, to, companyId, agreementId],
  );
};
