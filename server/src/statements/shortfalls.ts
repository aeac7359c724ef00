import {AppError} from '../../../domain/errors';
import {calculateTotals} from '../../../domain/ledger/totals';
import {planRemainder} from '../../../domain/matching/postingPlan';
import {sumBy, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {loadLedgers} from '../ledger/loadLedger';
import type {Scope} from '../scope';
import type {EvaluatedBatch} from './batches';
import {postPlans} from './postGroups';
import type {StoredLine} from './storedLines';

/** Returns what one group's `lines` left open on their guide when they were evaluated. */
export const calculateShortfall = (lines: StoredLine[]): Cents =>
  lines[0].difference === 'short'
    ? lines[0].openAmount -
      sumBy(lines, line => line.effectivePaid + line.effectiveRejected)
    : 0;

/** Rejects the shortfall of each of the posted `groups`, as far as it is still open. */
export const rejectPostedShortfalls = (
  db: Connection,
  scope: Scope,
  batch: EvaluatedBatch,
  groups: StoredLine[][],
): void => {
  const linesByGuide = new Map(
    groups.map(lines => [lines[0].matchGuideId, lines]),
  );
  const ledgers = loadLedgers(
    db,
    [...linesByGuide.keys()].filter(guideId => guideId !== null),
  );
  const postings = [...ledgers.values()].flatMap(ledger => {
    const lines = linesByGuide.get(ledger.guideId) ?? [];
    const amount = Math.min(
      calculateShortfall(lines),
      calculateTotals(ledger).open,
    );
    const remainder = planRemainder(amount, lines[0].paidOn ?? batch.paidOn);
    return amount > 0 && ledger.submittedOn !== null
      ? [
          {
            ledger,
            lineId: lines[0].id,
            plan: {rejections: [], payments: [], remainder},
          },
        ]
      : [];
  });
  if (postings.length === 0) {
    throw new AppError('decision_not_applicable');
  }
  postPlans(db, scope, batch, postings);
  for (const {lineId} of postings) {
    db.runStatement(
      'UPDATE importLines SET rejectionCount = rejectionCount + 1 WHERE id = @lineId',
      {lineId},
    );
  }
};
