import type {Batch} from '../../../domain/api/statements';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {
  getBatch,
  readBatch,
  requireEvaluated,
  type BatchInput,
} from './batches';
import {listOutcomes, reevaluateGroups} from './evaluateGroups';
import {LINE_KIND, loadLines, saveOutcomes} from './storedLines';
import {saveSummary} from './summary';

/** Evaluates the lines that await a decision against the guides as they are now. It never posts. */
export const refreshBatch = (
  db: Connection,
  scope: Scope,
  {batchUuid}: BatchInput,
): Batch => {
  const batch = requireEvaluated(getBatch(db, scope, batchUuid));
  const lines = loadLines(
    db,
    `groupNumber IN (SELECT groupNumber FROM importLines l
       WHERE batchId = @batchId AND settled = 0 AND ${LINE_KIND} IS NOT NULL)`,
    {batchId: batch.id},
  );
  const outcomes = listOutcomes(reevaluateGroups(db, batch, lines));
  for (const [line, outcome] of outcomes) {
    // After Apply only a decision posts, so a line stays held even when the cause has ended.
    if (
      batch.status === 'applied' &&
      line.hold !== null &&
      outcome.hold === null
    ) {
      Object.assign(outcome, {hold: line.hold, releasable: 1});
    }
    if (batch.status === 'applied') {
      Object.assign(outcome, {paymentCount: 0, rejectionCount: 0});
    }
  }
  saveOutcomes(db, outcomes);
  saveSummary(db, batch.id);
  return readBatch(db, scope, batchUuid);
};
