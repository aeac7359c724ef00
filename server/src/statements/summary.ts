import type {BatchSummary, LineTotals} from '../../../domain/api/statements';
import {
  DECISION_KINDS,
  type DecisionKind,
  type LineResult,
} from '../../../domain/matching/types';
import {sumBy, toMoney} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {LINE_KIND} from './storedLines';

const MEASURES = {
  count: 'count(*)',
  datedCount: 'count(paidOn)',
  paid: 'sum(paidAmount)',
  rejected: 'sum(rejectedAmount)',
  posted: 'sum(iif(hold IS NULL, effectivePaid, 0))',
  held: 'sum(iif(hold IS NULL, 0, paidAmount))',
  ignored: 'sum(iif(hold IS NULL, paidAmount - effectivePaid, 0))',
  reclassified:
    'sum(iif(hold IS NULL AND effectiveRejected > max(0, rejectedAmount), paidAmount - effectivePaid, 0))',
  paymentCount: 'sum(paymentCount)',
  rejectionCount: 'sum(rejectionCount)',
};
type Measure = keyof typeof MEASURES;
type Subtotal = Record<Measure, number> & {
  result: LineResult;
  kind: DecisionKind | null;
};

const SELECT_SUBTOTALS = `
  SELECT result, ${LINE_KIND} AS kind,
    ${Object.entries(MEASURES)
      .map(([name, aggregate]) => `${aggregate} AS ${name}`)
      .join()}
  FROM importLines l WHERE batchId = @batchId GROUP BY result, kind`;

const sumMeasure = (subtotals: Subtotal[], measure: Measure) =>
  sumBy(subtotals, subtotal => subtotal[measure]);

const countLines = (subtotals: Subtotal[]) => sumMeasure(subtotals, 'count');

const sumTotals = (subtotals: Subtotal[]): LineTotals => ({
  paid: toMoney(sumMeasure(subtotals, 'paid')),
  rejected: toMoney(sumMeasure(subtotals, 'rejected')),
});

const aggregateByResult = <Value>(
  subtotals: Subtotal[],
  aggregate: (subtotals: Subtotal[]) => Value,
): Record<LineResult, Value> => {
  const getValue = (result: LineResult) =>
    aggregate(subtotals.filter(subtotal => subtotal.result === result));
  return {
    matched: getValue('matched'),
    differs: getValue('differs'),
    rejected: getValue('rejected'),
    notFound: getValue('notFound'),
  };
};

/** Stores a batch's figures, so that a list of batches reads none of their lines. Call it after changing them. */
export const saveSummary = (db: Connection, batchId: number): void => {
  const subtotals = db.getRows<Subtotal>(SELECT_SUBTOTALS, {batchId});
  const {skippedRowCount} = db.getRow<{skippedRowCount: number}>(
    'SELECT count(*) AS skippedRowCount FROM importSkippedRows WHERE batchId = @batchId',
    {batchId},
  );
  const sumMoney = (measure: Measure) =>
    toMoney(sumMeasure(subtotals, measure));
  const summary: BatchSummary = {
    rowCount: countLines(subtotals),
    datedRowCount: sumMeasure(subtotals, 'datedCount'),
    skippedRowCount,
    counts: aggregateByResult(subtotals, countLines),
    totals: sumTotals(subtotals),
    totalsByResult: aggregateByResult(subtotals, sumTotals),
    balance: {
      posted: sumMoney('posted'),
      held: sumMoney('held'),
      ignored: sumMoney('ignored'),
      reclassified: sumMoney('reclassified'),
    },
    undecided: DECISION_KINDS.map(kind => {
      const kindSubtotals = subtotals.filter(
        subtotal => subtotal.kind === kind,
      );
      return {
        kind,
        count: countLines(kindSubtotals),
        ...sumTotals(kindSubtotals),
      };
    }).filter(({count}) => count > 0),
    paymentCount: sumMeasure(subtotals, 'paymentCount'),
    rejectionCount: sumMeasure(subtotals, 'rejectionCount'),
  };
  db.runStatement(
    'UPDATE importBatches SET summary = @summary WHERE id = @batchId',
    {batchId, summary: JSON.stringify(summary)},
  );
};
