import type {PageWithTotal} from '../../../domain/api/common';
import type {
  Batch,
  BatchListQuery,
  BatchStatus,
  BatchSummary,
} from '../../../domain/api/statements';
import type {IsoDate} from '../../../domain/dates';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {getRecord} from '../database/records';
import {toListTotal} from '../lists/totals';
import {resolveFilter} from '../rollups/dimensions';
import type {Scope} from '../scope';
import {sumBatchHeldLines, sumHeldLines} from './statistics';

export interface BatchRow {
  id: number;
  uuid: string;
  orgId: number;
  agreementId: number;
  fileName: string;
  fileHash: string;
  status: BatchStatus;
  columns: string;
  columnMap: string;
  preview: string;
  summary: string;
  paidOn: IsoDate | null;
}

/** A batch that has been run. */
export type EvaluatedBatch = BatchRow & {paidOn: IsoDate};

/** The input of a job on one batch. */
export type BatchInput<Input = unknown> = Input & {batchUuid: string};

type BatchReferences = Pick<
  Batch,
  | 'agreementId'
  | 'agreementName'
  | 'createdAt'
  | 'createdBy'
  | 'createdByName'
  | 'appliedAt'
  | 'appliedByName'
  | 'discardedAt'
  | 'discardedByName'
>;

export const assertFileNotApplied = (
  db: Connection,
  file: Pick<BatchRow, 'agreementId' | 'fileHash'>,
): void => {
  const applied = db.findRow<{fileName: string}>(
    "SELECT fileName FROM importBatches WHERE agreementId = @agreementId AND fileHash = @fileHash AND status = 'applied'",
    file,
  );
  if (applied) {
    throw new AppError('file_already_applied', {fileName: applied.fileName});
  }
};

export const getBatch = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
): BatchRow => getRecord<BatchRow>(db, scope, 'importBatches', batchUuid);

export const getPreviewBatch = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
): BatchRow => {
  const batch = getBatch(db, scope, batchUuid);
  if (batch.status !== 'preview') {
    throw new AppError('batch_not_preview');
  }
  return batch;
};

/** Throws unless `batch` has been run and is not discarded. */
export const requireEvaluated = (batch: BatchRow): EvaluatedBatch => {
  if (batch.status === 'discarded') {
    throw new AppError('batch_discarded');
  }
  if (batch.paidOn === null) {
    throw new AppError('batch_not_run');
  }
  return {...batch, paidOn: batch.paidOn};
};

const toBatch = (
  db: Connection,
  batch: BatchRow,
  companyId: number | null,
): Batch => {
  const {savedMap, ...references} = db.getRow<
    BatchReferences & {savedMap: string | null}
  >(
    `SELECT a.uuid AS agreementId, a.payerName AS agreementName, a.columnMap AS savedMap,
       b.createdAt, creator.subject AS createdBy, creator.name AS createdByName,
       b.appliedAt, (SELECT name FROM users WHERE id = b.appliedBy) AS appliedByName,
       b.discardedAt, (SELECT name FROM users WHERE id = b.discardedBy) AS discardedByName
     FROM importBatches b
     JOIN agreements a ON a.id = b.agreementId
     JOIN users creator ON creator.id = b.createdBy
     WHERE b.id = @id`,
    batch,
  );
  const summary: BatchSummary = JSON.parse(batch.summary);
  return {
    id: batch.uuid,
    fileName: batch.fileName,
    status: batch.status,
    paidOn: batch.paidOn,
    ...references,
    columns: JSON.parse(batch.columns),
    columnMap: JSON.parse(batch.columnMap),
    isMappingSaved: savedMap !== null,
    preview: JSON.parse(batch.preview),
    ...summary,
    held: toListTotal(sumBatchHeldLines(db, batch.id, companyId)),
  };
};

export const readBatch = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
): Batch => toBatch(db, getBatch(db, scope, batchUuid), null);

/** Lists batches, newest first. `total` is that of the lines which applied batches still hold. */
export const listBatches = (
  db: Connection,
  scope: Scope,
  query: BatchListQuery,
): PageWithTotal<Batch> => {
  const {status = null, limit, cursor} = query;
  const filter = resolveFilter(db, scope, query);
  const rows = db.getRows<BatchRow>(
    `SELECT * FROM importBatches b
     WHERE orgId = @orgId AND id < @beforeId
       AND (@agreementId IS NULL OR agreementId = @agreementId)
       AND (@companyId IS NULL OR EXISTS (
         SELECT 1 FROM importLines WHERE companyId = @companyId AND batchId = b.id))
       AND (@status IS NULL OR status = @status OR (@status = 'held' AND status = 'applied' AND EXISTS (
         SELECT 1 FROM importLines INDEXED BY heldImportLines
         WHERE batchId = b.id AND hold IS NOT NULL AND (@companyId IS NULL OR companyId = @companyId))))
     ORDER BY id DESC LIMIT @limit + 1`,
    {
      ...filter,
      status,
      limit,
      beforeId: decodeCursor(cursor)?.id ?? Number.MAX_SAFE_INTEGER,
    },
  );
  return {
    ...createPage(rows, limit, row => toBatch(db, row, filter.companyId)),
    total: toListTotal(sumHeldLines(db, filter)),
  };
};
