import type {ApplyInput, Batch} from '../../../domain/api/statements';
import {assertNotFuture} from '../../../domain/ledger/assertions';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {
  assertFileNotApplied,
  getPreviewBatch,
  readBatch,
  requireEvaluated,
  type BatchInput,
} from './batches';
import {evaluateGroups, listOutcomes} from './evaluateGroups';
import {postGroups} from './postGroups';
import {
  loadLines,
  saveOutcomes,
  type LineOutcome,
  type StoredLine,
} from './storedLines';
import {saveSummary} from './summary';

const differsFromReview = ([line, outcome]: [StoredLine, LineOutcome]) =>
  !line.decision.ignored &&
  (line.matchGuideId !== outcome.matchGuideId ||
    line.result !== outcome.result ||
    line.hold !== outcome.hold ||
    ((line.decision.rejectRest || line.decision.allowsOverpayment) &&
      line.openAmount !== outcome.openAmount));

/**
 * Posts a batch's lines that have no hold. When a result differs from the one that the user reviewed,
 * it posts nothing, saves the new results and returns the batch still in preview.
 */
export const applyBatch = (
  db: Connection,
  scope: Scope,
  input: BatchInput<ApplyInput>,
): Batch => {
  const batch = requireEvaluated(getPreviewBatch(db, scope, input.batchUuid));
  assertFileNotApplied(db, batch);
  batch.paidOn = input.paidOn ?? batch.paidOn;
  assertNotFuture('paidOn', batch.paidOn, scope.today);

  const groups = evaluateGroups(
    db,
    batch,
    loadLines(db, 'settled = 0', {batchId: batch.id}),
  );
  const outcomes = listOutcomes(groups);
  saveOutcomes(db, outcomes);
  if (!outcomes.some(differsFromReview)) {
    postGroups(db, scope, batch, groups);
    db.runStatement(
      "UPDATE importBatches SET status = 'applied', paidOn = @paidOn, appliedBy = @userId, appliedAt = @now WHERE id = @id",
      {...scope, ...batch},
    );
  }
  saveSummary(db, batch.id);
  return readBatch(db, scope, batch.uuid);
};
