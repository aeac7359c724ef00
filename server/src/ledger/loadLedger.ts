import {getById, groupByKey} from '../../../domain/collections';
import type {Connection} from '../database/connection';
import type {
  StoredDispute,
  StoredItem,
  StoredLedger,
  StoredPayment,
  StoredRejection,
} from './types';

// A statement loads thousands of ledgers, so rows are extended in place: in V8 an object spread
// costs more than reading the row from SQLite.

type GuideRow = Omit<
  StoredLedger,
  'items' | 'payments' | 'rejections' | 'pendingEvents'
>;
type PaymentRow = Omit<
  StoredPayment,
  'markedAsRecovery' | 'parts' | 'isNew'
> & {markedFlag: number; partsJson: string};
type RejectionRow = Omit<StoredRejection, 'disputes'>;

const GUIDE_IDS = '(SELECT value FROM json_each(@guideIds))';

const toPayment = (row: PaymentRow): StoredPayment =>
  Object.assign(row, {
    markedAsRecovery: row.markedFlag === 1,
    parts: JSON.parse(row.partsJson),
    isNew: false,
  });

const toRejection = (row: RejectionRow): StoredRejection =>
  Object.assign(row, {disputes: []});

/** Loads many ledgers with one query per table. `guideIds` must already be scoped to an organization. */
export const loadLedgers = (
  db: Connection,
  guideIds: number[],
): Map<number, StoredLedger> => {
  const params = {guideIds: JSON.stringify(guideIds)};
  const selectByGuide = <Row>(sql: string) =>
    groupByKey(
      db.getRows<Row & {guideId: number}>(sql, params),
      row => row.guideId,
    );

  const guides = db.getRows<GuideRow>(
    `SELECT id AS guideId, agreementId, doctorId, companyId, version, serviceDate, submittedOn
     FROM guides WHERE id IN ${GUIDE_IDS}`,
    params,
  );
  const items = selectByGuide<StoredItem>(
    `SELECT guideId, id, procedureCode, total, rejectedTotal
     FROM guideItems WHERE guideId IN ${GUIDE_IDS} ORDER BY guideId, position`,
  );
  const payments = selectByGuide<PaymentRow>(
    `SELECT guideId, id, sequence, amount, voidedAt, paidOn, previousPaidOn,
       markedAsRecovery AS markedFlag, parts AS partsJson
     FROM payments WHERE guideId IN ${GUIDE_IDS} ORDER BY guideId, id`,
  );
  const rejections = selectByGuide<RejectionRow>(
    `SELECT guideId, id, sequence, amount, voidedAt, itemId, procedureCode, acceptedAt, state
     FROM rejections WHERE guideId IN ${GUIDE_IDS} ORDER BY guideId, id`,
  );
  const disputes = selectByGuide<StoredDispute>(
    `SELECT guideId, id, rejectionId, status, claimedAmount, recoveredAmount
     FROM disputes WHERE guideId IN ${GUIDE_IDS} AND withdrawnAt IS NULL ORDER BY guideId, id`,
  );

  const ledgers = new Map<number, StoredLedger>();
  for (const guide of guides) {
    const {guideId} = guide;
    const ledger: StoredLedger = Object.assign(guide, {
      items: items.get(guideId) ?? [],
      payments: payments.get(guideId)?.map(toPayment) ?? [],
      rejections: rejections.get(guideId)?.map(toRejection) ?? [],
      pendingEvents: [],
    });
    for (const dispute of disputes.get(guideId) ?? []) {
      getById(ledger.rejections, dispute.rejectionId).disputes.push(dispute);
    }
    ledgers.set(guideId, ledger);
  }
  return ledgers;
};

export const loadLedger = (db: Connection, guideId: number): StoredLedger => {
  const ledger = loadLedgers(db, [guideId]).get(guideId);
  if (!ledger) {
    throw new Error(`No guide has id ${guideId}`);
  }
  return ledger;
};
