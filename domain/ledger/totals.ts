import {sumBy, type Cents} from '../money';
import type {Ledger, LedgerEntry, LedgerRejection} from './types';

/** Invariant: billed + overpaid = received + rejected + open. */
export interface Totals {
  billed: Cents;
  /** The sum of all payments. */
  cash: Cents;
  /** `cash` without `recovery`. */
  received: Cents;
  rejected: Cents;
  open: Cents;
  /** Cash that paid for rejected money. */
  recovery: Cents;
  /** The larger of `recovery` and the amount won in disputes. */
  recovered: Cents;
  wonUnpaid: Cents;
  overpaid: Cents;
}

export const excludeVoided = <Entry extends LedgerEntry>(
  entries: Entry[],
): Entry[] => entries.filter(entry => entry.voidedAt === null);

const sumEntries = (entries: LedgerEntry[]): Cents =>
  sumBy(entries, entry => entry.amount);

const sumWon = (rejection: LedgerRejection): Cents =>
  sumBy(rejection.disputes, dispute => dispute.recoveredAmount);

export const getClaimableAmount = (rejection: LedgerRejection): Cents =>
  rejection.amount - sumWon(rejection);

export const calculateTotals = (ledger: Ledger): Totals => {
  const payments = excludeVoided(ledger.payments);
  const rejections = excludeVoided(ledger.rejections);

  const billed = sumBy(ledger.items, item => item.total);
  const cash = sumEntries(payments);
  const marked = sumEntries(
    payments.filter(payment => payment.markedAsRecovery),
  );
  const rejected = sumEntries(rejections);
  const won = sumBy(rejections, sumWon);

  // Unmarked cash settles the open amount first; only the excess is recovery.
  const recovery = Math.min(
    rejected,
    Math.max(marked, cash - (billed - rejected)),
  );
  const received = cash - recovery;
  return {
    billed,
    cash,
    received,
    rejected,
    open: Math.max(0, billed - received - rejected),
    recovery,
    recovered: Math.max(won, recovery),
    wonUnpaid: Math.max(0, won - recovery),
    overpaid: Math.max(0, cash - billed),
  };
};

/** Tells whether a new payment of `amount` pays a won dispute instead of the open amount. */
export const isRecoveryPayment = (totals: Totals, amount: Cents): boolean =>
  amount === totals.wonUnpaid && amount !== totals.open;

export const hasPostedMoney = (totals: Totals): boolean =>
  totals.cash + totals.rejected > 0;
