import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import type {
  Guide,
  SubmitDraftsInput,
  SubmitDraftsResult,
  SubmitGuideInput,
} from '../../../domain/api/guides';
import type {VersionInput} from '../../../domain/api/ledger';
import {addDays, type IsoDate} from '../../../domain/dates';
import {AppError, createFieldError} from '../../../domain/errors';
import {
  assertDraft,
  assertNotFuture,
  assertSubmitted,
} from '../../../domain/ledger/assertions';
import {calculateTotals, hasPostedMoney} from '../../../domain/ledger/totals';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import {changeGuide} from '../ledger/changeGuide';
import type {StoredLedger} from '../ledger/types';
import type {Scope} from '../scope';

dayjs.extend(timezone);

export const calculateDueDate = (
  db: Connection,
  guideId: number,
  submittedOn: IsoDate,
): IsoDate => {
  const {paymentTermDays} = db.getRow<{paymentTermDays: number}>(
    'SELECT a.paymentTermDays FROM guides g JOIN agreements a ON a.id = g.agreementId WHERE g.id = @guideId',
    {guideId},
  );
  return addDays(submittedOn, paymentTermDays);
};

/** Marks a draft's ledger as submitted. Call it inside changeLedgers. */
export const markSubmitted = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  submittedOn: IsoDate,
): void => {
  assertDraft(ledger);
  assertNotFuture('submittedOn', submittedOn, scope.today);
  if (submittedOn < ledger.serviceDate) {
    throw createFieldError('submittedOn', 'before_service_date');
  }
  const {billed} = calculateTotals(ledger);
  if (billed === 0) {
    throw createFieldError('items', 'items_required');
  }
  ledger.submittedOn = submittedOn;
  // A backdated submission has no known time of day, so it is recorded at local noon.
  ledger.submittedAt =
    submittedOn === scope.today
      ? scope.now
      : dayjs.tz(`${submittedOn} 12:00`, scope.timeZone).toISOString();
  ledger.dueDate = calculateDueDate(db, ledger.guideId, submittedOn);
  ledger.pendingEvents.push({type: 'submitted', amount: billed});
};

export const submitGuide = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  {version, submittedOn = scope.today}: SubmitGuideInput,
): Guide => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  return changeGuide(db, scope, guideId, version, ledger =>
    markSubmitted(db, scope, ledger, submittedOn),
  );
};

/** Submits each guide in its own savepoint, so that a refusal affects no other guide. */
export const submitDrafts = (
  db: Connection,
  scope: Scope,
  {guides, submittedOn}: SubmitDraftsInput,
): SubmitDraftsResult => {
  const submitInSavepoint = db.sqlite.transaction(submitGuide);
  const failures = [];
  for (const {id, version} of guides) {
    try {
      const guide = getRecord<Pick<Guide, 'status' | 'version'>>(
        db,
        scope,
        'guides',
        id,
      );
      // A request that is repeated after a lost response finds its own submission.
      const isRepeat =
        guide.status === 'submitted' && guide.version === version + 1;
      if (!isRepeat) {
        submitInSavepoint(db, scope, id, {version, submittedOn});
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      failures.push({id, error: error.body});
    }
  }
  return {failures};
};

export const unsubmitGuide = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  {version}: VersionInput,
): Guide => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  return changeGuide(db, scope, guideId, version, ledger => {
    assertSubmitted(ledger);
    if (hasPostedMoney(calculateTotals(ledger))) {
      throw new AppError('guide_has_money');
    }
    ledger.submittedOn = null;
    ledger.submittedAt = null;
    ledger.dueDate = null;
    ledger.pendingEvents.push({type: 'unsubmitted'});
  });
};
