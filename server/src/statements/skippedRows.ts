import type {Page, PageQuery} from '../../../domain/api/common';
import type {SkippedRow} from '../../../domain/api/statements';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import type {Scope} from '../scope';
import type {BatchRow} from './batches';

export const replaceSkippedRows = (
  db: Connection,
  batchId: number,
  rows: Omit<SkippedRow, 'id'>[],
): void => {
  db.runStatement('DELETE FROM importSkippedRows WHERE batchId = @batchId', {
    batchId,
  });
  for (const row of rows) {
    db.runStatement(
      'INSERT INTO importSkippedRows (batchId, rowNumber, reason, text) VALUES (@batchId, @rowNumber, @reason, @text)',
      {...row, batchId},
    );
  }
};

export const listSkippedRows = (
  db: Connection,
  _scope: Scope,
  batch: BatchRow,
  {limit, cursor}: PageQuery,
): Page<SkippedRow> => {
  const rows = db.getRows<Omit<SkippedRow, 'id'> & {id: number}>(
    `SELECT rowNumber AS id, rowNumber, reason, text FROM importSkippedRows
     WHERE batchId = @batchId AND rowNumber > @afterRow ORDER BY rowNumber LIMIT @limit + 1`,
    {batchId: batch.id, limit, afterRow: decodeCursor(cursor)?.id ?? 0},
  );
  return createPage(rows, limit, row => ({...row, id: String(row.id)}));
};
