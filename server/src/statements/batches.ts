import type {Page, PageQuery} from '../../../domain/api/common';
import type {
  Batch,
  BatchLine,
  BatchStatus,
  LineListQuery,
} from '../../../domain/api/statements';
import type {IsoDate} from '../../../domain/dates';
import {AppError} from '../../../domain/errors';
import type {LineResult} from '../../../domain/matching/types';
import {sumBy, toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {getRecord} from '../database/records';
import type {Scope} from '../scope';

export interface BatchRow {
  id: number;
  uuid: string;
  agreementId: number;
  fileName: string;
  fileHash: string;
  status: BatchStatus;
  columns: string;
  columnMap: string;
  preview: string;
  paidOn: IsoDate | null;
  createdAt: string;
}

type LineRow = Omit<BatchLine, 'id' | 'paidAmount' | 'rejectedAmount'> & {
  id: number;
  uuid: string;
  paidAmount: Cents;
  rejectedAmount: Cents;
};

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

export const getPreviewBatch = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
): BatchRow => {
  const batch = getRecord<BatchRow>(db, scope, 'importBatches', batchUuid);
  if (batch.status !== 'preview') {
    throw new AppError('batch_not_preview');
  }
  assertFileNotApplied(db, batch);
  return batch;
};

const toBatch = (db: Connection, batch: BatchRow): Batch => {
  const agreement = db.getRow<{uuid: string; payerName: string}>(
    'SELECT uuid, payerName FROM agreements WHERE id = @agreementId',
    batch,
  );
  const groups = db.getRows<{
    result: LineResult;
    count: number;
    heldCount: number;
    paid: Cents;
    rejected: Cents;
  }>(
    `SELECT result, count(*) AS count, count(hold) AS heldCount, sum(paidAmount) AS paid, sum(rejectedAmount) AS rejected
     FROM importLines WHERE batchId = @id GROUP BY result`,
    batch,
  );
  return {
    id: batch.uuid,
    agreementId: agreement.uuid,
    agreementName: agreement.payerName,
    fileName: batch.fileName,
    status: batch.status,
    createdAt: batch.createdAt,
    columns: JSON.parse(batch.columns),
    columnMap: JSON.parse(batch.columnMap),
    preview: JSON.parse(batch.preview),
    paidOn: batch.paidOn,
    rowCount: sumBy(groups, group => group.count),
    heldCount: sumBy(groups, group => group.heldCount),
    counts: {
      matched: 0,
      differs: 0,
      rejected: 0,
      notFound: 0,
      ...Object.fromEntries(groups.map(group => [group.result, group.count])),
    },
    totals: {
      paid: toMoney(sumBy(groups, group => group.paid)),
      rejected: toMoney(sumBy(groups, group => group.rejected)),
    },
  };
};

export const readBatch = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
): Batch =>
  toBatch(db, getRecord<BatchRow>(db, scope, 'importBatches', batchUuid));

export const listBatches = (
  db: Connection,
  {orgId}: Scope,
  {limit, cursor}: PageQuery,
): Page<Batch> => {
  const rows = db.getRows<BatchRow>(
    'SELECT * FROM importBatches WHERE orgId = @orgId AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1',
    {
      orgId,
      limit,
      beforeId: decodeCursor(cursor)?.id ?? Number.MAX_SAFE_INTEGER,
    },
  );
  return createPage(rows, limit, row => toBatch(db, row));
};

export const listLines = (
  db: Connection,
  scope: Scope,
  batchUuid: string,
  {result, limit, cursor}: LineListQuery,
): Page<BatchLine> => {
  const rows = db.getRows<LineRow>(
    `SELECT l.id, l.uuid, l.guideNumber, coalesce(g.patientName, l.patientName) AS patientName, l.procedureCode,
       l.paidAmount, l.rejectedAmount, l.reasonCode, l.reasonText, g.uuid AS matchGuideId, l.result, l.difference, l.hold
     FROM importLines l LEFT JOIN guides g ON g.id = l.matchGuideId
     WHERE l.batchId = @batchId AND l.id > @afterId AND (@result IS NULL OR l.result = @result)
     ORDER BY l.id LIMIT @limit + 1`,
    {
      batchId: getRecord(db, scope, 'importBatches', batchUuid).id,
      result: result ?? null,
      limit,
      afterId: decodeCursor(cursor)?.id ?? 0,
    },
  );
  return createPage(rows, limit, ({uuid, ...row}) => ({
    ...row,
    id: uuid,
    paidAmount: toMoney(row.paidAmount),
    rejectedAmount: toMoney(row.rejectedAmount),
  }));
};
