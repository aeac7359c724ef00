import {
  COLUMN_ROLES,
  type ColumnMap,
  type ColumnRole,
  type SkipReason,
} from '../../../../domain/api/statements';
import {AppError} from '../../../../domain/errors';
import {isAmount} from './amounts';
import {
  getColumnKey,
  hasWord,
  isIdentifier,
  isTotalLabel,
  removePlaceholder,
} from './cells';
import {findColumnIndex, type Table, type TableRow} from './table';

/** A row with its cell for each role. The cell of an unmapped role is empty. */
export type MappedRow = TableRow & Record<ColumnRole, string>;

export const AMOUNT_ROLES = ['paidAmount', 'rejectedAmount'] as const;
export type AmountRole = (typeof AMOUNT_ROLES)[number];

const GUIDE_TOTAL_LABEL =
  /^(sub[ -]?total\W*$|(sub[ -]?)?total ((d[ao]|por|of|for) )?(guia|guide|claim|lote|protocolo)\b|(guide|claim) (sub)?total)/i;

const findColumnIndexes = (columns: string[], columnMap: ColumnMap) => {
  const indexes = new Map<ColumnRole, number>();
  for (const role of COLUMN_ROLES) {
    const column = columnMap[role];
    if (column) {
      const index = findColumnIndex(columns, column);
      if (index === -1) {
        throw new AppError('column_not_found', {column});
      }
      indexes.set(role, index);
    }
  }
  for (const role of AMOUNT_ROLES) {
    if (
      [...indexes.values()].filter(index => index === indexes.get(role))
        .length > 1
    ) {
      throw new AppError('column_mapped_twice', {
        column: columnMap[role] ?? '',
      });
    }
  }
  return indexes;
};

/** Returns a function that picks the cells of `columnMap` from a row. */
export const createRowMapper = (columns: string[], columnMap: ColumnMap) => {
  const indexes = findColumnIndexes(columns, columnMap);
  const getCell = (cells: string[], role: ColumnRole) => {
    const index = indexes.get(role);
    return index === undefined ? '' : (cells[index] ?? '');
  };
  return ({rowNumber, cells}: TableRow): MappedRow => ({
    rowNumber,
    cells,
    paidAmount: getCell(cells, 'paidAmount'),
    rejectedAmount: getCell(cells, 'rejectedAmount'),
    guideNumber: removePlaceholder(getCell(cells, 'guideNumber')),
    procedureCode: removePlaceholder(getCell(cells, 'procedureCode')),
    patientName: removePlaceholder(getCell(cells, 'patientName')),
    reasonCode: removePlaceholder(getCell(cells, 'reasonCode')),
    reasonText: removePlaceholder(getCell(cells, 'reasonText')),
    paidOn: removePlaceholder(getCell(cells, 'paidOn')),
  });
};

const isLabelledTotal = (row: MappedRow) => {
  // A spreadsheet's Subtotal command writes "204790 Total".
  if (isTotalLabel(row.guideNumber) || /\stotal$/i.test(row.guideNumber)) {
    return true;
  }
  if (/^\S*\d/.test(row.procedureCode)) {
    return false;
  }
  // Beside a guide number, "Total" can also be a kind of rejection or start a procedure's name.
  return /\d/.test(row.guideNumber)
    ? row.cells.some(cell => GUIDE_TOTAL_LABEL.test(cell)) ||
        [row.procedureCode, row.patientName].some(cell =>
          /^total\W*$/i.test(cell),
        )
    : row.cells.some(isTotalLabel);
};

export const isGrandTotal = ({cells}: TableRow): boolean =>
  cells.some(cell => /^(total|total geral|grand total)\W*$/i.test(cell));

const isTitle = (row: MappedRow) => {
  if (isIdentifier(row.guideNumber) || isIdentifier(row.procedureCode)) {
    return false;
  }
  const isProse = (cell: string) =>
    /^\p{L}/u.test(cell) && hasWord(cell) && !isAmount(cell);
  const isSparse = row.cells.filter(removePlaceholder).length <= 2;
  return AMOUNT_ROLES.every(
    role =>
      removePlaceholder(row[role]) === '' || (isSparse && isProse(row[role])),
  );
};

/** Returns why `row` is no line, as far as its own text shows. */
export const findSkipReason = (
  row: MappedRow,
  header: MappedRow,
): SkipReason | null => {
  const repeatsHeader =
    !isIdentifier(row.paidAmount) &&
    getColumnKey(row.guideNumber) === getColumnKey(header.guideNumber) &&
    AMOUNT_ROLES.every(
      role => getColumnKey(row[role]) === getColumnKey(header[role]),
    );
  if (repeatsHeader) {
    return 'header';
  }
  if (isLabelledTotal(row)) {
    return 'total';
  }
  return isTitle(row) ? 'title' : null;
};

/** An unquoted separator inside a cell shifts the following cells to the right. */
const findLongRow = ({header}: Table, rows: TableRow[]) => {
  const headerWidth = header.cells.length;
  // Some exports end every row but the header with a separator.
  const hasTrailingSeparators = rows.every(
    ({cells}) => cells.length > headerWidth,
  );
  return rows.find(
    ({cells}) =>
      cells.length > headerWidth &&
      (!hasTrailingSeparators || cells.slice(headerWidth).some(Boolean)),
  );
};

/** A missing cell shifts the following cells to the left, unless the export just omits empty last cells. */
const findShortRow = (
  {columns}: Table,
  rows: TableRow[],
  columnMap: ColumnMap,
) => {
  const printsEmptyLastCells = rows.some(
    ({cells}) =>
      cells.length >= columns.length &&
      !/[\p{L}1-9]/u.test(cells[columns.length - 1]),
  );
  const hasOptionalColumnBeforePaid =
    findColumnIndex(columns, columnMap.paidAmount) > 1;
  return printsEmptyLastCells && hasOptionalColumnBeforePaid
    ? rows.find(({cells}) => cells.length < columns.length)
    : undefined;
};

export const assertAligned = (
  table: Table,
  rows: MappedRow[],
  columnMap: ColumnMap,
): void => {
  const guideRows = rows.filter(row => isIdentifier(row.guideNumber));
  const misalignedRow =
    findLongRow(table, rows) ?? findShortRow(table, guideRows, columnMap);
  if (misalignedRow) {
    throw new AppError('misaligned_row', {row: misalignedRow.rowNumber});
  }
};
