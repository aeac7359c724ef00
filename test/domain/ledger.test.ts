import {allocateToItems} from '../../domain/ledger/allocation';
import {deriveStatus, isOverdue} from '../../domain/ledger/status';
import {calculateTotals, isRecoveryPayment} from '../../domain/ledger/totals';
import {
  buildDisputedRejection,
  buildLedger,
  buildPayment,
  buildRejection,
} from './builders';

const calculateTotalsOf = entries => calculateTotals(buildLedger(entries));

const allocateEntries = entries => {
  const ledger = buildLedger(entries);
  const {sharesByPayment, ...allocation} = allocateToItems(
    ledger,
    calculateTotals(ledger),
  );
  return {...allocation, paymentShares: [...sharesByPayment.values()]};
};

describe('totals of a 250.00 guide', () => {
  const wonRejection = buildDisputedRejection(8000, 'won', 5000);

  test('a won dispute is not cash', () => {
    expect(calculateTotalsOf([wonRejection])).toMatchObject({
      received: 0,
      recovered: 5000,
      wonUnpaid: 5000,
      open: 17_000,
    });
  });

  test('cash settles the open amount before it recovers', () => {
    expect(
      calculateTotalsOf([wonRejection, buildPayment(22_000)]),
    ).toMatchObject({received: 17_000, recovery: 5000, wonUnpaid: 0});
  });

  test('cash is overpaid only above the billed total', () => {
    expect(
      calculateTotalsOf([wonRejection, buildPayment(26_000)]),
    ).toMatchObject({recovery: 8000, overpaid: 1000});
  });

  test('a payment marked as recovery leaves the open amount unchanged', () => {
    expect(
      calculateTotalsOf([
        wonRejection,
        buildPayment(5000, {markedAsRecovery: true}),
      ]),
    ).toMatchObject({open: 17_000, recovery: 5000});
  });

  test('a payment of the won amount is marked as recovery', () => {
    expect(isRecoveryPayment(calculateTotalsOf([wonRejection]), 5000)).toBe(
      true,
    );
  });

  test('a payment that also equals the open amount is not marked', () => {
    expect(
      isRecoveryPayment(
        calculateTotalsOf([wonRejection, buildPayment(12_000)]),
        5000,
      ),
    ).toBe(false);
  });
});

test.each([
  ['no entries', [], 'submitted'],
  ['a full payment', [buildPayment(25_000)], 'paid'],
  [
    'a voided payment',
    [buildPayment(25_000, {voidedAt: '2026-10-01'})],
    'submitted',
  ],
  ['a partial rejection', [buildRejection(8000)], 'partial'],
  [
    'a payment and an unsettled rejection',
    [buildPayment(17_000), buildRejection(8000)],
    'partial',
  ],
  ['a full rejection', [buildRejection(25_000)], 'denied'],
  ['an open dispute', [buildDisputedRejection(25_000, 'open')], 'disputed'],
  [
    'a payment and a lost dispute',
    [buildPayment(17_000), buildDisputedRejection(8000, 'lost')],
    'closed',
  ],
  [
    'an accepted full rejection',
    [buildRejection(25_000, {acceptedAt: '2026-10-01'})],
    'closed',
  ],
  [
    'a rejection that was paid anyway',
    [buildRejection(8000), buildPayment(25_000)],
    'closed',
  ],
])('status of a guide with %s', (_, entries, expected) => {
  const ledger = buildLedger(entries);
  expect(deriveStatus(ledger, calculateTotals(ledger))).toBe(expected);
});

test.each([
  ['submitted', '2026-10-15', false],
  ['submitted', '2026-10-16', true],
  ['closed', '2026-10-16', false],
])(
  'a %s guide due on 2026-10-15 has, on %s, overdue = %s',
  (status, today, expected) => {
    expect(isOverdue({status, dueDate: '2026-10-15'}, today)).toBe(expected);
  },
);

describe('allocation to items of 200.00 and 50.00', () => {
  test('a payment without a code follows the open amounts', () => {
    expect(allocateEntries([buildPayment(10_000)]).paymentShares).toEqual([
      [8000, 2000],
    ]);
  });

  test('a coded rejection overflows to the other items', () => {
    expect(
      allocateEntries([buildRejection(8000, {procedureCode: 'P1'})]).rejected,
    ).toEqual([3000, 5000]);
  });

  test('a statement payment follows the codes of its lines', () => {
    const parts = [
      {procedureCode: 'P0', amount: 1000},
      {procedureCode: 'P1', amount: 5000},
    ];
    expect(
      allocateEntries([buildPayment(6000, {parts})]).paymentShares,
    ).toEqual([[1000, 5000]]);
  });

  test('a rejection stays on its item when an earlier payment would fill that item', () => {
    const entries = [buildPayment(10_000), buildRejection(5000, {itemId: 1})];
    expect(allocateEntries(entries)).toMatchObject({
      rejected: [0, 5000],
      paymentShares: [[10_000, 0]],
    });
  });

  test('a rejection that fits on its item moves no earlier payment', () => {
    const entries = [buildPayment(10_000), buildRejection(3000, {itemId: 1})];
    expect(allocateEntries(entries).paymentShares).toEqual([[8000, 2000]]);
  });

  test('recovery follows the rejected amounts', () => {
    const entries = [
      buildRejection(4000, {itemId: 1}),
      buildPayment(4000, {markedAsRecovery: true}),
    ];
    expect(allocateEntries(entries).paymentShares).toEqual([[0, 4000]]);
  });
});
