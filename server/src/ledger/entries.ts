import {v7 as createUuid} from 'uuid';
import {AppError} from '../../../domain/errors';
import {
  calculateTotals,
  isRecoveryPayment,
} from '../../../domain/ledger/totals';
import type {LedgerEntry} from '../../../domain/ledger/types';
import type {
  PlannedPayment,
  PlannedRejection,
} from '../../../domain/matching/postingPlan';
import {getReasonKey} from '../../../domain/reasons';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import type {StoredLedger, StoredPayment, StoredRejection} from './types';

// Manual entries and statement lines both post through these functions. Each one writes its row
// and updates the in-memory ledger; call them inside changeLedgers.

interface EntryOrigin {
  uuid?: string;
  importBatchId?: number;
}

type NewPayment = PlannedPayment & EntryOrigin & {reference?: string | null};
type NewRejection = PlannedRejection & EntryOrigin & {itemId?: number | null};

const getEntryColumns = (
  scope: Scope,
  ledger: StoredLedger,
  origin: EntryOrigin,
) => ({
  uuid: origin.uuid ?? createUuid(),
  orgId: scope.orgId,
  guideId: ledger.guideId,
  agreementId: ledger.agreementId,
  doctorId: ledger.doctorId,
  companyId: ledger.companyId,
  submittedOn: ledger.submittedOn,
  sequence: ledger.payments.length + ledger.rejections.length,
  importBatchId: origin.importBatchId ?? null,
  createdAt: scope.now,
});

export const postPayment = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  input: NewPayment,
): void => {
  const {amount, paidOn, parts, reference = null} = input;
  const markedAsRecovery = isRecoveryPayment(calculateTotals(ledger), amount);
  const columns = Object.assign(getEntryColumns(scope, ledger, input), {
    amount,
    paidOn,
    reference,
    markedAsRecovery: Number(markedAsRecovery),
    parts: JSON.stringify(parts),
  });
  const id = db.insertRow(
    `INSERT INTO payments (uuid, orgId, guideId, sequence, importBatchId, createdAt,
       agreementId, doctorId, companyId, submittedOn,
       amount, paidOn, reference, markedAsRecovery, parts)
     VALUES (@uuid, @orgId, @guideId, @sequence, @importBatchId, @createdAt,
       @agreementId, @doctorId, @companyId, @submittedOn,
       @amount, @paidOn, @reference, @markedAsRecovery, @parts)`,
    columns,
  );
  ledger.payments.push({
    id,
    sequence: columns.sequence,
    amount,
    paidOn,
    parts,
    markedAsRecovery,
    voidedAt: null,
    previousPaidOn: null,
    isNew: true,
  });
  ledger.pendingEvents.push({type: 'paymentRecorded', amount});
};

export const postRejection = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  input: NewRejection,
): void => {
  const {amount, procedureCode, itemId = null} = input;
  const acceptedAt = input.accepted ? scope.now : null;
  const columns = Object.assign(getEntryColumns(scope, ledger, input), {
    amount,
    procedureCode,
    itemId,
    acceptedAt,
    rejectedOn: input.rejectedOn,
    reasonCode: input.reasonCode,
    reasonText: input.reasonText,
    reasonKey: getReasonKey(input),
  });
  const id = db.insertRow(
    `INSERT INTO rejections (uuid, orgId, guideId, sequence, importBatchId, createdAt,
       agreementId, doctorId, companyId, submittedOn,
       amount, rejectedOn, itemId, procedureCode, reasonCode, reasonText, reasonKey, acceptedAt,
       disputeDeadline)
     VALUES (@uuid, @orgId, @guideId, @sequence, @importBatchId, @createdAt,
       @agreementId, @doctorId, @companyId, @submittedOn,
       @amount, @rejectedOn, @itemId, @procedureCode, @reasonCode, @reasonText, @reasonKey, @acceptedAt,
       (SELECT date(@rejectedOn, disputeTermDays || ' days') FROM agreements WHERE id = @agreementId))`,
    columns,
  );
  ledger.rejections.push({
    id,
    sequence: columns.sequence,
    amount,
    procedureCode,
    itemId,
    acceptedAt,
    voidedAt: null,
    state: 'pending',
    disputes: [],
  });
  ledger.pendingEvents.push({type: 'rejectionAdded', amount});
};

export const assertNotVoided = (entry: LedgerEntry): void => {
  if (entry.voidedAt !== null) {
    throw new AppError('already_voided');
  }
};

const markVoided = (
  db: Connection,
  {now}: Scope,
  table: 'payments' | 'rejections',
  entry: StoredPayment | StoredRejection,
  reason: string,
) => {
  assertNotVoided(entry);
  db.runStatement(
    `UPDATE ${table} SET voidedAt = @now, voidReason = @reason WHERE id = @id`,
    {id: entry.id, now, reason},
  );
  entry.voidedAt = now;
};

export const voidPaymentEntry = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  payment: StoredPayment,
  reason: string,
): void => {
  markVoided(db, scope, 'payments', payment, reason);
  ledger.pendingEvents.push({
    type: 'paymentVoided',
    amount: payment.amount,
    reason,
  });
};

export const voidRejectionEntry = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  rejection: StoredRejection,
  reason: string,
): void => {
  if (rejection.disputes.length > 0) {
    throw new AppError('rejection_has_dispute');
  }
  markVoided(db, scope, 'rejections', rejection, reason);
  ledger.pendingEvents.push({
    type: 'rejectionVoided',
    amount: rejection.amount,
    reason,
  });
};
