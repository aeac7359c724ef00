import {splitProportionally, sumAmounts, sumBy, type Cents} from '../money';
import {normalizeIdentifier} from '../text';
import {splitPayments} from './paymentSplit';
import {excludeVoided, type Totals} from './totals';
import type {Ledger, LedgerItem, LedgerPayment, LedgerRejection} from './types';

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

/** Splits `amount` in proportion to `weights`, and moves what exceeds one of `limits` to the others. */
const splitWithinLimits = (
  amount: Cents,
  weights: Cents[],
  limits: Cents[],
): Cents[] => {
  const shares = splitProportionally(amount, weights).map((share, index) =>
    Math.min(share, limits[index]),
  );
  const excess = amount - sumAmounts(shares);
  return excess === 0
    ? shares
    : addVectors(
        shares,
        splitProportionally(excess, subtractVectors(limits, shares)),
      );
};

const selectTargets = (amounts: Cents[], isTarget: boolean[]) =>
  amounts.map((amount, index) => (isTarget[index] ? amount : 0));

/**
 * Distributes `amount` within `capacities`: to each preference's items first, and the rest to all
 * items in proportion to their remaining capacity. Each item keeps at least its `reserved` capacity.
 * Also returns what is left of each preference.
 */
const distributeAmount = (
  amount: Cents,
  capacities: Cents[],
  reserved: Cents[],
  preferences: Preference[],
) => {
  let available = capacities;
  let remaining = amount;
  const unmetPreferences = preferences.map(({amount: preferred, isTarget}) => {
    const limits = selectTargets(
      subtractVectors(available, reserved),
      isTarget,
    );
    const assigned = Math.min(preferred, remaining, sumAmounts(limits));
    available = subtractVectors(
      available,
      splitWithinLimits(assigned, selectTargets(available, isTarget), limits),
    );
    remaining -= assigned;
    return {isTarget, amount: preferred - assigned};
  });
  if (remaining > 0) {
    available = subtractVectors(
      available,
      splitWithinLimits(
        remaining,
        available,
        subtractVectors(available, reserved),
      ),
    );
  }
  return {shares: subtractVectors(capacities, available), unmetPreferences};
};

/** Returns, for each item, the sum of the `rejections` that name it. */
const sumByNamedItem = (
  items: LedgerItem[],
  rejections: Pick<LedgerRejection, 'itemId' | 'amount'>[],
): Cents[] =>
  items.map(item =>
    sumBy(rejections, ({itemId, amount}) => (itemId === item.id ? amount : 0)),
  );

/**
 * Allocates every payment and rejection to the guide's items by replaying them in posting order. The
 * earlier entries leave room for a rejection that names its item, so no edit or void can move it.
 */
export const allocateToItems = (ledger: Ledger, totals: Totals): Allocation => {
  const {items} = ledger;
  const itemTotals = items.map(item => item.total);

  const paymentSteps = splitPayments(ledger, totals).map(split => ({
    split,
    itemId: null,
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
      itemId,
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
  let reserved = sumByNamedItem(items, rejectionSteps);
  const settlements = [];
  for (const {split, itemId, amount, preferences} of steps) {
    if (itemId !== null) {
      reserved = subtractVectors(
        reserved,
        sumByNamedItem(items, [{itemId, amount}]),
      );
    }
    const {shares, unmetPreferences} = distributeAmount(
      amount,
      open,
      reserved,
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
    if (split.settlement === split.payment.amount) {
      sharesByPayment.set(split.payment, shares);
      continue;
    }
    const recoveryShares = distributeAmount(
      split.recovery,
      unrecovered,
      reserved,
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
