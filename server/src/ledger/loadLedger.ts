import {groupByKey} from '../../../domain/collections';
import type {Connection} from '../database/connection';
import type {
  StoredDispute,
  StoredItem,
  StoredLedger,
  StoredPayment,
  StoredRejection,
} from './types';

type GuideRow = Omit<
  StoredLedger,
  'items' | 'payments' | 'rejections' | 'pendingEvents'
>;
type PaymentRow = Omit<StoredPayment, 'markedAsRecovery' | 'parts'> & {
  markedAsRecovery: number;
  parts: string;
};

/** Loads many ledgers with one query per table. `guideIds` must already be scoped to an organization. */
export const loadLedgers = (
  db: Connection,
  guideIds: number[],
): Map<number, StoredLedger> => {
  const params = {guideIds: JSON.stringify(guideIds)};
  const selectByGuide = <Row>(
    table: string,
    columns: string,
    orderColumn: string,
  ) =>
    groupByKey(
      db.getRows<Row & {guideId: number}>(
        `SELECT guideId, id, ${columns} FROM ${table}
         WHERE guideId IN (SELECT value FROM json_each(@guideIds)) ORDER BY guideId, ${orderColumn}`,
        params,
      ),
      row => row.guideId,
    );

  const guides = db.getRows<GuideRow>(
    `SELECT id AS guideId, agreementId, doctorId, companyId, version,
       serviceDate, submittedAt, submittedOn, dueDate
     FROM guides WHERE id IN (SELECT value FROM json_each(@guideIds))`,
    params,
  );
  const items = selectByGuide<StoredItem>(
    'guideItems',
    'procedureCode, total, rejectedTotal',
    'position',
  );
  const payments = selectByGuide<PaymentRow>(
    'payments',
    'sequence, amount, voidedAt, paidOn, previousPaidOn, markedAsRecovery, parts',
    'id',
  );
  const rejections = selectByGuide<Omit<StoredRejection, 'disputes'>>(
    'rejections',
    'sequence, amount, voidedAt, itemId, procedureCode, acceptedAt, reasonKey, state',
    'id',
  );
  const disputes = selectByGuide<StoredDispute & {withdrawnAt: string | null}>(
    'disputes',
    'rejectionId, status, claimedAmount, recoveredAmount, withdrawnAt',
    'id',
  );

  const toLedger = (guide: GuideRow): StoredLedger => ({
    ...guide,
    items: items.get(guide.guideId) ?? [],
    payments: (payments.get(guide.guideId) ?? []).map(payment => ({
      ...payment,
      markedAsRecovery: payment.markedAsRecovery === 1,
      parts: JSON.parse(payment.parts),
    })),
    rejections: (rejections.get(guide.guideId) ?? []).map(rejection => ({
      ...rejection,
      disputes: (disputes.get(guide.guideId) ?? []).filter(
        dispute =>
          dispute.rejectionId === rejection.id && dispute.withdrawnAt === null,
      ),
    })),
    pendingEvents: [],
  });
  return new Map(guides.map(guide => [guide.guideId, toLedger(guide)]));
};

export const loadLedger = (db: Connection, guideId: number): StoredLedger => {
  const ledger = loadLedgers(db, [guideId]).get(guideId);
  if (!ledger) {
    throw new Error(`No guide has id ${guideId}`);
  }
  return ledger;
};
