import type {GuideSummary} from '../../../domain/api/guides';
import {isOverdue} from '../../../domain/ledger/status';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';

type TotalColumn =
  | 'billedTotal'
  | 'receivedTotal'
  | 'rejectedTotal'
  | 'recoveredTotal'
  | 'openTotal'
  | 'wonUnpaidTotal';

type GuideSummaryRow = Omit<
  GuideSummary,
  TotalColumn | 'orgId' | 'netLoss' | 'overdue'
> &
  Record<TotalColumn, Cents>;

const SELECT_SUMMARY = `
  SELECT g.uuid AS id, g.number, g.payerNumber, g.patientName, g.patientCard, g.serviceDate, g.status,
    g.billedTotal, g.receivedTotal, g.rejectedTotal, g.recoveredTotal, g.openTotal, g.wonUnpaidTotal,
    g.submittedAt, g.submittedOn, g.dueDate, g.source, g.updatedAt, g.version,
    agreement.uuid AS agreementId, agreement.payerName AS agreementName,
    doctor.uuid AS doctorId, doctor.name AS doctorName,
    company.uuid AS companyId, company.name AS companyName,
    attachment.uuid AS attachmentId, attachment.mediaKey, creator.subject AS createdBy
  FROM guides g
  JOIN agreements agreement ON agreement.id = g.agreementId
  JOIN doctors doctor ON doctor.id = g.doctorId
  JOIN users creator ON creator.id = g.createdBy
  LEFT JOIN companies company ON company.id = g.companyId
  LEFT JOIN attachments attachment ON attachment.id = g.attachmentId
  WHERE g.id = @guideId`;

export const readGuideSummary = (
  db: Connection,
  scope: Scope,
  guideId: number,
): GuideSummary => {
  const row = db.getRow<GuideSummaryRow>(SELECT_SUMMARY, {guideId});
  return {
    ...row,
    orgId: scope.orgUuid,
    billedTotal: toMoney(row.billedTotal),
    receivedTotal: toMoney(row.receivedTotal),
    rejectedTotal: toMoney(row.rejectedTotal),
    recoveredTotal: toMoney(row.recoveredTotal),
    openTotal: toMoney(row.openTotal),
    wonUnpaidTotal: toMoney(row.wonUnpaidTotal),
    netLoss: toMoney(row.rejectedTotal - row.recoveredTotal),
    overdue: isOverdue(row, scope.today),
  };
};
