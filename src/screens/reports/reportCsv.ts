import type {TFunction} from 'i18next';
import Papa from 'papaparse';
import type {Figures, Report} from '../../../domain/api/reports';
import type {ReportGrouping} from '../../network/reportsApi';
import type {ReportRow} from './reportRows';

/** Excel reads a CSV as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** papaparse's default pattern misses a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

interface CsvOptions {
  grouping: ReportGrouping;
  decimalMark: string;
  t: TFunction;
}

/** Formats a report for Excel: a header, one line for each row, and the totals. */
export const formatReportCsv = (
  {rows, totals}: Report<ReportRow>,
  {grouping, decimalMark, t}: CsvOptions,
): string => {
  const getLabelCells = (code: string, name: string) =>
    grouping === 'procedure' ? [code, name] : [name];
  const getFigureCells = ({
    billed,
    received,
    rejected,
    rejectionRate,
  }: Figures) =>
    [billed, received, rejected, rejectionRate?.toFixed(2) ?? ''].map(decimal =>
      decimal.replace('.', decimalMark),
    );

  const lines = [
    [
      ...getLabelCells(t('reports.code'), t(`reports.groupings.${grouping}`)),
      t('figures.billed'),
      t('figures.received'),
      t('figures.rejected'),
      t('reports.rateColumn'),
    ],
    ...rows.map(({filter, name, figures}) => [
      ...getLabelCells(filter.procedureCode ?? '', name),
      ...getFigureCells(figures),
    ]),
    [...getLabelCells('', t('common.total')), ...getFigureCells(totals)],
  ];
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(lines, {
      delimiter: decimalMark === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
    })
  );
};
