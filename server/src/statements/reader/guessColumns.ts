import type {ColumnMap, ColumnRole} from '../../../../domain/api/statements';
import {TOLERANCE} from '../../../../domain/matching/types';
import {sumAmounts, type Cents} from '../../../../domain/money';
import {inferDecimalMark, isAmount, parseAmount} from './amounts';
import {hasWord, isIdentifier, isTotalLabel, removePlaceholder} from './cells';
import {NAME_PATTERNS, toWords} from './columnNames';
import {parseDate} from './dates';
import type {Table} from './table';

const SAMPLE_ROW_COUNT = 200;
const MAX_AMOUNT_COLUMN_COUNT = 12;

interface Column {
  name: string;
  words: string;
  /** One for each sampled row. */
  cells: string[];
  /** The first non-empty cells of the whole column. */
  values: string[];
}

type AmountColumn = Column & {amounts: Cents[]};

/** Returns how many of `numbers` name a guide of the agreement. */
type CountGuides = (numbers: string[]) => number;

const isNamed = (column: Column, ...names: (keyof typeof NAME_PATTERNS)[]) =>
  names.some(name => NAME_PATTERNS[name].test(column.words));

const hasMostly = ({values}: Column, predicate: (value: string) => boolean) =>
  values.filter(predicate).length > values.length / 2;

const isEmpty = (column: Column) => column.values.length === 0;
const isMoney = (value: string) =>
  /[.,]\d\d\D*$|\p{Sc}/u.test(value) && isAmount(value);
const isTissCode = (value: string) => /^([1-5]\d{3}(\.0)?|0+)$/.test(value);
const isDate = (value: string) =>
  (parseDate(value, 'dayFirst') ?? parseDate(value, 'monthFirst')) !== null;

const hasOnlyTissCodes = ({values}: Column) =>
  values.every(isTissCode) && values.some(value => Number(value) > 0);

const sampleColumns = ({columns, header, rows}: Table): Column[] => {
  const headerText = header.cells.join();
  const dataRows = rows.filter(({cells}) => cells.join() !== headerText);
  return columns
    .map((name, index) => {
      const cells = dataRows.map(row => row.cells[index] ?? '');
      return {
        name,
        words: toWords(name),
        cells: cells.slice(0, SAMPLE_ROW_COUNT),
        values: cells
          .filter(cell => removePlaceholder(cell) && !isTotalLabel(cell))
          .slice(0, SAMPLE_ROW_COUNT),
      };
    })
    .filter(column => column.name !== '');
};

/** Returns the first of the `candidates` with the highest score, if that is positive. */
const findBest = <Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined => {
  const scores = candidates.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? candidates[scores.indexOf(bestScore)] : undefined;
};

const scoreGuideNumber = (column: Column, countGuides: CountGuides) => {
  const isNamedGuide = isNamed(column, 'guide');
  const isOtherNumber = isNamedGuide
    ? isNamed(column, 'count', 'date', 'amount')
    : isNamed(column, 'count', 'date', 'amount', 'paid', 'rejected') ||
      hasMostly(column, isMoney);
  if (isEmpty(column) || isOtherNumber) {
    return 0;
  }
  const numbers = [...new Set(column.values)];
  // The added 1 keeps a constant column, such as a lot number, from winning on one coincidence.
  const knownShare = countGuides(numbers) / (numbers.length + 1);
  const nameScore =
    1 +
    Number(/guia|guide|claim/.test(column.words)) +
    Number(isNamed(column, 'ownGuide')) +
    2 * Number(hasMostly(column, isIdentifier));
  return 10 * knownShare + (isNamedGuide ? nameScore : 0);
};

const findAmountColumns = (columns: Column[]): AmountColumn[] => {
  const hasMoneyColumn = columns.some(column => column.values.some(isMoney));
  const isReasonCodeColumn = (column: Column) =>
    hasMoneyColumn &&
    !isNamed(column, 'amount', 'paid') &&
    hasOnlyTissCodes(column);
  const amountColumns = columns
    .filter(
      column =>
        (isEmpty(column) ||
          hasMostly(column, isAmount) ||
          column.values.some(isMoney)) &&
        (isNamed(column, 'paid', 'net', 'rejected', 'billed', 'amount') ||
          column.values.some(isMoney)) &&
        !isNamed(column, 'count', 'date', 'reason', 'deduction') &&
        (isNamed(column, 'amount') || !isNamed(column, 'code')) &&
        !isReasonCodeColumn(column),
    )
    .slice(0, MAX_AMOUNT_COLUMN_COUNT);
  const decimalMark =
    inferDecimalMark(amountColumns.flatMap(column => column.cells)) ?? ',';
  return amountColumns.map(column => ({
    ...column,
    amounts: column.cells.map(cell =>
      Math.abs(parseAmount(cell, decimalMark) ?? 0),
    ),
  }));
};

