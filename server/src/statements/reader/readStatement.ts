import {
  MAX_STATEMENT_LINES,
  type ColumnMap,
  type DecimalMark,
  type SkippedRow,
  type SkipReason,
} from '../../../../domain/api/statements';
import type {IsoDate} from '../../../../domain/dates';
import {AppError} from '../../../../domain/errors';
import {
  assertAligned,
  createRowMapper,
  findSkipReason,
  isGrandTotal,
} from './mapRows';
import {parseLines, resolveDecimalMark, type ParsedLine} from './parseLines';
import {findItems, inheritFromParent, isHeading} from './structure';
import type {Table} from './table';
import {findGuideTotals, findSectionTotals} from './totalRows';

export interface Statement {
  lines: ParsedLine[];
  skippedRows: Omit<SkippedRow, 'id'>[];
  /** Undefined when no amount has a separator and none is saved. */
  decimalMark: DecimalMark | undefined;
}

/** Some payers print every rejection as a negative amount. */
const removeRejectionSigns = (lines: ParsedLine[]) => {
  if (lines.every(line => line.rejectedAmount <= 0)) {
    for (const line of lines) {
      line.rejectedAmount = Math.abs(line.rejectedAmount);
    }
  }
};

/** Divides the rows of `table` into lines and skipped rows. */
export const readStatement = (
  table: Table,
  columnMap: ColumnMap,
  today: IsoDate,
): Statement => {
  const mapRow = createRowMapper(table.columns, columnMap);
  const header = mapRow(table.header);
  const rows = table.rows.map(mapRow);

  const skipReasons = new Map<number, SkipReason | null>();
  table.titleRows.forEach(row => skipReasons.set(row.rowNumber, 'title'));
  rows.forEach(row =>
    skipReasons.set(row.rowNumber, findSkipReason(row, header)),
  );
  const isKept = ({rowNumber}: {rowNumber: number}) =>
    !skipReasons.get(rowNumber);

  const dataRows = rows.filter(isKept);
  assertAligned(table, dataRows, columnMap);
  const decimalMark = resolveDecimalMark(
    table.columns,
    rows,
    columnMap.decimalMark,
  );
  const parsedRows = parseLines(dataRows, {...columnMap, decimalMark}, today);

  const grandTotalRowNumber =
    rows.findLast(row => !isKept(row) && isGrandTotal(row))?.rowNumber ??
    Infinity;
  const headings = [
    ...findItems(parsedRows, grandTotalRowNumber).keys(),
  ].filter(isHeading);
  const guideTotals = findGuideTotals(parsedRows);
  const sectionTotals = findSectionTotals(
    parsedRows,
    new Set([...headings, ...guideTotals]),
  );
  for (const row of [...guideTotals, ...sectionTotals]) {
    skipReasons.set(row.rowNumber, 'total');
  }
  headings.forEach(row => skipReasons.set(row.rowNumber, 'heading'));
  findItems(
    parsedRows.filter(row => !sectionTotals.has(row)),
    grandTotalRowNumber,
  ).forEach(inheritFromParent);

  const lines = parsedRows.filter(isKept);
  if (lines.length === 0) {
    throw new AppError('file_empty');
  }
  if (lines.length > MAX_STATEMENT_LINES) {
    throw new AppError('too_many_lines');
  }
  removeRejectionSigns(lines);

  const skippedRows = [...table.titleRows, ...table.rows].flatMap(
    ({rowNumber, cells}) => {
      const reason = skipReasons.get(rowNumber);
      return reason
        ? [{rowNumber, reason, text: cells.filter(Boolean).join(' · ')}]
        : [];
    },
  );
  return {lines, skippedRows, decimalMark};
};
