import {isAmount} from './amounts';
import {isTotalLabel, removePlaceholder} from './cells';
import {NAME_PATTERNS, toWords} from './columnNames';
import {parseDate} from './dates';
import type {Table, TableRow} from './table';

const SAMPLE_ROW_COUNT = 200;

export interface Column {
  name: string;
  words: string;
  /** One for each sampled row. */
  cells: string[];
  /** The first non-empty cells of the whole column. */
  values: string[];
}

export const isNamed = (
  column: Column,
  ...names: (keyof typeof NAME_PATTERNS)[]
) => names.some(name => NAME_PATTERNS[name].test(column.words));

export const hasMostly = (
  {values}: Column,
  predicate: (value: string) => boolean,
) => values.filter(predicate).length > values.length / 2;

export const isEmpty = (column: Column) => column.values.length === 0;
export const isMoney = (value: string) =>
  /[.,]\d\d\D*$|\p{Sc}/u.test(value) && isAmount(value);
const isTissCode = (value: string) => /^([1-5]\d{3}(\.0)?|0+)$/.test(value);
export const isDate = (value: string) =>
  (parseDate(value, 'dayFirst') ?? parseDate(value, 'monthFirst')) !== null;

export const hasOnlyTissCodes = ({values}: Column) =>
  values.every(isTissCode) && values.some(value => Number(value) > 0);

const sampleValues = (rows: TableRow[], columnIndex: number): string[] => {
  const values: string[] = [];
  for (const {cells} of rows) {
    const cell = cells[columnIndex] ?? '';
    if (removePlaceholder(cell) && !isTotalLabel(cell)) {
      values.push(cell);
    }
    if (values.length === SAMPLE_ROW_COUNT) {
      break;
    }
  }
  return values;
};

export const sampleColumns = ({columns, header, rows}: Table): Column[] => {
  const dataRows = rows.filter(({cells}) =>
    cells.some((cell, index) => cell !== header.cells[index]),
  );
  const sampledRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  return columns
    .map((name, index) => ({
      name,
      words: toWords(name),
      cells: sampledRows.map(row => row.cells[index] ?? ''),
      values: sampleValues(dataRows, index),
    }))
    .filter(column => column.name !== '');
};

/** Returns the first of the `candidates` with the highest score, if that is positive. */
export const findBest = <Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined => {
  const scores = candidates.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? candidates[scores.indexOf(bestScore)] : undefined;
};
