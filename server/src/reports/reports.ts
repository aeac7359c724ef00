import type {
  AgreementFigures,
  DoctorFigures,
  ProcedureFigures,
  Report,
} from '../../../domain/api/reports';
import type {Connection} from '../database/connection';
import {getProcedureDescription} from '../guides/procedurePrices';
import type {Filter} from '../rollups/dimensions';
import {
  ITEM_FACT,
  ITEM_PAYMENT_FACT,
  ITEM_REJECTION_FACT,
  PAYMENT_FACT,
  SUBMISSION_FACT,
} from '../rollups/facts';
import {sumFactBy} from '../rollups/sumFact';
import {buildReport} from './figures';

export const getAgreementLabel = (db: Connection, id: number) =>
  db.getRow<Pick<AgreementFigures, 'agreementId' | 'payerName'>>(
    'SELECT uuid AS agreementId, payerName FROM agreements WHERE id = @id',
    {id},
  );

const getDoctorLabel = (db: Connection, id: number) =>
  db.getRow<Pick<DoctorFigures, 'doctorId' | 'doctorName'>>(
    'SELECT uuid AS doctorId, name AS doctorName FROM doctors WHERE id = @id',
    {id},
  );

const getGuideReport = <Label>(
  db: Connection,
  filter: Filter,
  grouping: 'agreementId' | 'doctorId',
  getLabel: (db: Connection, id: number) => Label,
) =>
  buildReport(
    [
      sumFactBy(db, SUBMISSION_FACT, ['billed', 'rejected'], filter, grouping),
      sumFactBy(db, PAYMENT_FACT, ['received'], filter, grouping),
    ],
    id => getLabel(db, id),
  );

export const getAgreementReport = (
  db: Connection,
  filter: Filter,
): Report<AgreementFigures> =>
  getGuideReport(db, filter, 'agreementId', getAgreementLabel);

export const getDoctorReport = (
  db: Connection,
  filter: Filter,
): Report<DoctorFigures> =>
  getGuideReport(db, filter, 'doctorId', getDoctorLabel);

export const getProcedureReport = (
  db: Connection,
  filter: Filter,
): Report<ProcedureFigures> =>
  buildReport(
    [
      sumFactBy(db, ITEM_FACT, ['billed'], filter, 'key'),
      sumFactBy(db, ITEM_REJECTION_FACT, ['rejected'], filter, 'key'),
      sumFactBy(db, ITEM_PAYMENT_FACT, ['received'], filter, 'key'),
    ],
    procedureCode => ({
      procedureCode,
      description: getProcedureDescription(db, filter.orgId, procedureCode),
    }),
  );
