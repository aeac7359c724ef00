import iconv from 'iconv-lite';
import Papa from 'papaparse';
import type {Encoding} from '../../../../domain/api/statements';
import {AppError} from '../../../../domain/errors';

const DELIMITERS = [';', '\t', ',', '|', '#'];
const HEADER_SEARCH_ROW_COUNT = 30;

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  columns: string[];
  rows: TableRow[];
}

const countLabelCells = (cells: string[]) =>
  cells.filter(cell => /\p{L}{2}/u.test(cell)).length;

/** The header is the first row with the most label cells, under the delimiter that yields the most. */
const findHeader = (text: string) => {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, index) => ({
      delimiter,
      index,
      score: countLabelCells(cells),
    })),
  );
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  );
};

export const readTable = (content: Uint8Array, encoding: Encoding): Table => {
  const text = iconv.decode(Buffer.from(content), encoding);
  if (text.trim() === '') {
    throw new AppError('file_empty');
  }
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new AppError('wrong_encoding', {encoding});
  }
  const {delimiter, index} = findHeader(text);
  const [header, ...rows] = Papa.parse<string[]>(text, {delimiter})
    .data.map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .slice(index);
  return {
    columns: header.cells,
    rows: rows.filter(({cells}) => cells.some(Boolean)),
  };
};
