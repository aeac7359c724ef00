import fc from 'fast-check';
import {allocateToItems} from '../../domain/ledger/allocation';
import {calculateTotals, isRecoveryPayment} from '../../domain/ledger/totals';
import {
  buildDisputedRejection,
  buildLedger,
  buildPayment,
  buildRejection,
} from './builders';

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'pay',
    'payWon',
    'reject',
    'rejectItem',
    'rejectAndWin',
    'void',
  ),
  percentage: fc.integer({min: 1, max: 100}),
  procedureCode: fc.constantFrom(null, 'P0', 'P1', 'unknown'),
});

/** Returns `entries` after one valid write, or unchanged when the action does not apply. */
const applyAction = (
  entries,
  itemTotals,
  {type, percentage, procedureCode},
) => {
  const ledger = buildLedger(entries, itemTotals);
  const totals = calculateTotals(ledger);
  const takeShare = amount => Math.ceil((amount * percentage) / 100);

  if (type === 'void') {
    const target = entries[percentage % entries.length];
    return entries.map(entry =>
      entry === target && !entry.disputes?.length
        ? {...entry, voidedAt: '2026-10-01'}
        : entry,
    );
  }
  if (type === 'pay' || type === 'payWon') {
    const amount = type === 'pay' ? takeShare(totals.billed) : totals.wonUnpaid;
    const payment = buildPayment(amount, {
      markedAsRecovery: isRecoveryPayment(totals, amount),
      parts: [{procedureCode, amount}],
    });
    return amount > 0 ? [...entries, payment] : entries;
  }
  if (type === 'rejectItem') {
    const amount = takeShare(allocateToItems(ledger, totals).open[0]);
    return amount > 0
      ? [...entries, buildRejection(amount, {itemId: 0})]
      : entries;
  }
  const amount = takeShare(totals.open);
  const rejection =
    type === 'reject'
      ? buildRejection(amount)
      : buildDisputedRejection(amount, 'won', takeShare(amount));
  return amount > 0 ? [...entries, {...rejection, procedureCode}] : entries;
};

/** Ledgers reachable through valid payments, rejections, won disputes and voids. */
export const ledgerArbitrary = fc
  .tuple(
    fc.array(fc.integer({min: 1, max: 5_000_000}), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.array(actionArbitrary),
  )
  .map(([itemTotals, actions]) =>
    buildLedger(
      actions.reduce(
        (entries, action) => applyAction(entries, itemTotals, action),
        [],
      ),
      itemTotals,
    ),
  );
