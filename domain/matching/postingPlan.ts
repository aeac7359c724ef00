import {groupByKey} from '../collections';
import type {IsoDate} from '../dates';
import {calculateTotals, isRecoveryPayment} from '../ledger/totals';
import type {Ledger, PaymentPart} from '../ledger/types';
import {sumBy, type Cents} from '../money';
import {ROUNDING_REASON, SHORT_PAYMENT_REASON, type Reason} from '../reasons';
import {getEffectiveLines, sumPaid, sumRejected} from './effectiveLines';
import {TOLERANCE, type StatementLine} from './types';

export interface PlannedPayment {
  amount: Cents;
  paidOn: IsoDate;
  parts: PaymentPart[];
}

export interface PlannedRejection extends Reason {
  amount: Cents;
  rejectedOn: IsoDate;
  procedureCode: string | null;
  accepted: boolean;
}

/** Posted in field order: `rejections`, `payments`, `remainder`. */
export interface PostingPlan {
  rejections: PlannedRejection[];
  payments: PlannedPayment[];
  /** Closes what stays open: a rounding cent, or a short payment that the user marked as rejected. */
  remainder: PlannedRejection | null;
}

/** Keeps the positive entries, reducing the last ones until their amounts sum to at most `limit`. */
const capEntries = <Entry extends {amount: Cents}>(
  entries: Entry[],
  limit: Cents,
): Entry[] => {
  const cappedEntries: Entry[] = [];
  let remaining = limit;
  for (const entry of entries) {
    const amount = Math.min(entry.amount, remaining);
    if (amount > 0) {
      cappedEntries.push(amount === entry.amount ? entry : {...entry, amount});
      remaining -= amount;
    }
  }
  return cappedEntries;
};

const planPayments = (
  lines: StatementLine[],
  batchDate: IsoDate,
): PlannedPayment[] => {
  const linesByDate = groupByKey(lines, line => line.paidOn ?? batchDate);
  const payments = [...linesByDate]
    .map(([paidOn, dateLines]) => ({
      paidOn,
      amount: sumPaid(dateLines),
      parts: dateLines
        .filter(line => line.paidAmount > 0)
        .map(line => ({
          procedureCode: line.procedureCode,
          amount: line.paidAmount,
        })),
    }))
    .sort((a, b) => a.paidOn.localeCompare(b.paidOn));
  return capEntries(payments, sumPaid(lines));
};

const planRejections = (
  lines: StatementLine[],
  batchDate: IsoDate,
  open: Cents,
): PlannedRejection[] => {
  const rejections = lines.map(line => ({
    amount: line.rejectedAmount,
    rejectedOn: line.paidOn ?? batchDate,
    procedureCode: line.procedureCode,
    reasonCode: line.reasonCode,
    reasonText: line.reasonText ?? '',
    accepted: false,
  }));
  return capEntries(
    rejections,
    Math.min(sumRejected(lines), open - sumPaid(lines)),
  );
};

/** Simulates the posting, because a payment marked as recovery does not reduce the open amount. */
const calculateOpenAfter = (
  ledger: Ledger,
  rejected: Cents,
  payments: PlannedPayment[],
): Cents => {
  const simulated: Ledger = {
    submittedOn: ledger.submittedOn,
    items: ledger.items,
    payments: [...ledger.payments],
    rejections: [
      ...ledger.rejections,
      {
        sequence: 0,
        voidedAt: null,
        amount: rejected,
        itemId: null,
        procedureCode: null,
        acceptedAt: null,
        disputes: [],
      },
    ],
  };
  for (const {amount, parts} of payments) {
    const markedAsRecovery = isRecoveryPayment(
      calculateTotals(simulated),
      amount,
    );
    simulated.payments.push({
      sequence: 0,
      voidedAt: null,
      amount,
      parts,
      markedAsRecovery,
    });
  }
  return calculateTotals(simulated).open;
};

/** Plans the rejection of the `amount` that stays open. A last cent is accepted as rounding. */
export const planRemainder = (
  amount: Cents,
  rejectedOn: IsoDate,
): PlannedRejection => ({
  amount,
  rejectedOn,
  procedureCode: null,
  reasonCode: null,
  reasonText: amount === TOLERANCE ? ROUNDING_REASON : SHORT_PAYMENT_REASON,
  accepted: amount === TOLERANCE,
});

/** Plans what one guide's lines post. The lines must have no hold. */
export const planPosting = (
  ledger: Ledger,
  statementLines: StatementLine[],
  batchDate: IsoDate,
): PostingPlan => {
  const lines = getEffectiveLines(statementLines);
  const {open} = calculateTotals(ledger);
  const rejections = planRejections(lines, batchDate, open);
  const payments = planPayments(lines, batchDate);

  const rejected = sumBy(rejections, rejection => rejection.amount);
  // Without an earlier rejection, no payment can be recovery.
  const openAfter =
    ledger.rejections.length === 0
      ? open - rejected - sumPaid(lines)
      : calculateOpenAfter(ledger, rejected, payments);
  const isRounding =
    openAfter === TOLERANCE && rejections.length + payments.length > 0;
  const rejectsRest =
    openAfter > 0 && lines.some(line => line.decision.rejectRest);
  const remainder =
    isRounding || rejectsRest
      ? planRemainder(openAfter, payments.at(-1)?.paidOn ?? batchDate)
      : null;
  return {rejections, payments, remainder};
};
