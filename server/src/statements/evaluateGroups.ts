import {groupByKey} from '../../../domain/collections';
import {getEffectiveLines} from '../../../domain/matching/effectiveLines';
import {evaluateLines} from '../../../domain/matching/evaluate';
import {
  planPosting,
  type PostingPlan,
} from '../../../domain/matching/postingPlan';
import type {Hold} from '../../../domain/matching/types';
import type {Connection} from '../database/connection';
import {loadLedgers} from '../ledger/loadLedger';
import type {StoredLedger} from '../ledger/types';
import type {EvaluatedBatch} from './batches';
import {findGuideIds} from './findGuideIds';
import type {ParsedLine} from './reader/parseLines';
import {loadLines, type LineOutcome, type StoredLine} from './storedLines';

type MatchableLine = ParsedLine & {matchGuideId?: number | null};

/** The lines of one guide, or of one unknown number, evaluated against the current ledger. */
export interface EvaluatedGroup<Line = StoredLine> {
  hold: Hold | null;
  /** Null when the group is held, or all its lines are ignored. */
  posting: {ledger: StoredLedger; plan: PostingPlan} | null;
  outcomes: [Line, LineOutcome][];
}

const evaluateGroup = <Line extends ParsedLine>(
  batch: EvaluatedBatch,
  ledger: StoredLedger | null,
  lines: Line[],
): EvaluatedGroup<Line> => {
  const {results, difference, hold, openAmount} = evaluateLines(ledger, lines);
  const effectiveLines = new Map(
    getEffectiveLines(lines).map(line => [line.rowNumber, line]),
  );
  const posting =
    ledger && hold === null && effectiveLines.size > 0
      ? {ledger, plan: planPosting(ledger, lines, batch.paidOn)}
      : null;

  const outcomes = lines.map((line, index): [Line, LineOutcome] => {
    const effectiveLine = effectiveLines.get(line.rowNumber);
    const plan = index === 0 ? posting?.plan : undefined;
    const outcome: LineOutcome = {
      groupNumber: lines[0].rowNumber,
      matchGuideId: ledger?.guideId ?? null,
      companyId: ledger?.companyId ?? null,
      result: results[index],
      difference,
      hold: effectiveLine ? hold : null,
      releasable: 0,
      openAmount,
      entryCount: ledger
        ? ledger.payments.length + ledger.rejections.length
        : 0,
      effectivePaid: effectiveLine?.paidAmount ?? 0,
      effectiveRejected: effectiveLine?.rejectedAmount ?? 0,
      paymentCount: plan ? plan.payments.length : 0,
      rejectionCount: plan
        ? plan.rejections.length + Number(plan.remainder !== null)
        : 0,
    };
    return [line, outcome];
  });
  return {hold, posting, outcomes};
};

/** Returns a function that gives the id of the guide which one of `lines` names or is linked to. */
const createGuideResolver = (
  db: Connection,
  {agreementId}: EvaluatedBatch,
  lines: MatchableLine[],
) => {
  const guideIds = findGuideIds(
    db,
    agreementId,
    lines.map(line => line.guideNumber),
  );
  // A linked guide may since have been deleted or moved to another agreement.
  const findLinkedId = (id: number | null | undefined) =>
    db.findRow<{id: number}>(
      'SELECT id FROM guides WHERE id = @id AND agreementId = @agreementId',
      {id, agreementId},
    )?.id;
  return (line: MatchableLine) =>
    (line.decision.linked ? findLinkedId(line.matchGuideId) : undefined) ??
    guideIds.get(line.guideNumber);
};

/** Groups `lines`, which are in file order, by their guide and evaluates each group. */
export const evaluateGroups = <Line extends MatchableLine>(
  db: Connection,
  batch: EvaluatedBatch,
  lines: Line[],
): EvaluatedGroup<Line>[] => {
  const resolveGuideId = createGuideResolver(db, batch, lines);
  // The key is a guide id, else an unknown number, else the line itself.
  const groups = groupByKey(
    lines,
    line => resolveGuideId(line) ?? (line.guideNumber || line),
  );
  const ledgers = loadLedgers(
    db,
    [...groups.keys()].filter(key => typeof key === 'number'),
  );
  return Array.from(groups, ([key, groupLines]) =>
    evaluateGroup(
      batch,
      typeof key === 'number' ? (ledgers.get(key) ?? null) : null,
      groupLines,
    ),
  );
};

/** Evaluates whole groups' `lines` again, with the batch's other unsettled lines of the guides that they now name. */
export const reevaluateGroups = (
  db: Connection,
  batch: EvaluatedBatch,
  lines: StoredLine[],
): EvaluatedGroup[] => {
  const guideIds = new Set(lines.map(createGuideResolver(db, batch, lines)));
  const otherLines = loadLines(
    db,
    `settled = 0 AND matchGuideId IN (SELECT value FROM json_each(@guideIds))
     AND id NOT IN (SELECT value FROM json_each(@lineIds))`,
    {
      batchId: batch.id,
      guideIds: JSON.stringify([...guideIds]),
      lineIds: JSON.stringify(lines.map(line => line.id)),
    },
  );
  return evaluateGroups(
    db,
    batch,
    [...lines, ...otherLines].sort((a, b) => a.id - b.id),
  );
};

export const listOutcomes = <Line>(
  groups: EvaluatedGroup<Line>[],
): [Line, LineOutcome][] => groups.flatMap(group => group.outcomes);
