import {v7 as createUuid} from 'uuid';
import type {
  CreateGuideInput,
  Guide,
  UpdateGuideInput,
} from '../../../domain/api/guides';
import {createFieldError} from '../../../domain/errors';
import {assertDraft} from '../../../domain/ledger/assertions';
import {calculateTotals, hasPostedMoney} from '../../../domain/ledger/totals';
import type {Connection} from '../database/connection';
import {findRecord, getRecord} from '../database/records';
import {changeGuide, loadLedgerAtVersion} from '../ledger/changeGuide';
import {addToRollups, updateRollups} from '../rollups/updateRollups';
import type {Scope} from '../scope';
import {resolveGuideColumns} from './guideColumns';
import {saveProcedurePrices} from './procedurePrices';
import {readGuide} from './readGuide';
import {replaceItems} from './replaceItems';
import {calculateDueDate} from './submitGuide';

/** The version of a guide row that has been inserted but not yet saved through the ledger. */
const UNSAVED_VERSION = 0;

export const createGuide = (
  db: Connection,
  scope: Scope,
  input: CreateGuideInput,
): Guide => {
  const existing = findRecord(db, scope, 'guides', input.id);
  if (existing) {
    return readGuide(db, scope, existing.id);
  }
  const guideId = db.insertRow(
    `INSERT INTO guides (uuid, orgId, source, createdBy, updatedAt,
       agreementId, doctorId, companyId, attachmentId, number, payerNumber,
       patientName, patientCard, serviceDate, numberKey, payerNumberKey, searchText)
     VALUES (@uuid, @orgId, @source, @userId, @now,
       @agreementId, @doctorId, @companyId, @attachmentId, @number, @payerNumber,
       @patientName, @patientCard, @serviceDate, @numberKey, @payerNumberKey, @searchText)`,
    {
      ...scope,
      ...resolveGuideColumns(db, scope, input, null),
      uuid: input.id ?? createUuid(),
      source: input.source ?? (input.attachmentId ? 'photo' : 'manual'),
    },
  );
  addToRollups(db, [guideId]);
  return changeGuide(db, scope, guideId, UNSAVED_VERSION, ledger => {
    replaceItems(db, ledger, input.items);
    saveProcedurePrices(db, guideId, scope.now);
    ledger.pendingEvents.push({type: 'created'});
  });
};

export const updateGuide = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  input: UpdateGuideInput,
): Guide => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  return changeGuide(db, scope, guideId, input.version, ledger => {
    const columns = resolveGuideColumns(db, scope, input, guideId);
    const changesAgreement = columns.agreementId !== ledger.agreementId;
    if (changesAgreement && hasPostedMoney(calculateTotals(ledger))) {
      throw createFieldError('agreementId', 'agreement_fixed');
    }
    if (ledger.submittedOn !== null && input.serviceDate > ledger.submittedOn) {
      throw createFieldError('serviceDate', 'after_submission_date');
    }

    db.runStatement(
      `UPDATE guides SET agreementId = @agreementId, doctorId = @doctorId, companyId = @companyId,
         attachmentId = @attachmentId, number = @number, payerNumber = @payerNumber,
         patientName = @patientName, patientCard = @patientCard, serviceDate = @serviceDate,
         numberKey = @numberKey, payerNumberKey = @payerNumberKey, searchText = @searchText
       WHERE id = @guideId`,
      {...columns, guideId},
    );
    replaceItems(db, ledger, input.items);
    saveProcedurePrices(db, guideId, scope.now);
    if (changesAgreement && ledger.submittedOn !== null) {
      ledger.dueDate = calculateDueDate(db, guideId, ledger.submittedOn);
    }
    ledger.pendingEvents.push({type: 'edited'});
  });
};

export const deleteGuide = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  expectedVersion: number,
): void => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  assertDraft(loadLedgerAtVersion(db, guideId, expectedVersion));
  updateRollups(db, [guideId], () => {
    db.runStatement('DELETE FROM guides WHERE id = @guideId', {guideId});
  });
};
