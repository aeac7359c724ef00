import {
  columnMapSchema,
  type ColumnMap,
  type Reading,
} from '../../../domain/api/statements';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {getBatch, type BatchInput, type BatchRow} from './batches';
import {findGuideIds} from './findGuideIds';
import {toLineTotals, toPrintedLine} from './lineResponses';
import {guessColumnMap} from './reader/guessColumns';
import {readStatement} from './reader/readStatement';
import {findMissingRoles, readTable, type Table} from './reader/table';

const PREVIEW_ROW_COUNT = 5;

/** Returns the values of a batch's `columns`, `columnMap` and `preview` columns. */
export const serializeLayout = (
  {columns, rows}: Table,
  columnMap: Partial<ColumnMap>,
) => ({
  columns: JSON.stringify(columns),
  columnMap: JSON.stringify(columnMap),
  preview: JSON.stringify(
    rows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({cells}) => columns.map((_, index) => cells[index] ?? '')),
  ),
});

export const guessAgreementColumns = (
  db: Connection,
  agreementId: number,
  table: Table,
): Partial<ColumnMap> =>
  guessColumnMap(table, numbers => findGuideIds(db, agreementId, numbers).size);

/** Fills the settings that `columnMap` omits from those of `batch`. */
export const inheritSettings = <Mapping extends Partial<ColumnMap>>(
  batch: BatchRow,
  columnMap: Mapping,
): Mapping => {
  const {encoding, decimalMark}: Partial<ColumnMap> = JSON.parse(
    batch.columnMap,
  );
  return {encoding, decimalMark, ...columnMap};
};

export const loadTable = (
  db: Connection,
  batch: BatchRow,
  columnMap: Partial<ColumnMap>,
): Table => {
  const {content} = db.getRow<{content: Buffer}>(
    'SELECT content FROM importFiles WHERE batchId = @id',
    batch,
  );
  return readTable(content, columnMap);
};

/** Reads a batch's file as far as the mapping in `input` allows, and stores nothing. */
export const previewReading = (
  db: Connection,
  scope: Scope,
  {batchUuid, ...input}: BatchInput<Partial<ColumnMap>>,
): Reading => {
  const batch = getBatch(db, scope, batchUuid);
  const columnMap = inheritSettings(batch, input);
  const reading: Reading = {
    columns: [],
    guessedMap: {},
    missingRoles: [],
    content: null,
    error: null,
  };
  try {
    const table = loadTable(db, batch, columnMap);
    reading.columns = table.columns
      .map((name, index) => ({
        name,
        sample: table.rows.find(row => row.cells[index])?.cells[index] ?? '',
      }))
      .filter(({name}) => name !== '');
    reading.guessedMap = guessAgreementColumns(db, batch.agreementId, table);
    reading.missingRoles = findMissingRoles(table.columns, columnMap);

    const completeMap = columnMapSchema.safeParse(columnMap).data;
    if (completeMap) {
      const {lines} = readStatement(table, completeMap, scope.today);
      reading.content = {
        firstLines: lines.slice(0, PREVIEW_ROW_COUNT).map(toPrintedLine),
        rowCount: lines.length,
        totals: toLineTotals(lines),
      };
    }
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    reading.error = error.body;
  }
  return reading;
};
