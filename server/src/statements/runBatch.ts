import type {Batch, RunInput} from '../../../domain/api/statements';
import {assertNotFuture} from '../../../domain/ledger/assertions';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {
  assertFileNotApplied,
  getPreviewBatch,
  readBatch,
  type BatchInput,
} from './batches';
import {evaluateGroups, listOutcomes} from './evaluateGroups';
import type {ParsedLine} from './reader/parseLines';
import {readStatement} from './reader/readStatement';
import {replaceSkippedRows} from './skippedRows';
import {inheritSettings, loadTable, serializeLayout} from './statementFile';
import {replaceLines} from './storedLines';
import {saveSummary} from './summary';

const findLatestDate = (lines: ParsedLine[]) =>
  lines
    .flatMap(line => line.paidOn ?? [])
    .sort()
    .at(-1);

/** Reads and evaluates a batch's file, replacing any earlier lines, and saves the mapping on the agreement. */
export const runBatch = (
  db: Connection,
  scope: Scope,
  input: BatchInput<RunInput>,
): Batch => {
  const batch = getPreviewBatch(db, scope, input.batchUuid);
  assertFileNotApplied(db, batch);

  const columnMap = inheritSettings(batch, input.columnMap);
  const table = loadTable(db, batch, columnMap);
  const {lines, skippedRows, decimalMark} = readStatement(
    table,
    columnMap,
    scope.today,
  );
  const paidOn = input.paidOn ?? findLatestDate(lines) ?? scope.today;
  assertNotFuture('paidOn', paidOn, scope.today);

  const params = {
    ...batch,
    ...serializeLayout(table, {...columnMap, decimalMark}),
    paidOn,
  };
  db.runStatement(
    'UPDATE importBatches SET columns = @columns, columnMap = @columnMap, preview = @preview, paidOn = @paidOn WHERE id = @id',
    params,
  );
  db.runStatement(
    'UPDATE agreements SET columnMap = @columnMap WHERE id = @agreementId',
    params,
  );
  replaceLines(db, batch.id, listOutcomes(evaluateGroups(db, params, lines)));
  replaceSkippedRows(db, batch.id, skippedRows);
  saveSummary(db, batch.id);
  return readBatch(db, scope, batch.uuid);
};
