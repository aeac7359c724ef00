import type {IsoDate} from '../dates';
import {AppError, createFieldError} from '../errors';
import {sumBy, toMoney, type Cents} from '../money';
import {allocateToItems} from './allocation';
import {calculateTotals} from './totals';
import type {Ledger} from './types';

export const assertNotFuture = (
  field: string,
  date: IsoDate,
  today: IsoDate,
): void => {
  if (date > today) {
    throw createFieldError(field, 'future_date');
  }
};

export const assertDraft = (ledger: Ledger): void => {
  if (ledger.submittedOn !== null) {
    throw new AppError('guide_not_draft');
  }
};

export const assertSubmitted = (ledger: Ledger): void => {
  if (ledger.submittedOn === null) {
    throw new AppError('guide_is_draft');
  }
};

export const assertNoOverpayment = (ledger: Ledger, amount: Cents): void => {
  const {billed, cash} = calculateTotals(ledger);
  const excess = Math.min(amount, cash + amount - billed);
  if (excess > 0) {
    throw createFieldError('amount', 'overpayment', {excess: toMoney(excess)});
  }
};

/** A rejection is limited by the guide's open amount, and by that of the item `itemId` if given. */
export const assertRejectionFits = (
  ledger: Ledger,
  amount: Cents,
  itemId: number | null,
): void => {
  const totals = calculateTotals(ledger);
  if (amount > totals.open) {
    throw createFieldError('amount', 'rejection_exceeds_open', {
      max: toMoney(totals.open),
    });
  }
  if (itemId !== null) {
    const itemIndex = ledger.items.findIndex(item => item.id === itemId);
    const itemOpen = allocateToItems(ledger, totals).open[itemIndex];
    if (amount > itemOpen) {
      throw createFieldError('amount', 'rejection_exceeds_item', {
        max: toMoney(itemOpen),
      });
    }
  }
};

/** Checks that replacing the guide's items leaves room for the posted money. A new item has a null id. */
export const assertItemsCoverPostedMoney = (
  ledger: Ledger,
  editedItems: {id: number | null; total: Cents}[],
): void => {
  const totals = calculateTotals(ledger);
  const {rejected, sharesByPayment} = allocateToItems(ledger, totals);
  const paymentShares = [...sharesByPayment.values()];

  ledger.items.forEach(({id, procedureCode}, index) => {
    const editedIndex = editedItems.findIndex(item => item.id === id);
    const hasMoney =
      rejected[index] > 0 || paymentShares.some(shares => shares[index] > 0);
    if (editedIndex === -1 && hasMoney) {
      throw createFieldError('items', 'item_has_money', {procedureCode});
    }
    if (
      editedIndex !== -1 &&
      editedItems[editedIndex].total < rejected[index]
    ) {
      throw createFieldError(
        `items.${editedIndex}.unitPrice`,
        'item_below_rejected',
        {procedureCode, min: toMoney(rejected[index])},
      );
    }
  });

  // An overpaid guide is already below received + rejected; it only may not go lower.
  const minimumBilled = Math.min(
    totals.billed,
    totals.received + totals.rejected,
  );
  if (sumBy(editedItems, item => item.total) < minimumBilled) {
    throw createFieldError('items', 'billed_below_posted', {
      min: toMoney(minimumBilled),
    });
  }
};
