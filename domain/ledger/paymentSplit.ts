import type {Cents} from '../money';
import {excludeVoided, type Totals} from './totals';
import type {Ledger, LedgerPayment} from './types';

/** The three components sum to the payment's amount. */
export interface PaymentSplit {
  payment: LedgerPayment;
  settlement: Cents;
  recovery: Cents;
  overpaid: Cents;
}

/** Attributes the guide's settled, recovered and overpaid cash to its individual payments. */
export const splitPayments = (
  ledger: Ledger,
  totals: Totals,
): PaymentSplit[] => {
  const payments = excludeVoided(ledger.payments);
  let remainingSettlement = totals.received - totals.overpaid;
  let remainingRecovery = totals.recovery;

  const markedAmounts = payments.map(payment => {
    const marked = payment.markedAsRecovery
      ? Math.min(payment.amount, remainingRecovery)
      : 0;
    remainingRecovery -= marked;
    return marked;
  });

  return payments.map((payment, index) => {
    const unmarked = payment.amount - markedAmounts[index];
    const settlement = Math.min(unmarked, remainingSettlement);
    const unmarkedRecovery = Math.min(unmarked - settlement, remainingRecovery);
    remainingSettlement -= settlement;
    remainingRecovery -= unmarkedRecovery;
    return {
      payment,
      settlement,
      recovery: markedAmounts[index] + unmarkedRecovery,
      overpaid: unmarked - settlement - unmarkedRecovery,
    };
  });
};
