import {calculateTotals, hasPostedMoney, type Totals} from '../ledger/totals';
import type {Ledger} from '../ledger/types';
import type {Cents} from '../money';
import {repeatsPostedAmount} from './duplicates';
import {getEffectiveLines, sumPaid, sumRejected} from './effectiveLines';
import {
  HOLDS,
  TOLERANCE,
  type Difference,
  type Hold,
  type LineResult,
  type StatementLine,
} from './types';

export interface Evaluation {
  /** One result for each line, in the order given. */
  results: LineResult[];
  difference: Difference | null;
  hold: Hold | null;
  openAmount: Cents;
}

const isWithinTolerance = (a: Cents, b: Cents) => Math.abs(a - b) <= TOLERANCE;

const findDifference = (
  totals: Totals,
  lines: StatementLine[],
): Difference | null => {
  const paid = sumPaid(lines);
  const accounted = paid + sumRejected(lines);
  if (isWithinTolerance(accounted, totals.open)) {
    return null;
  }
  if (paid === 0 && accounted === 0) {
    return 'nothingPaid';
  }
  if (
    totals.wonUnpaid > 0 &&
    (paid === totals.wonUnpaid ||
      isWithinTolerance(paid, totals.open + totals.wonUnpaid))
  ) {
    return 'paysWonDispute';
  }
  return accounted < totals.open ? 'short' : 'over';
};

const isUnclear = ({unclear, decision}: StatementLine) =>
  unclear && !decision.asPaid && !decision.asRejected;

const findHold = (
  ledger: Ledger,
  totals: Totals,
  printedLines: StatementLine[],
  lines: StatementLine[],
): Hold | null => {
  const paid = sumPaid(lines);
  const rejected = sumRejected(lines);
  const submitsDraft =
    totals.billed > 0 && lines.some(line => line.decision.submitsDraft);
  const applies: Record<Hold, boolean> = {
    notFound: false,
    draft: ledger.submittedOn === null && !submitsDraft,
    reversal: paid < 0 || rejected < 0,
    duplicate:
      hasPostedMoney(totals) && repeatsPostedAmount(ledger, printedLines),
    overCap: rejected > 0 && paid + rejected > totals.open + TOLERANCE,
    overpaid:
      paid > totals.open + totals.wonUnpaid + TOLERANCE &&
      !lines.every(line => line.decision.allowsOverpayment),
    unclear: lines.some(isUnclear),
  };
  return HOLDS.find(hold => applies[hold]) ?? null;
};

/** Evaluates all of one guide's lines together. `ledger` is null when they name no known guide. */
export const evaluateLines = (
  ledger: Ledger | null,
  lines: StatementLine[],
): Evaluation => {
  const effectiveLines = getEffectiveLines(lines);
  const isIgnored = effectiveLines.length === 0;
  if (!ledger) {
    return {
      results: lines.map(() => 'notFound'),
      difference: null,
      hold: isIgnored ? null : 'notFound',
      openAmount: 0,
    };
  }
  const totals = calculateTotals(ledger);
  const difference = findDifference(totals, isIgnored ? lines : effectiveLines);
  const paymentResult = difference === null ? 'matched' : 'differs';
  return {
    results: lines.map(line =>
      line.rejectedAmount > 0 || line.decision.asRejected
        ? 'rejected'
        : paymentResult,
    ),
    difference,
    hold: isIgnored ? null : findHold(ledger, totals, lines, effectiveLines),
    openAmount: totals.open,
  };
};
