import {
  COLUMN_ROLES,
  MAX_STATEMENT_LINES,
  type ColumnMap,
  type ColumnRole,
} from '../../../../domain/api/statements';
import {AppError} from '../../../../domain/errors';
import type {StatementLine} from '../../../../domain/matching/types';
import {normalizeText} from '../../../../domain/text';
import {inferDecimalMark, parseAmount} from './amounts';
import type {Table, TableRow} from './table';

export interface ParsedLine extends StatementLine {
  guideNumber: string;
  patientName: string | null;
}

const findColumnIndexes = (columns: string[], columnMap: ColumnMap) => {
  const indexes = new Map<ColumnRole, number>();
  for (const role of COLUMN_ROLES) {
    const column = columnMap[role];
    if (column) {
      const index = columns.map(normalizeText).indexOf(normalizeText(column));
      if (index === -1) {
        throw new AppError('column_not_found', {column});
      }
      indexes.set(role, index);
    }
  }
  return indexes;
};

const splitReason = (code: string, text: string) => {
  const [, leadingCode, rest] = /^(\d{4})[\s:–-]+(.+)$/s.exec(text) ?? [];
  return {
    reasonCode: code || leadingCode || null,
    reasonText: rest || text || null,
  };
};

export const readLines = (
  {columns, rows}: Table,
  columnMap: ColumnMap,
): ParsedLine[] => {
  const indexes = findColumnIndexes(columns, columnMap);
  const getCell = (row: TableRow, role: ColumnRole) =>
    row.cells[indexes.get(role) ?? -1] ?? '';
  const getAmountCells = (row: TableRow) => [
    getCell(row, 'paidAmount'),
    getCell(row, 'rejectedAmount'),
  ];
  const isTotalRow = (row: TableRow) =>
    !/\d/.test(getCell(row, 'guideNumber')) &&
    row.cells.some(cell => /^(sub)?total\b/i.test(cell));

  const lineRows = rows.filter(
    row => getAmountCells(row).some(Boolean) && !isTotalRow(row),
  );
  if (lineRows.length === 0) {
    throw new AppError('file_empty');
  }
  if (lineRows.length > MAX_STATEMENT_LINES) {
    throw new AppError('too_many_lines');
  }

  const decimalMark = inferDecimalMark(
    lineRows.flatMap(getAmountCells),
    columnMap.decimalMark,
  );
  const readAmount = (row: TableRow, role: ColumnRole) => {
    const text = getCell(row, role);
    const amount = parseAmount(text, decimalMark);
    if (amount === null) {
      throw new AppError('unreadable_amount', {
        row: row.rowNumber,
        column: columnMap[role] ?? '',
        text,
      });
    }
    return amount;
  };

  return lineRows.map(row => {
    const reason = splitReason(
      getCell(row, 'reasonCode'),
      getCell(row, 'reasonText'),
    );
    return {
      ...reason,
      guideNumber: getCell(row, 'guideNumber'),
      patientName: getCell(row, 'patientName') || null,
      procedureCode: getCell(row, 'procedureCode') || null,
      paidAmount: readAmount(row, 'paidAmount'),
      rejectedAmount: readAmount(row, 'rejectedAmount'),
      paidOn: null,
      unclear:
        !columnMap.rejectedAmount &&
        Boolean(reason.reasonCode ?? reason.reasonText),
      decision: {},
    };
  });
};