/** Tells whether billed = paid + rejected on nearly all rows, and neither term is always 0. */
const isSumOf = (
  billed: AmountColumn,
  paid: AmountColumn,
  rejected: AmountColumn,
) => {
  const balancedRows = billed.amounts.filter(
    (amount, index) =>
      Math.abs(amount - paid.amounts[index] - rejected.amounts[index]) <=
      TOLERANCE,
  );
  return (
    paid.amounts.some(Boolean) &&
    rejected.amounts.some(Boolean) &&
    balancedRows.length >= 0.8 * billed.amounts.length
  );
};

const scorePaidName = (column: Column) => {
  if (isNamed(column, 'billed')) {
    return 0;
  }
  // The gross amount is preferred, because withheld tax is no rejection.
  if (isNamed(column, 'net')) {
    return 3;
  }
  if (isNamed(column, 'paid') && !isEmpty(column)) {
    return 8;
  }
  return isNamed(column, 'amount', 'paid') ? 2 : 1;
};

/** Chooses the paid and rejected columns as a pair, because a third column can confirm both. */
const guessAmountColumns = (columns: AmountColumn[]) => {
  const pairs = columns
    .filter(paid => !isNamed(paid, 'rejected'))
    .flatMap(paid =>
      [undefined, ...columns]
        .filter(rejected => rejected !== paid)
        .map(rejected => ({paid, rejected})),
    );
  return findBest(pairs, ({paid, rejected}) => {
    if (!rejected) {
      return scorePaidName(paid);
    }
    const isConfirmed = columns.some(
      billed =>
        billed !== paid &&
        billed !== rejected &&
        isSumOf(billed, paid, rejected),
    );
    if (isNamed(rejected, 'rejected')) {
      const paidScore = scorePaidName(paid) + 4 * Number(isConfirmed);
      return paidScore > 0
        ? paidScore +
            5 +
            Number(isNamed(rejected, 'amount')) +
            Number(!isEmpty(rejected))
        : 0;
    }
    const paysMore = sumAmounts(paid.amounts) > sumAmounts(rejected.amounts);
    return isConfirmed ? scorePaidName(paid) + 3 + Number(paysMore) : 0;
  });
};

/** In assignment order. Each function scores a column that has no role yet. */
const DETAIL_SCORERS: [ColumnRole, (column: Column) => number][] = [
  [
    'paidOn',
    column =>
      Number(
        isNamed(column, 'paid') &&
          !/previs|expected/.test(column.words) &&
          hasMostly(column, isDate),
      ),
  ],
  [
    'reasonCode',
    column =>
      Number(
        isNamed(column, 'reason', 'rejected') &&
          !isNamed(column, 'amount') &&
          (isNamed(column, 'code') || hasOnlyTissCodes(column)),
      ),
  ],
  [
    'reasonText',
    column => {
      if (isNamed(column, 'reason')) {
        return 2;
      }
      const isText = isEmpty(column) || hasMostly(column, hasWord);
      const isFlag = hasMostly(column, value =>
        /^(sim|n[aã]o|yes|no)$/i.test(value),
      );
      return Number(
        isNamed(column, 'rejected') &&
          !isNamed(column, 'amount') &&
          isText &&
          !isFlag,
      );
    },
  ],
  [
    'procedureCode',
    column => {
      if (isNamed(column, 'guide', 'date', 'amount', 'count', 'patient')) {
        return 0;
      }
      if (isNamed(column, 'procedure')) {
        const isCode = (value: string) =>
          /^\S*\d/.test(value) && !/\//.test(value) && !isMoney(value);
        return hasMostly(column, isCode)
          ? 2 + Number(isNamed(column, 'code'))
          : 0;
      }
      // TUSS procedure codes have eight digits and start with 1 to 4.
      return Number(
        /^(cod|item)\w*( item)?$/.test(column.words) &&
          hasMostly(column, value => /^[1-4]\d{7}$/.test(value)),
      );
    },
  ],
  [
    'patientName',
    column =>
      Number(
        isNamed(column, 'patient') &&
          hasMostly(column, value => hasWord(value) && !isIdentifier(value)),
      ),
  ],
];

/** Guesses each role's column from the names and the values of the table's columns. */
export const guessColumnMap = (
  table: Table,
  countGuides: CountGuides,
): Partial<ColumnMap> => {
  const columnMap: Partial<ColumnMap> = {};
  let unassigned = sampleColumns(table);
  const assignRole = (role: ColumnRole, column: Column | undefined) => {
    if (column) {
      columnMap[role] = column.name;
      unassigned = unassigned.filter(({name}) => name !== column.name);
    }
  };

  assignRole(
    'guideNumber',
    findBest(unassigned, column => scoreGuideNumber(column, countGuides)),
  );
  const amounts = guessAmountColumns(findAmountColumns(unassigned));
  assignRole('paidAmount', amounts?.paid);
  assignRole('rejectedAmount', amounts?.rejected);
  for (const [role, getScore] of DETAIL_SCORERS) {
    assignRole(role, findBest(unassigned, getScore));
  }
  // Without a rejected column, a remark taken for a reason would hold its line as unclear.
  if (columnMap.rejectedAmount && !columnMap.reasonText) {
    assignRole(
      'reasonText',
      unassigned.find(column => isNamed(column, 'remark')),
    );
  }
  return columnMap;
};
