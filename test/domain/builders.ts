export const buildPayment = (amount, fields = {}) => ({
  kind: 'payment',
  amount,
  voidedAt: null,
  markedAsRecovery: false,
  parts: [],
  ...fields,
});

export const buildRejection = (amount, fields = {}) => ({
  kind: 'rejection',
  amount,
  voidedAt: null,
  itemId: null,
  procedureCode: null,
  acceptedAt: null,
  disputes: [],
  ...fields,
});

export const buildDisputedRejection = (amount, status, recoveredAmount = 0) =>
  buildRejection(amount, {
    disputes: [{status, claimedAmount: amount, recoveredAmount}],
  });

/** A submitted guide with `entries` in posting order. Its items have the codes P0, P1 and so on. */
export const buildLedger = (entries = [], itemTotals = [20_000, 5000]) => {
  const sequenced = entries.map((entry, sequence) => ({...entry, sequence}));
  return {
    submittedOn: '2026-09-01',
    items: itemTotals.map((total, id) => ({
      id,
      procedureCode: `P${id}`,
      total,
    })),
    payments: sequenced.filter(entry => entry.kind === 'payment'),
    rejections: sequenced.filter(entry => entry.kind === 'rejection'),
  };
};

export const buildLine = (paidAmount, rejectedAmount = 0, fields = {}) => ({
  paidAmount,
  rejectedAmount,
  procedureCode: null,
  reasonCode: null,
  reasonText: null,
  paidOn: null,
  unclear: false,
  decision: {},
  ...fields,
});
