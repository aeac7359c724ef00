import type {Guide} from '../../../domain/api/guides';
import type {
  RejectionInput,
  VersionInput,
  VoidInput,
} from '../../../domain/api/ledger';
import {getById} from '../../../domain/collections';
import {AppError, createFieldError} from '../../../domain/errors';
import {
  assertNotFuture,
  assertRejectionFits,
  assertSubmitted,
} from '../../../domain/ledger/assertions';
import {getClaimableAmount} from '../../../domain/ledger/totals';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import {readGuide} from '../guides/readGuide';
import type {Scope} from '../scope';
import {changeGuide, isRepeatedCreate, type GuideChildRow} from './changeGuide';
import {assertNotVoided, postRejection, voidRejectionEntry} from './entries';
import type {StoredLedger, StoredRejection} from './types';

const getGuideItem = (db: Connection, guideId: number, uuid: string) => {
  const item = db.findRow<{id: number; procedureCode: string}>(
    'SELECT id, procedureCode FROM guideItems WHERE guideId = @guideId AND uuid = @uuid',
    {guideId, uuid},
  );
  if (!item) {
    throw createFieldError('guideItemId', 'unknown_reference');
  }
  return item;
};

/** Both filing a dispute and accepting the loss need a live rejection with no open dispute. */
export const assertRejectionIsActionable = (
  rejection: StoredRejection,
): void => {
  assertNotVoided(rejection);
  if (rejection.state === 'disputed') {
    throw new AppError('dispute_already_open');
  }
};

export const addRejection = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  input: RejectionInput,
): Guide => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  if (isRepeatedCreate(db, scope, 'rejections', input.id, guideId)) {
    return readGuide(db, scope, guideId);
  }
  const {
    amount,
    reasonCode,
    reasonText,
    guideItemId,
    rejectedOn = scope.today,
  } = input;
  return changeGuide(db, scope, guideId, input.version, ledger => {
    const {id: itemId = null, procedureCode = null} = guideItemId
      ? getGuideItem(db, guideId, guideItemId)
      : {};
    assertSubmitted(ledger);
    assertNotFuture('rejectedOn', rejectedOn, scope.today);
    assertRejectionFits(ledger, amount, itemId);
    postRejection(db, scope, ledger, {
      uuid: input.id,
      amount,
      rejectedOn,
      reasonCode,
      reasonText,
      itemId,
      procedureCode,
      accepted: false,
    });
  });
};

const changeRejection = (
  db: Connection,
  scope: Scope,
  rejectionUuid: string,
  expectedVersion: number,
  change: (ledger: StoredLedger, rejection: StoredRejection) => void,
): Guide => {
  const {id, guideId} = getRecord<GuideChildRow>(
    db,
    scope,
    'rejections',
    rejectionUuid,
  );
  return changeGuide(db, scope, guideId, expectedVersion, ledger =>
    change(ledger, getById(ledger.rejections, id)),
  );
};

export const voidRejection = (
  db: Connection,
  scope: Scope,
  rejectionUuid: string,
  {version, reason}: VoidInput,
): Guide =>
  changeRejection(db, scope, rejectionUuid, version, (ledger, rejection) =>
    voidRejectionEntry(db, scope, ledger, rejection, reason),
  );

export const acceptLoss = (
  db: Connection,
  scope: Scope,
  rejectionUuid: string,
  {version}: VersionInput,
): Guide =>
  changeRejection(db, scope, rejectionUuid, version, (ledger, rejection) => {
    assertRejectionIsActionable(rejection);
    rejection.acceptedAt = scope.now;
    db.runStatement(
      'UPDATE rejections SET acceptedAt = @acceptedAt WHERE id = @id',
      rejection,
    );
    ledger.pendingEvents.push({
      type: 'lossAccepted',
      amount: getClaimableAmount(rejection),
    });
  });
