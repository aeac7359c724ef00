import type {
  ColumnMap,
  ColumnRole,
  DecimalMark,
} from '../../../../domain/api/statements';
import type {IsoDate} from '../../../../domain/dates';
import {AppError, type ErrorCode} from '../../../../domain/errors';
import type {StatementLine} from '../../../../domain/matching/types';
import {inferDecimalMark, isAmbiguousAmount, parseAmount} from './amounts';
import {NAME_PATTERNS, toWords} from './columnNames';
import {parseDateColumn} from './dates';
import {AMOUNT_ROLES, type AmountRole, type MappedRow} from './mapRows';
import {parseReason} from './reasons';

const MAX_GUIDE_NUMBER_LENGTH = 60;

export interface ParsedLine extends StatementLine {
  rowNumber: number;
  guideNumber: string;
  patientName: string | null;
}

export interface ParsedRow extends ParsedLine {
  cells: string[];
  /** The amount cells that hold a number. A heading or total says nothing about the others. */
  printedRoles: AmountRole[];
}

/** Reads the mark from the mapped amounts, else from the other amount columns, else from `savedMark`. */
export const resolveDecimalMark = (
  columns: string[],
  rows: MappedRow[],
  savedMark: DecimalMark | undefined,
): DecimalMark | undefined => {
  const amounts = rows.flatMap(row => [row.paidAmount, row.rejectedAmount]);
  const listOtherAmounts = () =>
    columns
      .map(toWords)
      .flatMap((name, index) =>
        NAME_PATTERNS.amount.test(name) || NAME_PATTERNS.billed.test(name)
          ? rows.map(row => row.cells[index] ?? '')
          : [],
      );
  const mark =
    inferDecimalMark(amounts) ??
    inferDecimalMark(listOtherAmounts()) ??
    savedMark;
  const ambiguousAmount = mark ? undefined : amounts.find(isAmbiguousAmount);
  if (ambiguousAmount) {
    throw new AppError('ambiguous_decimal_mark', {text: ambiguousAmount});
  }
  return mark;
};

/** Drops the description from a cell such as "10101012 - Consulta". */
const parseProcedureCode = (cell: string) =>
  /^(\d[\d.-]*\d)[\s:–-]+\p{L}{3}/u.exec(cell)?.[1] ?? (cell || null);

/** Converts each of `rows` to a line, or throws an error that names the first unreadable cell. */
export const parseLines = (
  rows: MappedRow[],
  columnMap: ColumnMap,
  today: IsoDate,
): ParsedRow[] => {
  const createCellError = (code: ErrorCode, row: MappedRow, role: ColumnRole) =>
    new AppError(code, {
      row: row.rowNumber,
      column: columnMap[role] ?? '',
      text: row[role],
    });

  const readGuideNumber = (row: MappedRow) => {
    // Spreadsheets save long numbers in scientific notation, which loses their last digits.
    if (/^\d([.,]\d+)?e\+\d+$/i.test(row.guideNumber)) {
      throw createCellError('rounded_guide_number', row, 'guideNumber');
    }
    // Matching drops only ".0", and would take "204790,0" for guide 2047900.
    return row.guideNumber
      .replace(/^(\d[\d.]*),00?$|^(\d[\d,]*)\.00$/, '$1$2')
      .slice(0, MAX_GUIDE_NUMBER_LENGTH);
  };

  const readAmount = (row: MappedRow, role: AmountRole) => {
    const amount = parseAmount(row[role], columnMap.decimalMark ?? ',');
    if (amount === null) {
      throw createCellError('unreadable_amount', row, role);
    }
    return amount;
  };

  const dates = parseDateColumn(rows.map(row => row.paidOn));
  const readDate = (row: MappedRow) => {
    // Exports print 00/00/0000 for a line that is not paid yet.
    if (/^[0/.\s-]*$/.test(row.paidOn)) {
      return null;
    }
    const date = dates.get(row.paidOn);
    if (!date || date > today) {
      throw createCellError(
        date ? 'future_payment_date' : 'unreadable_date',
        row,
        'paidOn',
      );
    }
    return date;
  };

  return rows.map(row => {
    const {reasonCode, reasonText} = parseReason(
      row.reasonCode,
      row.reasonText,
    );
    return {
      rowNumber: row.rowNumber,
      guideNumber: readGuideNumber(row),
      patientName: row.patientName || null,
      procedureCode: parseProcedureCode(row.procedureCode),
      paidAmount: readAmount(row, 'paidAmount'),
      rejectedAmount: readAmount(row, 'rejectedAmount'),
      reasonCode,
      reasonText,
      paidOn: readDate(row),
      unclear: !columnMap.rejectedAmount && (reasonCode ?? reasonText) !== null,
      decision: {},
      cells: row.cells,
      printedRoles: AMOUNT_ROLES.filter(role => /\d/.test(row[role])),
    };
  });
};
