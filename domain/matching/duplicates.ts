import {excludeVoided} from '../ledger/totals';
import type {Ledger, LedgerEntry} from '../ledger/types';
import type {Cents} from '../money';
import {sumPaid, sumRejected} from './effectiveLines';
import type {StatementLine} from './types';

/** Tells whether one guide's `lines` repeat an entry that the user has not yet compared them with. */
export const repeatsPostedAmount = (
  ledger: Ledger,
  lines: StatementLine[],
): boolean => {
  const isUnreviewed = ({sequence}: LedgerEntry) =>
    lines.some(line => sequence >= (line.decision.reviewedEntryCount ?? 0));
  const isPaidByLines = ({amount}: {amount: Cents}) =>
    amount === sumPaid(lines) || lines.some(line => line.paidAmount === amount);
  const isRejectedByLines = ({amount}: LedgerEntry) =>
    amount === sumRejected(lines) ||
    lines.some(line => line.rejectedAmount === amount);
  return (
    excludeVoided(ledger.payments)
      .filter(isUnreviewed)
      .some(
        payment => isPaidByLines(payment) || payment.parts.some(isPaidByLines),
      ) ||
    excludeVoided(ledger.rejections)
      .filter(isUnreviewed)
      .some(isRejectedByLines)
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
