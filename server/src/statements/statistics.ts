import type {IsoDate} from '../../../domain/dates';
import type {Connection} from '../database/connection';
import type {Total} from '../lists/totals';
import type {Dimensions} from '../rollups/dimensions';

const SELECT_HELD_TOTAL = `
  SELECT count(*) AS count, coalesce(sum(abs(l.paidAmount) + abs(l.rejectedAmount)), 0) AS amount
  FROM importBatches b
  JOIN importLines l INDEXED BY heldImportLines ON l.batchId = b.id AND l.hold IS NOT NULL
  WHERE (@companyId IS NULL OR l.companyId = @companyId)`;

/** Sums the paid and rejected amounts, unsigned, of the lines that applied batches still hold. */
export const sumHeldLines = (db: Connection, dimensions: Dimensions): Total =>
  db.getRow(
    `${SELECT_HELD_TOTAL} AND b.orgId = @orgId AND b.status = 'applied'
       AND (@agreementId IS NULL OR b.agreementId = @agreementId)`,
    dimensions,
  );

/** Like sumHeldLines, for one batch that may also be a preview. */
export const sumBatchHeldLines = (
  db: Connection,
  batchId: number,
  companyId: number | null,
): Total =>
  db.getRow(
    `${SELECT_HELD_TOTAL} AND b.id = @batchId AND b.status <> 'discarded'`,
    {batchId, companyId},
  );

/** Returns the payment date of the agreement's latest applied statement. */
export const getLastStatementDate = (
  db: Connection,
  agreementId: number,
): IsoDate | null =>
  db.getRow<{paidOn: IsoDate | null}>(
    "SELECT max(paidOn) AS paidOn FROM importBatches WHERE agreementId = @agreementId AND status = 'applied'",
    {agreementId},
  ).paidOn;
