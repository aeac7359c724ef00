import fc from 'fast-check';
import {allocateToItems} from '../../domain/ledger/allocation';
import {calculateTotals, excludeVoided} from '../../domain/ledger/totals';
import {sumAmounts, sumBy} from '../../domain/money';
import {ledgerArbitrary} from './ledgerArbitrary';

const assertForAnyLedger = assertion =>
  fc.assert(
    fc.property(ledgerArbitrary, ledger => {
      const totals = calculateTotals(ledger);
      assertion({ledger, totals, allocation: allocateToItems(ledger, totals)});
    }),
  );

test('billed + overpaid = received + rejected + open', () => {
  assertForAnyLedger(({totals}) =>
    expect(totals.billed + totals.overpaid).toBe(
      totals.received + totals.rejected + totals.open,
    ),
  );
});

test('no total is negative', () => {
  assertForAnyLedger(({totals}) =>
    expect(Math.min(...Object.values(totals))).toBeGreaterThanOrEqual(0),
  );
});

test('recovered never exceeds rejected', () => {
  assertForAnyLedger(({totals}) =>
    expect(totals.recovered).toBeLessThanOrEqual(totals.rejected),
  );
});

test('the item shares of each payment sum to its amount', () => {
  assertForAnyLedger(({ledger, allocation}) => {
    const payments = excludeVoided(ledger.payments);
    expect(
      payments.map(payment =>
        sumAmounts(allocation.sharesByPayment.get(payment)),
      ),
    ).toEqual(payments.map(payment => payment.amount));
  });
});

test.each(['rejected', 'open'])(
  'the items’ %s amounts sum to the guide’s',
  name => {
    assertForAnyLedger(({totals, allocation}) =>
      expect(sumAmounts(allocation[name])).toBe(totals[name]),
    );
  },
);

test('no item amount is negative', () => {
  assertForAnyLedger(({allocation: {open, rejected, sharesByPayment}}) => {
    const amounts = [open, rejected, ...sharesByPayment.values()].flat();
    expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
  });
});

test('an item that is lowered to the rejections which name it keeps them all', () => {
  assertForAnyLedger(({ledger}) => {
    const [firstItem, ...otherItems] = ledger.items;
    const namedAmount = sumBy(
      excludeVoided(ledger.rejections),
      ({itemId, amount}) => (itemId === firstItem.id ? amount : 0),
    );
    const editedLedger = {
      ...ledger,
      items: [
        {...firstItem, total: namedAmount},
        ...otherItems,
        {id: 99, procedureCode: 'new', total: firstItem.total - namedAmount},
      ],
    };
    expect(
      allocateToItems(editedLedger, calculateTotals(editedLedger)).rejected[0],
    ).toBe(namedAmount);
  });
});
