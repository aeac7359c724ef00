import {v7 as createUuid} from 'uuid';
import type {Batch, RunInput} from '../../../domain/api/statements';
import {assertNotFuture} from '../../../domain/ledger/assertions';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {getPreviewBatch, readBatch} from './batches';
import {evaluateBatch} from './evaluateBatch';
import {readLines, type ParsedLine} from './reader/readLines';
import {readTable} from './reader/table';

export const runBatch = (
  db: Connection,
  scope: Scope,
  input: RunInput & {batchUuid: string},
): Batch => {
  const {batchUuid, paidOn = scope.today} = input;
  const batch = getPreviewBatch(db, scope, batchUuid);
  assertNotFuture('paidOn', paidOn, scope.today);

  const {content} = db.getRow<{content: Buffer}>(
    'SELECT content FROM importFiles WHERE batchId = @id',
    batch,
  );
  const encoding =
    input.columnMap.encoding ?? JSON.parse(batch.columnMap).encoding;
  const lines = readLines(readTable(content, encoding), input.columnMap);

  const outcomes = new Map<ParsedLine, object>();
  for (const group of evaluateBatch(db, batch.agreementId, lines)) {
    const {ledger, results, difference, hold} = group;
    group.lines.forEach((line, index) =>
      outcomes.set(line, {
        matchGuideId: ledger?.guideId ?? null,
        result: results[index],
        difference,
        hold,
      }),
    );
  }
  db.runStatement('DELETE FROM importLines WHERE batchId = @id', batch);
  for (const line of lines) {
    db.insertRow(
      `INSERT INTO importLines (uuid, batchId, guideNumber, patientName, procedureCode, paidAmount, rejectedAmount,
         reasonCode, reasonText, paidOn, unclear, matchGuideId, result, difference, hold)
       VALUES (@uuid, @batchId, @guideNumber, @patientName, @procedureCode, @paidAmount, @rejectedAmount,
         @reasonCode, @reasonText, @paidOn, @unclear, @matchGuideId, @result, @difference, @hold)`,
      {
        ...line,
        ...outcomes.get(line),
        uuid: createUuid(),
        batchId: batch.id,
        unclear: Number(line.unclear),
      },
    );
  }

  const params = {
    ...batch,
    paidOn,
    columnMap: JSON.stringify({...input.columnMap, encoding}),
  };
  db.runStatement(
    'UPDATE importBatches SET columnMap = @columnMap, paidOn = @paidOn WHERE id = @id',
    params,
  );
  db.runStatement(
    'UPDATE agreements SET columnMap = @columnMap WHERE id = @agreementId',
    params,
  );
  return readBatch(db, scope, batchUuid);
};
