import type {
  BatchLine,
  LineTotals,
  PrintedLine,
} from '../../../domain/api/statements';
import {sumPaid, sumRejected} from '../../../domain/matching/effectiveLines';
import {toMoney} from '../../../domain/money';
import {getReasonKey} from '../../../domain/reasons';
import {findTissCode} from '../../../domain/tissReasons';
import type {Connection} from '../database/connection';
import {getLatestReasonText} from '../reports/reasons';
import type {BatchRow} from './batches';
import type {ParsedLine} from './reader/parseLines';
import type {StoredLine} from './storedLines';

export const toLineTotals = (lines: ParsedLine[]): LineTotals => ({
  paid: toMoney(sumPaid(lines)),
  rejected: toMoney(sumRejected(lines)),
});

export const toPrintedLine = (line: ParsedLine): PrintedLine => ({
  rowNumber: line.rowNumber,
  guideNumber: line.guideNumber,
  patientName: line.patientName,
  procedureCode: line.procedureCode,
  paidAmount: toMoney(line.paidAmount),
  rejectedAmount: toMoney(line.rejectedAmount),
  reasonCode: line.reasonCode,
  reasonText: line.reasonText,
  paidOn: line.paidOn,
});

/** A code that has neither a label nor a text takes the last text seen with it. */
const resolveReasonText = (
  db: Connection,
  orgId: number,
  {reasonCode, reasonText}: StoredLine,
) =>
  reasonText !== null || reasonCode === null || findTissCode(reasonCode)
    ? reasonText
    : getLatestReasonText(
        db,
        orgId,
        getReasonKey({reasonCode, reasonText: ''}),
      ) || null;

export const toBatchLine = (
  db: Connection,
  batch: BatchRow,
  line: StoredLine,
): BatchLine => ({
  id: line.uuid,
  batchId: batch.uuid,
  ...toPrintedLine(line),
  reasonText: resolveReasonText(db, batch.orgId, line),
  matchGuideId:
    db.findRow<{uuid: string}>('SELECT uuid FROM guides WHERE id = @id', {
      id: line.matchGuideId,
    })?.uuid ?? null,
  result: line.result,
  difference: line.difference,
  hold: line.hold,
  decision: line.decision,
});
