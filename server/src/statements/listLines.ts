import type {Page} from '../../../domain/api/common';
import type {
  BatchLine,
  LineFilter,
  LineGroup,
  LineListQuery,
  Suggestion,
} from '../../../domain/api/statements';
import {groupByKey} from '../../../domain/collections';
import {
  compareWithPosted,
  isLikelyNew,
} from '../../../domain/matching/duplicates';
import {getEffectiveLines} from '../../../domain/matching/effectiveLines';
import {toCents, toMoney} from '../../../domain/money';
import {normalizeText} from '../../../domain/text';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {readGuideSummary} from '../guides/guideSummary';
import {loadLedger} from '../ledger/loadLedger';
import type {Scope} from '../scope';
import type {BatchRow} from './batches';
import {toBatchLine, toLineTotals} from './lineResponses';
import {calculateShortfall} from './shortfalls';
import {
  LINE_KIND,
  loadGroupLines,
  loadLines,
  type StoredLine,
} from './storedLines';
import {suggestGuides} from './suggestGuides';

/** Tests the line aliased `l`. Every search term must be in the line's text or in its guide's. */
const FILTER_CONDITION = `l.batchId = @batchId
  AND (@result IS NULL OR l.result = @result)
  AND (@kind IS NULL OR ${LINE_KIND} = @kind)
  AND (@terms = '[]' OR NOT EXISTS (
    SELECT 1 FROM json_each(@terms) term
    WHERE NOT instr(l.searchText, term.value)
      AND NOT instr(coalesce((SELECT searchText FROM guides WHERE id = l.matchGuideId), ''), term.value)))`;

/** Sorts held lines first, then short payments, decided lines, other differences and rejections. */
const LINE_PRIORITY = `CASE
  WHEN l.hold IS NOT NULL THEN '0'
  WHEN ${LINE_KIND} IS NOT NULL THEN '1'
  WHEN l.decision <> '{}' THEN '2'
  WHEN l.result = 'differs' THEN '3'
  WHEN l.result = 'rejected' THEN '4'
  ELSE '5' END`;

const buildFilterParams = (
  batch: BatchRow,
  {result, kind, q = ''}: LineFilter,
) => ({
  batchId: batch.id,
  result: result ?? null,
  kind: kind ?? null,
  terms: JSON.stringify(normalizeText(q).split(' ').filter(Boolean)),
});

/** Lists a batch's lines in file order. */
export const listLines = (
  db: Connection,
  _scope: Scope,
  batch: BatchRow,
  query: LineListQuery,
): Page<BatchLine> => {
  const {limit, cursor} = query;
  const lines = loadLines(
    db,
    `id IN (SELECT id FROM importLines l WHERE ${FILTER_CONDITION} AND id > @afterId ORDER BY id LIMIT @limit + 1)`,
    {
      ...buildFilterParams(batch, query),
      limit,
      afterId: decodeCursor(cursor)?.id ?? 0,
    },
  );
  return createPage(lines, limit, line => toBatchLine(db, batch, line));
};

const toLineGroup = (
  db: Connection,
  scope: Scope,
  batch: BatchRow,
  lines: StoredLine[],
  suggestions: Suggestion[],
): LineGroup => {
  const activeLines = getEffectiveLines(lines);
  const shownLines = activeLines.length > 0 ? activeLines : lines;
  const [
    {
      matchGuideId,
      result,
      difference,
      hold,
      releasable,
      openAmount,
      settled,
      decision,
    },
  ] = shownLines;
  const guide =
    matchGuideId === null ? null : readGuideSummary(db, scope, matchGuideId);
  // A later statement may have paid part of a posted line's shortfall.
  const maxShortfall =
    guide && settled && !decision.rejectRest
      ? toCents(guide.openTotal)
      : Infinity;
  return {
    id: lines[0].uuid,
    lines: lines.map(line => toBatchLine(db, batch, line)),
    guide,
    result: shownLines.some(line => line.result === 'rejected')
      ? 'rejected'
      : result,
    difference,
    hold,
    isReleasable: releasable === 1,
    totals: toLineTotals(shownLines),
    openAmount: toMoney(openAmount),
    shortfall: toMoney(
      activeLines.length > 0
        ? Math.min(calculateShortfall(lines), maxShortfall)
        : 0,
    ),
    suggestions,
    unpostedLineIds:
      hold === 'duplicate' && matchGuideId !== null
        ? compareWithPosted(loadLedger(db, matchGuideId), lines)
            .filter(isLikelyNew)
            .map(({line}) => line.uuid)
        : [],
  };
};

/** Lists the groups that have a line matching `query`, with those that need a decision first. */
export const listGroups = (
  db: Connection,
  scope: Scope,
  batch: BatchRow,
  query: LineListQuery,
): Page<LineGroup> => {
  const {limit, cursor} = query;
  const rows = db.getRows<{id: number; sortKey: string}>(
    `SELECT groupNumber AS id, min(${LINE_PRIORITY}) AS sortKey
     FROM importLines l WHERE ${FILTER_CONDITION}
     GROUP BY groupNumber HAVING (sortKey, groupNumber) > (@sortKey, @id)
     ORDER BY sortKey, groupNumber LIMIT @limit + 1`,
    {
      ...buildFilterParams(batch, query),
      limit,
      sortKey: '',
      id: 0,
      ...decodeCursor(cursor),
    },
  );
  const lines = loadGroupLines(
    db,
    batch.id,
    rows.slice(0, limit).map(row => row.id),
  );
  const linesByGroup = groupByKey(lines, line => line.groupNumber);
  const suggestions = suggestGuides(
    db,
    scope,
    batch,
    lines.filter(line => line.hold === 'notFound' && !line.releasable),
  );
  return createPage(rows, limit, ({id}) =>
    toLineGroup(
      db,
      scope,
      batch,
      linesByGroup.get(id) ?? [],
      suggestions.get(id) ?? [],
    ),
  );
};
