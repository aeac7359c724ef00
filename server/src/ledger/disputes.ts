import {v7 as createUuid} from 'uuid';
import type {Guide} from '../../../domain/api/guides';
import type {
  CloseDisputeInput,
  DisputeInput,
  VersionInput,
} from '../../../domain/api/ledger';
import {getById} from '../../../domain/collections';
import {AppError, createFieldError} from '../../../domain/errors';
import {getClaimableAmount} from '../../../domain/ledger/totals';
import type {DisputeStatus} from '../../../domain/ledger/types';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import {readGuide} from '../guides/readGuide';
import type {Scope} from '../scope';
import {changeGuide, isRepeatedCreate, type GuideChildRow} from './changeGuide';
import {assertRejectionIsActionable} from './rejections';
import type {StoredDispute, StoredLedger, StoredRejection} from './types';

const CLOSING_EVENTS = {
  won: 'disputeWon',
  partial: 'disputePartiallyWon',
  lost: 'disputeLost',
} as const;

const changeDispute = (
  db: Connection,
  scope: Scope,
  disputeUuid: string,
  expectedVersion: number,
  change: (
    ledger: StoredLedger,
    dispute: StoredDispute,
    rejection: StoredRejection,
  ) => void,
): Guide => {
  const {id, guideId, rejectionId} = getRecord<
    GuideChildRow & {rejectionId: number}
  >(db, scope, 'disputes', disputeUuid);
  return changeGuide(db, scope, guideId, expectedVersion, ledger => {
    const rejection = getById(ledger.rejections, rejectionId);
    change(ledger, getById(rejection.disputes, id), rejection);
  });
};

const assertOpen = (dispute: StoredDispute) => {
  if (dispute.status !== 'open') {
    throw new AppError('dispute_not_open');
  }
};

const setOutcome = (
  db: Connection,
  scope: Scope,
  dispute: StoredDispute,
  status: DisputeStatus,
  recoveredAmount: Cents,
) => {
  db.runStatement(
    'UPDATE disputes SET status = @status, recoveredAmount = @recoveredAmount, closedOn = @closedOn WHERE id = @id',
    {
      id: dispute.id,
      status,
      recoveredAmount,
      closedOn: status === 'open' ? null : scope.today,
    },
  );
  dispute.status = status;
  dispute.recoveredAmount = recoveredAmount;
};

/** A won dispute recovers its whole claim unless `recoveredAmount` says otherwise. */
const resolveRecoveredAmount = (
  {claimedAmount}: StoredDispute,
  {status, recoveredAmount}: CloseDisputeInput,
): Cents => {
  if (status === 'lost') {
    if (recoveredAmount) {
      throw createFieldError('recoveredAmount', 'invalid');
    }
    return 0;
  }
  const amount = recoveredAmount ?? (status === 'won' ? claimedAmount : 0);
  if (amount === 0) {
    throw createFieldError('recoveredAmount', 'zero_amount');
  }
  if (amount > claimedAmount) {
    throw createFieldError('recoveredAmount', 'recovered_exceeds_claim', {
      max: toMoney(claimedAmount),
    });
  }
  return amount;
};

export const fileDispute = (
  db: Connection,
  scope: Scope,
  rejectionUuid: string,
  input: DisputeInput,
): Guide => {
  const {id: rejectionId, guideId} = getRecord<GuideChildRow>(
    db,
    scope,
    'rejections',
    rejectionUuid,
  );
  if (isRepeatedCreate(db, scope, 'disputes', input.id, guideId)) {
    return readGuide(db, scope, guideId);
  }
  const {argument, claimedAmount} = input;
  return changeGuide(db, scope, guideId, input.version, ledger => {
    const rejection = getById(ledger.rejections, rejectionId);
    assertRejectionIsActionable(rejection);
    const claimableAmount = getClaimableAmount(rejection);
    if (claimedAmount > claimableAmount) {
      throw createFieldError('claimedAmount', 'claim_exceeds_rejection', {
        max: toMoney(claimableAmount),
      });
    }
    const id = db.insertRow(
      `INSERT INTO disputes (uuid, orgId, guideId, rejectionId, argument, claimedAmount, status, recoveredAmount, filedOn)
       VALUES (@uuid, @orgId, @guideId, @rejectionId, @argument, @claimedAmount, 'open', 0, @today)`,
      {
        ...scope,
        uuid: input.id ?? createUuid(),
        guideId,
        rejectionId,
        argument,
        claimedAmount,
      },
    );
    rejection.disputes.push({
      id,
      rejectionId,
      status: 'open',
      claimedAmount,
      recoveredAmount: 0,
    });
    ledger.pendingEvents.push({type: 'disputeFiled', amount: claimedAmount});
  });
};

export const closeDispute = (
  db: Connection,
  scope: Scope,
  disputeUuid: string,
  input: CloseDisputeInput,
): Guide =>
  changeDispute(db, scope, disputeUuid, input.version, (ledger, dispute) => {
    assertOpen(dispute);
    setOutcome(
      db,
      scope,
      dispute,
      input.status,
      resolveRecoveredAmount(dispute, input),
    );
    ledger.pendingEvents.push({
      type: CLOSING_EVENTS[input.status],
      amount:
        input.status === 'lost'
          ? dispute.claimedAmount
          : dispute.recoveredAmount,
    });
  });

export const reopenDispute = (
  db: Connection,
  scope: Scope,
  disputeUuid: string,
  {version}: VersionInput,
): Guide =>
  changeDispute(
    db,
    scope,
    disputeUuid,
    version,
    (ledger, dispute, rejection) => {
      if (dispute !== rejection.disputes.at(-1)) {
        throw new AppError('dispute_not_latest');
      }
      assertRejectionIsActionable(rejection);
      setOutcome(db, scope, dispute, 'open', 0);
      ledger.pendingEvents.push({
        type: 'disputeReopened',
        amount: dispute.claimedAmount,
      });
    },
  );

export const withdrawDispute = (
  db: Connection,
  scope: Scope,
  disputeUuid: string,
  {version}: VersionInput,
): Guide =>
  changeDispute(
    db,
    scope,
    disputeUuid,
    version,
    (ledger, dispute, rejection) => {
      assertOpen(dispute);
      db.runStatement('UPDATE disputes SET withdrawnAt = @now WHERE id = @id', {
        id: dispute.id,
        now: scope.now,
      });
      rejection.disputes = rejection.disputes.filter(
        other => other !== dispute,
      );
      ledger.pendingEvents.push({
        type: 'disputeWithdrawn',
        amount: dispute.claimedAmount,
      });
    },
  );
