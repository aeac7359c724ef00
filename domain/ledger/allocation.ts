import {splitProportionally, sumAmounts, type Cents} from '../money';
import {normalizeIdentifier} from '../text';
import {splitPayments} from './paymentSplit';
import {excludeVoided, type Totals} from './totals';
import type {Ledger, LedgerItem, LedgerPayment} from './types';

/** Each array has one amount for each item, in the order of `ledger.items`. */
export interface Allocation {
  open: Cents[];
  rejected: Cents[];
  sharesByPayment: Map<LedgerPayment, Cents[]>;
}

/** An amount that should go to the items flagged in `isTarget`, as far as they can take it. */
interface Preference {
  amount: Cents;
  isTarget: boolean[];
}

const addVectors = (a: Cents[], b: Cents[]) =>
  a.map((value, index) => value + b[index]);
const subtractVectors = (a: Cents[], b: Cents[]) =>
  a.map((value, index) => value - b[index]);

export const hasProcedureCode = (
  item: LedgerItem,
  procedureCode: string | null,
): boolean =>
  procedureCode !== null &&
  (item.procedureCode === procedureCode ||
    normalizeIdentifier(item.procedureCode) ===
      normalizeIdentifier(procedureCode));

/**
 * Distributes `amount` within `capacities`: to each preference's items first, and the rest to all
 * items in proportion to their remaining capacity. Also returns what is left of each preference.
 */
const distributeAmount = (
  amount: Cents,
  capacities: Cents[],
  preferences: Preference[],
) => {
  let available = capacities;
  let remaining = amount;
  const unmetPreferences = preferences.map(preference => {
    const weights = available.map((capacity, index) =>
      preference.isTarget[index] ? capacity : 0,
    );
    const assigned = Math.min(
      preference.amount,
      remaining,
      sumAmounts(weights),
    );
    available = subtractVectors(
      available,
      splitProportionally(assigned, weights),
    );
    remaining -= assigned;
    return {
      isTarget: preference.isTarget,
      amount: preference.amount - assigned,
    };
  });
  available = subtractVectors(
    available,
    splitProportionally(remaining, available),
  );
  return {shares: subtractVectors(capacities, available), unmetPreferences};
};

/** Allocates every payment and rejection to the guide's items by replaying them in posting order. */
export const allocateToItems = (ledger: Ledger, totals: Totals): Allocation => {
  const {items} = ledger;
  const itemTotals = items.map(item => item.total);

  const paymentSteps = splitPayments(ledger, totals).map(split => ({
    split,
    sequence: split.payment.sequence,
    amount: split.settlement,
    preferences: split.payment.parts.map(part => ({
      amount: part.amount,
      isTarget: items.map(item => hasProcedureCode(item, part.procedureCode)),
    })),
  }));
  const rejectionSteps = excludeVoided(ledger.rejections).map(
    ({sequence, amount, itemId, procedureCode}) => ({
      split: null,
      sequence,
      amount,
      preferences: [
        {
          amount,
          isTarget: items.map(item =>
            itemId === null
              ? hasProcedureCode(item, procedureCode)
              : item.id === itemId,
          ),
        },
      ],
    }),
  );
  const steps = [...paymentSteps, ...rejectionSteps].sort(
    (a, b) => a.sequence - b.sequence,
  );

  let open = itemTotals;
  let rejected = items.map(() => 0);
  const settlements = [];
  for (const {split, amount, preferences} of steps) {
    const {shares, unmetPreferences} = distributeAmount(
      amount,
      open,
      preferences,
    );
    open = subtractVectors(open, shares);
    if (split) {
      settlements.push({split, shares, unmetPreferences});
    } else {
      rejected = addVectors(rejected, shares);
    }
  }

  // Recovery follows the rejected amounts, so it is allocated after every rejection.
  let unrecovered = rejected;
  const sharesByPayment = new Map<LedgerPayment, Cents[]>();
  for (const {split, shares, unmetPreferences} of settlements) {
    const recoveryShares = distributeAmount(
      split.recovery,
      unrecovered,
      unmetPreferences,
    ).shares;
    const overpaidShares = splitProportionally(split.overpaid, itemTotals);
    unrecovered = subtractVectors(unrecovered, recoveryShares);
    sharesByPayment.set(
      split.payment,
      addVectors(shares, addVectors(recoveryShares, overpaidShares)),
    );
  }
  return {open, rejected, sharesByPayment};
};
