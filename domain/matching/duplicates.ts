import {excludeVoided} from '../ledger/totals';
import type {Ledger, LedgerEntry} from '../ledger/types';
import {sumAmounts, type Cents} from '../money';
import {sumPaid, sumRejected} from './effectiveLines';
import type {StatementLine} from './types';

/** Tells whether one of `lineAmounts`, or their sum, is the amount of one of `entries`. */
const repeatsAny = (entries: {amount: Cents}[], lineAmounts: Cents[]) => {
  const amounts = new Set(lineAmounts).add(sumAmounts(lineAmounts));
  return entries.some(entry => amounts.has(entry.amount));
};

/** Tells whether one guide's `lines` repeat an entry that the user has not yet compared them with. */
export const repeatsPostedAmount = (
  ledger: Ledger,
  lines: StatementLine[],
): boolean => {
  const reviewedEntryCount = Math.min(
    ...lines.map(line => line.decision.reviewedEntryCount ?? 0),
  );
  const isUnreviewed = ({sequence}: LedgerEntry) =>
    sequence >= reviewedEntryCount;
  const payments = excludeVoided(ledger.payments).filter(isUnreviewed);
  const rejections = excludeVoided(ledger.rejections).filter(isUnreviewed);
  return (
    repeatsAny(
      payments.flatMap(payment => [payment, ...payment.parts]),
      lines.map(line => line.paidAmount),
    ) ||
    repeatsAny(
      rejections,
      lines.map(line => line.rejectedAmount),
    )
  );
};

/** Removes one occurrence of `amount` from `amounts` and tells whether there was one. */
const removeAmount = (amounts: Cents[], amount: Cents): boolean => {
  const index = amounts.indexOf(amount);
  if (index !== -1) {
    amounts.splice(index, 1);
  }
  return index !== -1;
};

/** Returns the `lines` that remain after each posted amount is paired with one line of that amount. */
export const findUnpostedLines = <Line extends StatementLine>(
  ledger: Ledger,
  lines: Line[],
): Line[] => {
  const paidAmounts = excludeVoided(ledger.payments).flatMap(
    ({amount, parts}) =>
      parts.length > 0 ? parts.map(part => part.amount) : [amount],
  );
  const rejectedAmounts = excludeVoided(ledger.rejections).map(
    ({amount}) => amount,
  );
  const isPaidAsSum = paidAmounts.includes(sumPaid(lines));
  const isRejectedAsSum = rejectedAmounts.includes(sumRejected(lines));
  return lines.filter(({paidAmount, rejectedAmount}) => {
    const isPaid =
      paidAmount > 0 && (isPaidAsSum || removeAmount(paidAmounts, paidAmount));
    const isRejected =
      rejectedAmount > 0 &&
      (isRejectedAsSum || removeAmount(rejectedAmounts, rejectedAmount));
    return !isPaid && !isRejected;
  });
};
