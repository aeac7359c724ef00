import type {Connection} from '../database/connection';

/** Records the guide's items as the latest description and price of their procedures. */
export const saveProcedurePrices = (
  db: Connection,
  guideId: number,
  now: string,
): void => {
  db.runStatement(
    `INSERT INTO procedurePrices (orgId, procedureCode, agreementId, description, unitPrice, usedAt)
     SELECT g.orgId, i.procedureCode, g.agreementId, i.description, i.unitPrice, @now
     FROM guides g JOIN guideItems i ON i.guideId = g.id WHERE g.id = @guideId
     ON CONFLICT DO UPDATE SET unitPrice = excluded.unitPrice, usedAt = excluded.usedAt,
       description = coalesce(nullif(excluded.description, ''), description)`,
    {guideId, now},
  );
};

/** Returns the description last used with `procedureCode`, or an empty string. */
export const getProcedureDescription = (
  db: Connection,
  orgId: number,
  procedureCode: string,
): string =>
  db.findRow<{description: string}>(
    `SELECT description FROM procedurePrices
     WHERE orgId = @orgId AND procedureCode = @procedureCode AND description <> ''
     ORDER BY usedAt DESC LIMIT 1`,
    {orgId, procedureCode},
  )?.description ?? '';
