import type {Batch, UndoInput} from '../../../domain/api/statements';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {voidPaymentEntry, voidRejectionEntry} from '../ledger/entries';
import {loadLedgers} from '../ledger/loadLedger';
import {changeLedgers} from '../ledger/saveLedger';
import type {Scope} from '../scope';
import {
  getBatch,
  getPreviewBatch,
  readBatch,
  type BatchInput,
  type BatchRow,
} from './batches';

const markDiscarded = (
  db: Connection,
  scope: Scope,
  {id, uuid}: BatchRow,
): Batch => {
  db.runStatement(
    "UPDATE importBatches SET status = 'discarded', discardedBy = @userId, discardedAt = @now WHERE id = @id",
    {...scope, id},
  );
  return readBatch(db, scope, uuid);
};

export const discardBatch = (
  db: Connection,
  scope: Scope,
  {batchUuid}: BatchInput,
): Batch => markDiscarded(db, scope, getPreviewBatch(db, scope, batchUuid));

const assertNoDispute = (db: Connection, batch: BatchRow) => {
  const disputedGuide = db.findRow<{number: string}>(
    `SELECT g.number FROM rejections r
     JOIN disputes d ON d.rejectionId = r.id AND d.withdrawnAt IS NULL
     JOIN guides g ON g.id = r.guideId
     WHERE r.importBatchId = @id LIMIT 1`,
    batch,
  );
  if (disputedGuide) {
    throw new AppError('batch_has_dispute', {number: disputedGuide.number});
  }
};

/** Maps the id of each entry of `batch` that is not voided to the id of its guide. */
const findLiveEntries = (
  db: Connection,
  table: 'payments' | 'rejections',
  batch: BatchRow,
) =>
  new Map(
    db
      .getRows<{id: number; guideId: number}>(
        `SELECT id, guideId FROM ${table} WHERE importBatchId = @id AND voidedAt IS NULL`,
        batch,
      )
      .map(({id, guideId}) => [id, guideId]),
  );

/** Voids all that an applied batch posted and discards it, which frees its file. */
export const undoBatch = (
  db: Connection,
  scope: Scope,
  {batchUuid, reason}: BatchInput<UndoInput>,
): Batch => {
  const batch = getBatch(db, scope, batchUuid);
  if (batch.status !== 'applied') {
    throw new AppError('batch_not_applied');
  }
  assertNoDispute(db, batch);

  const payments = findLiveEntries(db, 'payments', batch);
  const rejections = findLiveEntries(db, 'rejections', batch);
  const ledgers = loadLedgers(db, [
    ...new Set([...payments.values(), ...rejections.values()]),
  ]);
  changeLedgers(db, scope, [...ledgers.values()], ledger => {
    for (const payment of ledger.payments.filter(({id}) => payments.has(id))) {
      voidPaymentEntry(db, scope, ledger, payment, reason);
    }
    for (const rejection of ledger.rejections.filter(({id}) =>
      rejections.has(id),
    )) {
      voidRejectionEntry(db, scope, ledger, rejection, reason);
    }
  });
  return markDiscarded(db, scope, batch);
};
