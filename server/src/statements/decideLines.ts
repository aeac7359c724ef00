import type {Batch, DecisionInput} from '../../../domain/api/statements';
import {groupByKey} from '../../../domain/collections';
import {AppError, createFieldError} from '../../../domain/errors';
import {
  getDecisionEffect,
  getNewAmountsDecision,
} from '../../../domain/matching/decisions';
import {compareWithPosted} from '../../../domain/matching/duplicates';
import type {
  DecisionAction,
  DecisionKind,
  Hold,
} from '../../../domain/matching/types';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import {loadLedger} from '../ledger/loadLedger';
import type {Scope} from '../scope';
import {
  getBatch,
  readBatch,
  requireEvaluated,
  type BatchInput,
  type EvaluatedBatch,
} from './batches';
import {listOutcomes, reevaluateGroups} from './evaluateGroups';
import {postGroups} from './postGroups';
import {rejectPostedShortfalls} from './shortfalls';
import {
  LINE_KIND,
  loadGroupLines,
  saveDecisions,
  saveOutcomes,
  type LineOutcome,
  type StoredLine,
} from './storedLines';
import {saveSummary} from './summary';

/** The holds that `post` cannot override. */
const BLOCKING_HOLDS: (Hold | null)[] = [
  'notFound',
  'draft',
  'reversal',
  'overCap',
];

const findSelection = (
  db: Connection,
  batchId: number,
  {lineIds, kind, action}: DecisionInput,
) => {
  const selectLines = (condition: string, params: object) =>
    db.getRows<{id: number; groupNumber: number; kind: DecisionKind | null}>(
      `SELECT id, groupNumber, ${LINE_KIND} AS kind
       FROM importLines l WHERE batchId = @batchId AND ${condition}`,
      {batchId, ...params},
    );
  if (lineIds) {
    const rows = selectLines(
      'uuid IN (SELECT value FROM json_each(@lineIds))',
      {lineIds: JSON.stringify(lineIds)},
    );
    if (rows.length < new Set(lineIds).size) {
      throw new AppError('not_found');
    }
    if (kind && rows.some(row => row.kind !== kind)) {
      throw new AppError('decision_not_applicable');
    }
    return rows;
  }
  // Of all the unclear lines, only those that give a reason can be taken for rejections.
  const rows = selectLines(
    `${LINE_KIND} = @kind AND (@action <> 'postAsRejected' OR coalesce(reasonCode, reasonText) IS NOT NULL)`,
    {kind, action},
  );
  if (rows.length === 0) {
    throw new AppError('decision_not_applicable');
  }
  return rows;
};

const resolveLinkedGuide = (
  db: Connection,
  scope: Scope,
  batch: EvaluatedBatch,
  guideUuid: string,
): number => {
  const guide = getRecord<{id: number; agreementId: number}>(
    db,
    scope,
    'guides',
    guideUuid,
  );
  if (guide.agreementId !== batch.agreementId) {
    throw createFieldError('guideId', 'guide_in_other_agreement');
  }
  return guide.id;
};

/** Before Apply, `reset` takes decisions back. After it, each line is decided once. */
const isDecidable = (
  batch: EvaluatedBatch,
  line: StoredLine,
  action: DecisionAction,
) => {
  if (action === 'reset') {
    return batch.status === 'preview';
  }
  if (action === 'rejectRest') {
    return !line.decision.rejectRest && !line.decision.ignored;
  }
  return !line.settled && !line.decision.ignored;
};

/** Updates the `decision` of one group's `lines`, of which the user named `selectedLines`. */
const recordDecision = (
  lines: StoredLine[],
  selectedLines: StoredLine[],
  {action, othersArePaid}: DecisionInput,
) => {
  if (action === 'reset') {
    for (const line of lines) {
      line.decision = {};
    }
    return;
  }
  const {selected, others} = getDecisionEffect(
    action,
    selectedLines[0],
    othersArePaid,
  );
  const selection = new Set(selectedLines);
  for (const line of lines.filter(({decision}) => !decision.ignored)) {
    line.decision = {
      ...line.decision,
      ...(selection.has(line) ? selected : others),
    };
  }
};

/** Confirms the amounts of the duplicate `lines` that pair with no posted amount, and ignores the others. */
const recordNewAmounts = (db: Connection, lines: StoredLine[]) => {
  const activeLines = lines.filter(line => !line.decision.ignored);
  const [{hold, matchGuideId, entryCount}] = activeLines;
  if (hold !== 'duplicate' || matchGuideId === null) {
    throw new AppError('decision_not_applicable');
  }
  const comparisons = compareWithPosted(loadLedger(db, matchGuideId), lines);
  activeLines.forEach((line, index) => {
    line.decision = {
      ...line.decision,
      ...getNewAmountsDecision(comparisons[index], entryCount),
    };
  });
};

/** Refuses a `post` or `submit` that leaves every line under the hold that it had. */
const assertHoldLifted = (
  action: DecisionAction,
  outcomes: [StoredLine, LineOutcome][],
) => {
  const isStillBlocked = outcomes.every(
    ([line, {hold}]) =>
      line.decision.ignored ||
      (hold === line.hold && BLOCKING_HOLDS.includes(hold)),
  );
  if (isStillBlocked && (action === 'post' || action === 'submit')) {
    throw new AppError(
      action === 'submit' ? 'items_required' : 'decision_not_applicable',
    );
  }
};

/** Records a decision and evaluates its guides again. In an applied batch, lines with no hold left post at once. */
export const decideLines = (
  db: Connection,
  scope: Scope,
  input: BatchInput<DecisionInput>,
): Batch => {
  const {action, guideId, batchUuid} = input;
  const batch = requireEvaluated(getBatch(db, scope, batchUuid));
  const selection = findSelection(db, batch.id, input);
  const selectedIds = new Set(selection.map(row => row.id));
  const isSelected = ({id, hold, decision}: StoredLine) =>
    selectedIds.has(id) && (hold !== null || decision.impliedAction !== action);

  const loadedLines = loadGroupLines(
    db,
    batch.id,
    selection.map(row => row.groupNumber),
  );
  const groups = [
    ...groupByKey(loadedLines, line => line.groupNumber).values(),
  ].filter(group => group.some(isSelected));
  const lines = groups.flat();
  const selectedLines = lines.filter(isSelected);
  if (selectedLines.length === 0) {
    return readBatch(db, scope, batchUuid);
  }
  if (!selectedLines.every(line => isDecidable(batch, line, action))) {
    throw new AppError('line_already_decided');
  }

  for (const group of groups) {
    if (action === 'postNew') {
      recordNewAmounts(db, group);
    } else {
      recordDecision(group, group.filter(isSelected), input);
    }
  }
  if (action === 'link' && guideId) {
    const matchGuideId = resolveLinkedGuide(db, scope, batch, guideId);
    for (const line of selectedLines) {
      line.matchGuideId = matchGuideId;
    }
  }
  saveDecisions(db, lines);

  if (batch.status === 'applied' && action === 'rejectRest') {
    rejectPostedShortfalls(db, scope, batch, groups);
  } else {
    const evaluatedGroups = reevaluateGroups(db, batch, lines);
    const outcomes = listOutcomes(evaluatedGroups);
    assertHoldLifted(action, outcomes);
    saveOutcomes(db, outcomes);
    if (batch.status === 'applied') {
      postGroups(db, scope, batch, evaluatedGroups);
    }
  }
  saveSummary(db, batch.id);
  return readBatch(db, scope, batchUuid);
};
