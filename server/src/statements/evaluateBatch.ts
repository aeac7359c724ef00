import {groupByKey} from '../../../domain/collections';
import {
  evaluateLines,
  type Evaluation,
} from '../../../domain/matching/evaluate';
import {
  findGuide,
  type NumberedGuide,
} from '../../../domain/matching/findGuide';
import {normalizeIdentifier} from '../../../domain/text';
import type {Connection} from '../database/connection';
import {loadLedgers} from '../ledger/loadLedger';
import type {StoredLedger} from '../ledger/types';
import type {ParsedLine} from './reader/readLines';

export interface LineGroup<Line> extends Evaluation {
  ledger: StoredLedger | null;
  lines: Line[];
}

const findGuideId = (
  db: Connection,
  agreementId: number,
  printedNumber: string,
): number | null => {
  const candidates = db.getRows<NumberedGuide & {id: number}>(
    `SELECT id, number, payerNumber FROM guides WHERE agreementId = @agreementId AND numberKey = @key
     UNION
     SELECT id, number, payerNumber FROM guides WHERE agreementId = @agreementId AND payerNumberKey = @key`,
    {agreementId, key: normalizeIdentifier(printedNumber)},
  );
  return findGuide(printedNumber, candidates)?.id ?? null;
};

/** Groups `lines` by the guide that they name and evaluates each group against its current ledger. */
export const evaluateBatch = <Line extends ParsedLine>(
  db: Connection,
  agreementId: number,
  batchLines: Line[],
): LineGroup<Line>[] => {
  const linesByGuide = groupByKey(batchLines, line =>
    findGuideId(db, agreementId, line.guideNumber),
  );
  const ledgers = loadLedgers(
    db,
    [...linesByGuide.keys()].filter(guideId => guideId !== null),
  );
  return [...linesByGuide].map(([guideId, lines]) => {
    const ledger = guideId === null ? null : (ledgers.get(guideId) ?? null);
    return {ledger, lines, ...evaluateLines(ledger, lines)};
  });
};
