import {TOLERANCE} from '../../../../domain/matching/types';
import {sumAmounts, sumBy, type Cents} from '../../../../domain/money';
import {inferDecimalMark, isAmount, parseAmount} from './amounts';
import {
  findBest,
  hasMostly,
  hasOnlyTissCodes,
  isDate,
  isEmpty,
  isMoney,
  isNamed,
  type Column,
} from './sampleColumns';

const MAX_AMOUNT_COLUMN_COUNT = 12;

type AmountColumn = Column & {amounts: Cents[]};

const hasMoney = (column: Column) => column.values.some(isMoney);

const hasAmounts = (column: Column) =>
  (isEmpty(column) || hasMostly(column, isAmount) || hasMoney(column)) &&
  (isNamed(column, 'paid', 'net', 'rejected', 'billed', 'amount') ||
    hasMoney(column)) &&
  !isNamed(column, 'count', 'date', 'reason') &&
  (isNamed(column, 'amount') || !isNamed(column, 'code'));

/** Tells whether the integers of `column` describe a payment: its lot, its year, a YYYYMMDD date. */
const isPaymentAttribute = (column: Column) =>
  !hasMoney(column) &&
  !isNamed(column, 'amount') &&
  (isNamed(column, 'attribute') ||
    hasMostly(column, value => /^\d{8}$/.test(value) && isDate(value)));

const parseColumns = (columns: Column[]): AmountColumn[] => {
  const decimalMark =
    inferDecimalMark(columns.flatMap(column => column.cells)) ?? ',';
  return columns.map(column => ({
    ...column,
    amounts: column.cells.map(cell =>
      Math.abs(parseAmount(cell, decimalMark) ?? 0),
    ),
  }));
};

/** Tells whether `totals` = `first` + `second` on nearly all rows, and neither term is always 0. */
const isSumOf = (totals: Cents[], first: Cents[], second: Cents[]) => {
  const balancedRows = totals.filter(
    (total, index) =>
      Math.abs(total - first[index] - second[index]) <= TOLERANCE,
  );
  return (
    first.some(Boolean) &&
    second.some(Boolean) &&
    balancedRows.length >= 0.8 * totals.length
  );
};

const scorePaidColumn = (column: Column) => {
  if (isNamed(column, 'billed')) {
    return 0;
  }
  // The gross amount is preferred, because withheld tax is no rejection.
  if (isNamed(column, 'net')) {
    return 3;
  }
  if (isNamed(column, 'paid') && !isEmpty(column)) {
    return isNamed(column, 'amount') || hasMoney(column) ? 8 : 7;
  }
  return isNamed(column, 'amount', 'paid') ? 2 : 1;
};

/** Chooses the paid and rejected columns as a pair, because a third column can confirm both. */
const findBestPair = (columns: AmountColumn[]) => {
  const reasonCodeColumns = columns.some(hasMoney)
    ? columns.filter(
        column =>
          !isNamed(column, 'amount', 'paid') && hasOnlyTissCodes(column),
      )
    : [];
  const pairs = columns
    .filter(paid => !isNamed(paid, 'rejected'))
    .flatMap(paid =>
      [undefined, ...columns]
        .filter(rejected => rejected !== paid)
        .map(rejected => ({paid, rejected})),
    );
  return findBest(pairs, ({paid, rejected}) => {
    if (!rejected) {
      return scorePaidColumn(paid);
    }
    const isConfirmed = columns.some(
      billed =>
        billed !== paid &&
        billed !== rejected &&
        isSumOf(billed.amounts, paid.amounts, rejected.amounts),
    );
    if (!isConfirmed && reasonCodeColumns.includes(rejected)) {
      return 0;
    }
    if (isNamed(rejected, 'rejected')) {
      const paidScore = scorePaidColumn(paid) + 4 * Number(isConfirmed);
      return paidScore > 0
        ? paidScore +
            5 +
            Number(isNamed(rejected, 'amount')) +
            Number(!isEmpty(rejected))
        : 0;
    }
    const paysMore = sumAmounts(paid.amounts) > sumAmounts(rejected.amounts);
    return isConfirmed ? scorePaidColumn(paid) + 3 + Number(paysMore) : 0;
  });
};

/** Returns the one of `columns` that is `paid` before the taxes in `taxColumns` were withheld. */
const findGrossColumn = (
  columns: AmountColumn[],
  paid: AmountColumn,
  taxColumns: AmountColumn[],
) => {
  const taxes = paid.amounts.map((_, index) =>
    sumBy(taxColumns, column => column.amounts[index]),
  );
  return columns.find(
    gross =>
      gross !== paid &&
      !isNamed(gross, 'billed', 'rejected') &&
      isSumOf(gross.amounts, paid.amounts, taxes),
  );
};

export const guessAmountColumns = (
  columns: Column[],
): {paid?: Column; rejected?: Column} => {
  const amountColumns = parseColumns(
    columns.filter(column => hasAmounts(column) && !isPaymentAttribute(column)),
  );
  const candidates = amountColumns
    .filter(column => !isNamed(column, 'tax', 'deduction'))
    .slice(0, MAX_AMOUNT_COLUMN_COUNT);
  const pair = findBestPair(candidates);
  if (!pair) {
    return {};
  }
  const taxColumns = amountColumns.filter(column => isNamed(column, 'tax'));
  return {
    paid: findGrossColumn(candidates, pair.paid, taxColumns) ?? pair.paid,
    rejected: pair.rejected,
  };
};
