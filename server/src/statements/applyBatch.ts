import type {ApplyInput, Batch} from '../../../domain/api/statements';
import {AppError} from '../../../domain/errors';
import {assertNotFuture} from '../../../domain/ledger/assertions';
import {
  planPosting,
  type PostingPlan,
} from '../../../domain/matching/postingPlan';
import type {Hold, LineResult} from '../../../domain/matching/types';
import type {Connection} from '../database/connection';
import {postPayment, postRejection} from '../ledger/entries';
import {changeLedgers} from '../ledger/saveLedger';
import type {StoredLedger} from '../ledger/types';
import type {Scope} from '../scope';
import {getPreviewBatch, readBatch} from './batches';
import {evaluateBatch, type LineGroup} from './evaluateBatch';
import type {ParsedLine} from './reader/readLines';

interface StoredLine extends ParsedLine {
  matchGuideId: number | null;
  result: LineResult;
  hold: Hold | null;
}

const loadLines = (db: Connection, batchId: number): StoredLine[] =>
  db
    .getRows<
      Omit<StoredLine, 'unclear' | 'decision'> & {
        unclear: number;
        decision: string;
      }
    >('SELECT * FROM importLines WHERE batchId = @batchId ORDER BY id', {
      batchId,
    })
    .map(row => ({
      ...row,
      unclear: row.unclear === 1,
      decision: JSON.parse(row.decision),
    }));

const differsFromRun = ({
  ledger,
  lines,
  results,
  hold,
}: LineGroup<StoredLine>) =>
  lines.some(
    (line, index) =>
      line.matchGuideId !== (ledger?.guideId ?? null) ||
      line.result !== results[index] ||
      line.hold !== hold,
  );

const postPlan = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  plan: PostingPlan,
  importBatchId: number,
) => {
  plan.rejections.forEach(rejection =>
    postRejection(db, scope, ledger, {...rejection, importBatchId}),
  );
  plan.payments.forEach(payment =>
    postPayment(db, scope, ledger, {...payment, importBatchId}),
  );
  if (plan.remainder) {
    postRejection(db, scope, ledger, {...plan.remainder, importBatchId});
  }
};

export const applyBatch = (
  db: Connection,
  scope: Scope,
  input: ApplyInput & {batchUuid: string},
): Batch => {
  const batch = getPreviewBatch(db, scope, input.batchUuid);
  if (batch.paidOn === null) {
    throw new AppError('batch_not_run');
  }
  const paidOn = input.paidOn ?? batch.paidOn;
  assertNotFuture('paidOn', paidOn, scope.today);

  const groups = evaluateBatch(db, batch.agreementId, loadLines(db, batch.id));
  if (groups.some(differsFromRun)) {
    throw new AppError('batch_changed');
  }
  const postings = groups.flatMap(({ledger, lines, hold}) =>
    ledger && hold === null
      ? [{ledger, plan: planPosting(ledger, lines, paidOn)}]
      : [],
  );
  changeLedgers(
    db,
    scope,
    postings.map(({ledger}) => ledger),
    (ledger, index) =>
      postPlan(db, scope, ledger, postings[index].plan, batch.id),
  );
  db.runStatement(
    "UPDATE importBatches SET status = 'applied', paidOn = @paidOn, appliedBy = @userId, appliedAt = @now WHERE id = @id",
    {...scope, id: batch.id, paidOn},
  );
  return readBatch(db, scope, batch.uuid);
};
