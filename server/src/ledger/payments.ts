import type {Guide} from '../../../domain/api/guides';
import type {PaymentInput, VoidInput} from '../../../domain/api/ledger';
import {getById} from '../../../domain/collections';
import {
  assertNoOverpayment,
  assertNotFuture,
  assertSubmitted,
} from '../../../domain/ledger/assertions';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import {readGuide} from '../guides/readGuide';
import type {Scope} from '../scope';
import {changeGuide, isRepeatedCreate, type GuideChildRow} from './changeGuide';
import {postPayment, voidPaymentEntry} from './entries';

export const recordPayment = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  input: PaymentInput,
): Guide => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  if (isRepeatedCreate(db, scope, 'payments', input.id, guideId)) {
    return readGuide(db, scope, guideId);
  }
  const {amount, reference, paidOn = scope.today} = input;
  return changeGuide(db, scope, guideId, input.version, ledger => {
    assertSubmitted(ledger);
    assertNotFuture('paidOn', paidOn, scope.today);
    if (!input.allowOverpayment) {
      assertNoOverpayment(ledger, amount);
    }
    postPayment(db, scope, ledger, {
      uuid: input.id,
      amount,
      paidOn,
      reference,
      parts: [],
    });
  });
};

export const voidPayment = (
  db: Connection,
  scope: Scope,
  paymentUuid: string,
  {version, reason}: VoidInput,
): Guide => {
  const {id, guideId} = getRecord<GuideChildRow>(
    db,
    scope,
    'payments',
    paymentUuid,
  );
  return changeGuide(db, scope, guideId, version, ledger =>
    voidPaymentEntry(db, scope, ledger, getById(ledger.payments, id), reason),
  );
};
