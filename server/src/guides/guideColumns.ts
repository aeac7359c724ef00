import type {GuideFieldsInput} from '../../../domain/api/guides';
import {createFieldError} from '../../../domain/errors';
import {assertNotFuture} from '../../../domain/ledger/assertions';
import {normalizeIdentifier, normalizeText} from '../../../domain/text';
import type {Connection} from '../database/connection';
import {resolveReference} from '../database/records';
import type {Scope} from '../scope';

const getDoctorCompanyId = (db: Connection, doctorId: number | null) =>
  db.getRow<{companyId: number | null}>(
    'SELECT companyId FROM doctors WHERE id = @doctorId',
    {doctorId},
  ).companyId;

/** Validates a guide's own fields and returns their column values. `guideId` is null for a new guide. */
export const resolveGuideColumns = (
  db: Connection,
  scope: Scope,
  input: GuideFieldsInput,
  guideId: number | null,
) => {
  const {number, payerNumber, patientName, patientCard, serviceDate} = input;
  assertNotFuture('serviceDate', serviceDate, scope.today);

  const doctorId = resolveReference(
    db,
    scope,
    'doctors',
    'doctorId',
    input.doctorId,
  );
  const columns = {
    number,
    payerNumber,
    patientName,
    patientCard,
    serviceDate,
    doctorId,
    agreementId: resolveReference(
      db,
      scope,
      'agreements',
      'agreementId',
      input.agreementId,
    ),
    companyId:
      resolveReference(db, scope, 'companies', 'companyId', input.companyId) ??
      getDoctorCompanyId(db, doctorId),
    attachmentId: resolveReference(
      db,
      scope,
      'attachments',
      'attachmentId',
      input.attachmentId,
    ),
    numberKey: normalizeIdentifier(number),
    payerNumberKey:
      payerNumber === null ? null : normalizeIdentifier(payerNumber),
    searchText: normalizeText(`${patientName} ${number} ${payerNumber ?? ''}`),
  };

  const duplicate = db.findRow(
    `SELECT id FROM guides
     WHERE agreementId = @agreementId AND numberKey = @numberKey AND number = @number AND id IS NOT @guideId`,
    {...columns, guideId},
  );
  if (duplicate) {
    throw createFieldError('number', 'number_taken');
  }
  return columns;
};
