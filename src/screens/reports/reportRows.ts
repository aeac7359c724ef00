import type {GuideFilter} from '../../../domain/api/lists';
import type {Figures} from '../../../domain/api/reports';
import {toCents} from '../../../domain/money';
import type {GroupFigures} from '../../network/reportsApi';

export const SORT_KEYS = [
  'billed',
  'received',
  'rejected',
  'rejectionRate',
  'name',
] as const;
type SortKey = (typeof SORT_KEYS)[number];

export interface SortOrder {
  key: SortKey;
  isDescending: boolean;
}

export interface ReportRow {
  id: string;
  name: string;
  figures: Figures;
  /** Selects the row's guides. */
  filter: Pick<GuideFilter, 'agreementId' | 'doctorId' | 'procedureCode'>;
}

export const toReportRow = (figures: GroupFigures): ReportRow => {
  if ('agreementId' in figures) {
    const {agreementId, payerName} = figures;
    return {id: agreementId, name: payerName, figures, filter: {agreementId}};
  }
  if ('doctorId' in figures) {
    const {doctorId, doctorName} = figures;
    return {id: doctorId, name: doctorName, figures, filter: {doctorId}};
  }
  const {procedureCode, description} = figures;
  return {
    id: procedureCode,
    name: description || procedureCode,
    figures,
    filter: {procedureCode},
  };
};

/** Returns cents or a percentage. A missing rate is -1, so that it sorts below 0%. */
export const getFigureValue = (figures: Figures, key: keyof Figures): number =>
  key === 'rejectionRate'
    ? (figures.rejectionRate ?? -1)
    : toCents(figures[key]);

const nameCollator = new Intl.Collator();

/** Rows with equal figures are in alphabetical order. */
export const sortRows = (
  rows: ReportRow[],
  {key, isDescending}: SortOrder,
): ReportRow[] => {
  const compareNames = (a: ReportRow, b: ReportRow) =>
    nameCollator.compare(a.name, b.name);
  const compareKeys = (a: ReportRow, b: ReportRow) =>
    key === 'name'
      ? compareNames(a, b)
      : getFigureValue(a.figures, key) - getFigureValue(b.figures, key);
  return [...rows].sort(
    (a, b) =>
      (isDescending ? compareKeys(b, a) : compareKeys(a, b)) ||
      compareNames(a, b),
  );
};
