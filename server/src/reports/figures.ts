import type {Figure} from '../../../domain/api/reports';

const SUBMITTED_IN_PERIOD =
  'orgId = @orgId AND submittedOn BETWEEN @from AND @to';

/**
 * The definition of each figure, as a query of `(guideId, amount)` over the parameters `@orgId`,
 * `@from` and `@to`. The dashboard, the reports and the guide list all aggregate these queries.
 */
export const FIGURE_QUERIES: Record<Figure, string> = {
  billed: `SELECT id AS guideId, billedTotal AS amount FROM guides WHERE ${SUBMITTED_IN_PERIOD}`,
  rejected: `SELECT id AS guideId, rejectedTotal AS amount FROM guides
    WHERE ${SUBMITTED_IN_PERIOD} AND rejectedTotal > 0`,
  open: `SELECT id AS guideId, openTotal AS amount FROM guides
    WHERE orgId = @orgId AND submittedOn <= @to AND openTotal > 0`,
  received: `SELECT guideId, sum(amount) AS amount FROM payments
    WHERE orgId = @orgId AND paidOn BETWEEN @from AND @to AND voidedAt IS NULL GROUP BY guideId`,
};
