import {groupByKey} from '../collections';
import {excludeVoided} from '../ledger/totals';
import type {Ledger, PaymentPart} from '../ledger/types';
import {sumAmounts, sumBy, type Cents} from '../money';
import {getEffectiveLines, sumPaid, sumRejected} from './effectiveLines';
import type {StatementLine} from './types';

/** Tells whether one of `lineAmounts`, their sum or `printedSum` is the amount of one of `entries`. */
const repeatsAny = (
  entries: {amount: Cents}[],
  lineAmounts: Cents[],
  printedSum: Cents,
) => {
  const amounts = new Set([
    ...lineAmounts,
    sumAmounts(lineAmounts),
    printedSum,
  ]);
  return entries.some(entry => amounts.has(entry.amount));
};

/**
 * Tells whether one guide's `printedLines` repeat an entry that the user has not yet compared them with.
 * Ignored lines still count in the printed sum, or ignoring one part of a posted sum would post the rest.
 */
export const repeatsPostedAmount = (
  ledger: Ledger,
  printedLines: StatementLine[],
): boolean => {
  const lines = getEffectiveLines(printedLines);
  const reviewedEntryCount = Math.min(
    ...lines.map(line => line.decision.reviewedEntryCount ?? 0),
  );
  const payments = excludeVoided(ledger.payments).filter(
    ({sequence}) => sequence >= reviewedEntryCount,
  );
  const rejections = excludeVoided(ledger.rejections).filter(
    ({sequence}) => sequence >= reviewedEntryCount,
  );
  return (
    repeatsAny(
      payments.flatMap(payment => [payment, ...payment.parts]),
      lines.map(line => line.paidAmount),
      sumPaid(printedLines),
    ) ||
    repeatsAny(
      rejections,
      lines.map(line => line.rejectedAmount),
      sumRejected(printedLines),
    )
  );
};

/** Pairs each of `entries` with lines of its amounts, and returns the paired `lines`. */
const findPairedLines = (
  entries: {amount: Cents; parts?: PaymentPart[]}[],
  lines: StatementLine[],
  role: 'paidAmount' | 'rejectedAmount',
): Set<StatementLine> => {
  const sums = [lines, lines.filter(line => !line.decision.ignored)].map(
    summedLines => sumBy(summedLines, line => line[role]),
  );
  const isPostedAsSum = entries
    .flatMap(entry => [entry, ...(entry.parts ?? [])])
    .some(({amount}) => sums.includes(amount));
  if (isPostedAsSum) {
    return new Set(lines.filter(line => line[role] !== 0));
  }

  const unpairedByAmount = groupByKey(lines, line => line[role]);
  const pairedLines = new Set<StatementLine>();
  const pairAmount = ({amount}: {amount: Cents}) => {
    const match = unpairedByAmount.get(amount)?.shift();
    if (match) {
      pairedLines.add(match);
    }
  };
  for (const entry of entries) {
    const pairedCount = pairedLines.size;
    const parts = entry.parts ?? [];
    parts.forEach(pairAmount);
    // One statement can itemize a payment that another prints whole. `parts` omits a negative line.
    const isItemized = pairedLines.size > pairedCount;
    pairAmount(
      isItemized
        ? {amount: entry.amount - sumBy(parts, part => part.amount)}
        : entry,
    );
  }
  return pairedLines;
};

export interface LineComparison<Line> {
  line: Line;
  hasNewPayment: boolean;
  hasNewRejection: boolean;
}

/** Tells, for each of one guide's `printedLines` that is not ignored, which of its amounts are not posted yet. */
export const compareWithPosted = <Line extends StatementLine>(
  ledger: Ledger,
  printedLines: Line[],
): LineComparison<Line>[] => {
  const activeLines = getEffectiveLines(printedLines);
  // An ignored line pairs first, because the user has already taken it for the repeat.
  const lines = [
    ...printedLines.filter(line => line.decision.ignored),
    ...activeLines,
  ];
  const paidLines = findPairedLines(
    excludeVoided(ledger.payments),
    lines,
    'paidAmount',
  );
  const rejectedLines = findPairedLines(
    excludeVoided(ledger.rejections),
    lines,
    'rejectedAmount',
  );
  return activeLines.map(line => ({
    line,
    hasNewPayment: line.paidAmount !== 0 && !paidLines.has(line),
    hasNewRejection: line.rejectedAmount !== 0 && !rejectedLines.has(line),
  }));
};

/** Tells whether to offer the line as new. One that repeats a payment is not, or it would be paid twice. */
export const isLikelyNew = ({
  line,
  hasNewPayment,
  hasNewRejection,
}: LineComparison<StatementLine>): boolean =>
  line.paidAmount === 0 ? hasNewRejection : hasNewPayment;
