import {v7 as createUuid} from 'uuid';
import {
  MAX_STATEMENT_BYTES,
  type Batch,
  type ColumnMap,
  type UploadInput,
} from '../../../domain/api/statements';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {findRecord, getRecord} from '../database/records';
import {computeSha256} from '../hash';
import type {Scope} from '../scope';
import {assertFileNotApplied, readBatch} from './batches';
import {readTable} from './reader/table';
import {guessAgreementColumns, serializeLayout} from './statementFile';
import {saveSummary} from './summary';

export const uploadStatement = (
  db: Connection,
  scope: Scope,
  input: UploadInput,
): Batch => {
  const {id: uuid = createUuid(), fileName} = input;
  if (findRecord(db, scope, 'importBatches', uuid)) {
    return readBatch(db, scope, uuid);
  }
  const content = Buffer.from(input.contentBase64, 'base64');
  if (content.length > MAX_STATEMENT_BYTES) {
    throw new AppError('file_too_large');
  }
  const agreement = getRecord<{id: number; columnMap: string | null}>(
    db,
    scope,
    'agreements',
    input.agreementId,
  );
  const file = {
    agreementId: agreement.id,
    fileName,
    fileHash: computeSha256(content),
  };
  assertFileNotApplied(db, file);

  const savedMap: ColumnMap | null = JSON.parse(agreement.columnMap ?? 'null');
  const encoding = input.encoding ?? savedMap?.encoding ?? 'utf-8';
  const table = readTable(content, {...savedMap, encoding});
  const columnMap = savedMap ?? guessAgreementColumns(db, agreement.id, table);
  const batchId = db.insertRow(
    `INSERT INTO importBatches (uuid, orgId, agreementId, fileName, fileHash, columns, columnMap, preview, createdBy, createdAt)
     VALUES (@uuid, @orgId, @agreementId, @fileName, @fileHash, @columns, @columnMap, @preview, @userId, @now)`,
    {
      ...scope,
      ...file,
      uuid,
      ...serializeLayout(table, {...columnMap, encoding}),
    },
  );
  db.insertRow(
    'INSERT INTO importFiles (batchId, content) VALUES (@batchId, @content)',
    {batchId, content},
  );
  saveSummary(db, batchId);
  return readBatch(db, scope, uuid);
};
