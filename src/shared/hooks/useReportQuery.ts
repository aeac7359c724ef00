import type {ReportQuery} from '../../../domain/api/reports';
import {getMonthPeriod} from '../../../domain/dates';
import {selectCompanyId, selectPeriod} from '../redux/filtersSlice';
import {useAppSelector} from '../redux/hooks';
import {useToday} from './useToday';

/** The selected period and company, which the dashboard and the reports share. */
export const useReportQuery = (): ReportQuery => {
  const today = useToday();
  const period = useAppSelector(selectPeriod) ?? getMonthPeriod(today);
  return {...period, companyId: useAppSelector(selectCompanyId)};
};
