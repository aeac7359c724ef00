import type {Dispute, Payment, Rejection} from '../../../domain/api/ledger';
import {getById} from '../../../domain/collections';
import {splitPayments} from '../../../domain/ledger/paymentSplit';
import {
  calculateTotals,
  getClaimableAmount,
} from '../../../domain/ledger/totals';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import type {StoredLedger} from '../ledger/types';
import {buildReasonTextColumn} from '../reports/reasons';

type EntryRow<Entry> = Omit<Entry, 'id' | 'amount'> & {
  id: number;
  uuid: string;
  amount: Cents;
};
type DisputeRow = Omit<Dispute, 'claimedAmount' | 'recoveredAmount'> & {
  claimedAmount: Cents;
  recoveredAmount: Cents;
};

export const readPayments = (
  db: Connection,
  ledger: StoredLedger,
): Payment[] => {
  const rows = db.getRows<EntryRow<Omit<Payment, 'recoveryAmount'>>>(
    `SELECT p.id, p.uuid, g.uuid AS guideId, p.amount, p.paidOn, p.reference,
       b.uuid AS importBatchId, p.createdAt, p.voidedAt, p.voidReason
     FROM payments p
     JOIN guides g ON g.id = p.guideId
     LEFT JOIN importBatches b ON b.id = p.importBatchId
     WHERE p.guideId = @guideId ORDER BY p.id`,
    ledger,
  );
  const recoveryByPayment = new Map(
    splitPayments(ledger, calculateTotals(ledger)).map(split => [
      split.payment,
      split.recovery,
    ]),
  );
  return rows.map(({uuid, ...row}) => ({
    ...row,
    id: uuid,
    amount: toMoney(row.amount),
    recoveryAmount: toMoney(
      recoveryByPayment.get(getById(ledger.payments, row.id)) ?? 0,
    ),
  }));
};

const readDisputes = (db: Connection, rejectionId: number): Dispute[] =>
  db
    .getRows<DisputeRow>(
      `SELECT d.uuid AS id, r.uuid AS rejectionId, d.argument, d.claimedAmount, d.status,
         d.recoveredAmount, d.filedOn, d.closedOn
       FROM disputes d JOIN rejections r ON r.id = d.rejectionId
       WHERE d.rejectionId = @rejectionId AND d.withdrawnAt IS NULL ORDER BY d.id`,
      {rejectionId},
    )
    .map(row => ({
      ...row,
      claimedAmount: toMoney(row.claimedAmount),
      recoveredAmount: toMoney(row.recoveredAmount),
    }));

export const readRejections = (
  db: Connection,
  ledger: StoredLedger,
): Rejection[] => {
  const rows = db.getRows<
    EntryRow<Omit<Rejection, 'claimableAmount' | 'disputes'>>
  >(
    `SELECT r.id, r.uuid, g.uuid AS guideId, i.uuid AS guideItemId, r.amount,
       coalesce(i.procedureCode, r.procedureCode) AS procedureCode,
       r.reasonCode, ${buildReasonTextColumn('r')}, r.rejectedOn, r.acceptedAt, r.state, r.disputeDeadline,
       b.uuid AS importBatchId, r.createdAt, r.voidedAt, r.voidReason
     FROM rejections r
     JOIN guides g ON g.id = r.guideId
     LEFT JOIN guideItems i ON i.id = r.itemId
     LEFT JOIN importBatches b ON b.id = r.importBatchId
     WHERE r.guideId = @guideId ORDER BY r.id`,
    ledger,
  );
  return rows.map(({uuid, ...row}) => ({
    ...row,
    id: uuid,
    amount: toMoney(row.amount),
    claimableAmount: toMoney(
      getClaimableAmount(getById(ledger.rejections, row.id)),
    ),
    disputes: readDisputes(db, row.id),
  }));
};
