import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  COLUMN_ROLES,
  MAX_STATEMENT_LINES,
  type ColumnMap,
  type ColumnRole,
} from '../../../../domain/api/statements';
import {AppError} from '../../../../domain/errors';
import {removeZeroWidthCharacters} from '../../../../domain/text';
import {isAmount} from './amounts';
import {getColumnKey} from './cells';
import {NAME_PATTERNS, toWords} from './columnNames';

const DELIMITERS = [';', '\t', ',', '|', '#'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const MAX_COLUMN_NAME_LENGTH = 190;
const MAX_COLUMN_COUNT = 500;
const MAX_CELL_LENGTH = 500;

/** Each line can come with a heading, a subtotal and a title. */
const MAX_ROW_COUNT = 4 * MAX_STATEMENT_LINES;

/** The first bytes of a ZIP archive (XLSX, ODS) and of a compound document (XLS). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const {guide, paid, rejected, amount, reason, procedure, patient} =
  NAME_PATTERNS;
const HEADER_PATTERNS = [
  guide,
  paid,
  rejected,
  amount,
  reason,
  procedure,
  patient,
];

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** A file's non-empty rows, with trimmed cells. */
export interface Table {
  titleRows: TableRow[];
  /** Unique, except that unnamed columns are empty strings. */
  columns: string[];
  header: TableRow;
  rows: TableRow[];
}

/** Returns -1 when no column has `name`, ignoring case, accents and spacing. */
export const findColumnIndex = (
  columns: string[],
  name: string | undefined,
): number =>
  name === undefined
    ? -1
    : columns.map(getColumnKey).indexOf(getColumnKey(name));

export const findMissingRoles = (
  columns: string[],
  columnMap: Partial<ColumnMap>,
): ColumnRole[] =>
  COLUMN_ROLES.filter(
    role => columnMap[role] && findColumnIndex(columns, columnMap[role]) === -1,
  );

const assertTextFormat = (content: Buffer) => {
  if (WORKBOOK_SIGNATURES.includes(content.toString('hex', 0, 4))) {
    throw new AppError('file_is_workbook');
  }
  const printablePrefix = content
    .toString('latin1', 0, 200)
    .replace(/[^!-~]/g, '');
  if (printablePrefix.startsWith('%PDF')) {
    throw new AppError('file_not_csv', {format: 'PDF'});
  }
  if (/^<[?!a-z]/i.test(printablePrefix)) {
    const isHtml = /^<(!doctype)?(html|table)/i.test(printablePrefix);
    throw new AppError('file_not_csv', {format: isHtml ? 'HTML' : 'XML'});
  }
};

/** Single-byte text decoded as UTF-16 has no invalid character, but no ASCII either. */
const isDecoded = (text: string) =>
  !text.includes('\ufffd') && !text.includes('\0') && /^$|[\t\n -~]/.test(text);

/** Also unwraps `="0123"`, with which exports keep leading zeros. */
const cleanCell = (cell: string) => {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  return text.endsWith('"') ? text.replace(/^=?"([^"]*)"$/, '$1') : text;
};

/** Returns 0 for a row that cannot be the header. Mapped names outweigh familiar ones, and those any other text. */
const scoreHeader = (
  cells: string[],
  nextCells: string[],
  mappedKeys: string[],
): number => {
  const filledCells = cells.map(cleanCell).filter(Boolean);
  const labels = filledCells.filter(
    cell => /\p{L}/u.test(cell) && !isAmount(cell),
  );
  if (labels.length < 2) {
    return 0;
  }
  const names = labels.map(toWords);
  const mappedCount = labels.filter(label =>
    mappedKeys.includes(getColumnKey(label)),
  ).length;
  const familiarCount = names.filter(name =>
    HEADER_PATTERNS.some(pattern => pattern.test(name)),
  ).length;
  const namesGuide = names.some(name => guide.test(name));
  const precedesNumbers = nextCells.some(
    cell => /\d/.test(cell) && isAmount(cleanCell(cell)),
  );
  const score =
    100 * mappedCount +
    30 * Number(namesGuide) +
    20 * Number(precedesNumbers) +
    5 * familiarCount +
    labels.length;
  const valueCount = filledCells.filter(cell => /\d\d/.test(cell)).length;
  return score / (1 + 10 * valueCount);
};

const findHeader = (text: string, columnMap: Partial<ColumnMap>) => {
  const mappedKeys = COLUMN_ROLES.flatMap(role => columnMap[role] ?? []).map(
    getColumnKey,
  );
  return DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, index, rows) => ({
      delimiter,
      cells,
      rowNumber: index + 1,
      score:
        cells.length > MAX_COLUMN_COUNT
          ? 0
          : scoreHeader(cells, rows[index + 1] ?? [], mappedKeys),
    })),
  )
    .filter(candidate => candidate.score > 0)
    .sort((a, b) => b.score - a.score)
    .at(0);
};

const parseRows = (text: string, delimiter: string): TableRow[] => {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors}) => {
      rowNumber++;
      // An unbalanced quote makes the parser merge the following rows into one cell.
      if (errors.length > 0) {
        throw new AppError('unbalanced_quotes', {row: rowNumber});
      }
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells});
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new AppError('too_many_lines');
      }
    },
  });
  return rows;
};

/** Numbers repeated names, as in "Valor" and "Valor (2)", so that each column can be mapped. */
const nameColumns = (cells: string[]): string[] => {
  const names = cells.map(cell =>
    cell.replace(/\s+/g, ' ').slice(0, MAX_COLUMN_NAME_LENGTH),
  );
  const keys = names.map(getColumnKey);
  return names.slice(0, names.findLastIndex(Boolean) + 1).map((name, index) => {
    const repeatCount = keys
      .slice(0, index)
      .filter(key => key === keys[index]).length;
    return name && repeatCount > 0 ? `${name} (${repeatCount + 1})` : name;
  });
};

/** Decodes `content` with the encoding of `columnMap`, whose column names help to locate the header. */
export const readTable = (
  content: Buffer,
  columnMap: Partial<ColumnMap>,
): Table => {
  assertTextFormat(content);
  const {encoding = 'utf-8'} = columnMap;
  const text = removeZeroWidthCharacters(
    iconv.decode(content, encoding).replace(/\r\n?/g, '\n'),
  );
  const location = findHeader(text, columnMap);

  if (!isDecoded(text)) {
    const [lostRole] = findMissingRoles(
      nameColumns(location?.cells ?? []),
      columnMap,
    );
    const column = columnMap[lostRole];
    throw column
      ? new AppError('column_not_decoded', {column, encoding})
      : new AppError('wrong_encoding', {encoding});
  }
  if (!location) {
    throw new AppError(
      /[\p{L}\d]/u.test(text) ? 'header_not_found' : 'file_empty',
    );
  }

  const rows = parseRows(text, location.delimiter);
  const headerIndex = rows.findIndex(
    row => row.rowNumber === location.rowNumber,
  );
  if (headerIndex === rows.length - 1) {
    throw new AppError('file_empty');
  }
  return {
    titleRows: rows.slice(0, headerIndex),
    columns: nameColumns(rows[headerIndex].cells),
    header: rows[headerIndex],
    rows: rows.slice(headerIndex + 1),
  };
};
