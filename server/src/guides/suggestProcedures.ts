import {
  filterProcedures,
  MAX_PROCEDURE_SUGGESTION_COUNT,
  type ProcedureSuggestion,
  type SuggestionQuery,
} from '../../../domain/api/suggestions';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import type {Scope} from '../scope';

type ProcedureRow = Omit<ProcedureSuggestion, 'unitPrice'> & {
  unitPrice: Cents | null;
};

// SQLite takes the bare `description` from the row that holds the max().
const SELECT_PROCEDURES = `
  SELECT latest.procedureCode, coalesce(nullif(own.description, ''), latest.description) AS description,
    own.unitPrice
  FROM (
    SELECT procedureCode, description, max(iif(description = '', '', usedAt)) AS describedAt
    FROM procedurePrices WHERE orgId = @orgId GROUP BY procedureCode
  ) latest
  LEFT JOIN procedurePrices own
    ON own.orgId = @orgId AND own.procedureCode = latest.procedureCode AND own.agreementId = @agreementId
  ORDER BY own.usedAt DESC, latest.describedAt DESC, latest.procedureCode`;

/** Suggests the procedures that match `q`: those of `agreementId` first, then the most recent. */
export const suggestProcedures = (
  db: Connection,
  scope: Scope,
  {q = '', agreementId}: SuggestionQuery,
): {items: ProcedureSuggestion[]} => {
  const rows = db.getRows<ProcedureRow>(SELECT_PROCEDURES, {
    orgId: scope.orgId,
    agreementId: agreementId
      ? getRecord(db, scope, 'agreements', agreementId).id
      : null,
  });
  return {
    items: filterProcedures(rows, q)
      .slice(0, MAX_PROCEDURE_SUGGESTION_COUNT)
      .map(row => ({
        ...row,
        unitPrice: row.unitPrice === null ? null : toMoney(row.unitPrice),
      })),
  };
};
