import type {PostingPlan} from '../../../domain/matching/postingPlan';
import type {Connection} from '../database/connection';
import {markSubmitted} from '../guides/submitGuide';
import {postPayment, postRejection} from '../ledger/entries';
import {changeLedgers} from '../ledger/saveLedger';
import type {StoredLedger} from '../ledger/types';
import type {Scope} from '../scope';
import type {EvaluatedBatch} from './batches';
import {listOutcomes, type EvaluatedGroup} from './evaluateGroups';

/** Writes each plan to its ledger. A draft is submitted first, on its earliest payment date. */
export const postPlans = (
  db: Connection,
  scope: Scope,
  batch: EvaluatedBatch,
  postings: {ledger: StoredLedger; plan: PostingPlan}[],
): void =>
  changeLedgers(
    db,
    scope,
    postings.map(({ledger}) => ledger),
    (ledger, index) => {
      const {rejections, payments, remainder} = postings[index].plan;
      const importBatchId = batch.id;
      if (ledger.submittedOn === null) {
        const paidOn = payments.at(0)?.paidOn ?? batch.paidOn;
        markSubmitted(
          db,
          scope,
          ledger,
          paidOn > ledger.serviceDate ? paidOn : ledger.serviceDate,
        );
      }
      for (const rejection of rejections) {
        postRejection(db, scope, ledger, {importBatchId, ...rejection});
      }
      for (const payment of payments) {
        postPayment(db, scope, ledger, {importBatchId, ...payment});
      }
      if (remainder) {
        postRejection(db, scope, ledger, {importBatchId, ...remainder});
      }
    },
  );

/** Posts those of `groups` that have no hold, and settles their lines so that they never post again. */
export const postGroups = (
  db: Connection,
  scope: Scope,
  batch: EvaluatedBatch,
  groups: EvaluatedGroup[],
): void => {
  const releasedGroups = groups.filter(group => group.hold === null);
  postPlans(
    db,
    scope,
    batch,
    releasedGroups.flatMap(group => group.posting ?? []),
  );
  db.runStatement(
    'UPDATE importLines SET settled = 1 WHERE id IN (SELECT value FROM json_each(@lineIds))',
    {
      lineIds: JSON.stringify(
        listOutcomes(releasedGroups).map(([line]) => line.id),
      ),
    },
  );
};
