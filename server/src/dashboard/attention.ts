import {DEADLINE_WARNING_DAYS, getDueRange} from '../../../domain/aging';
import type {Attention} from '../../../domain/api/dashboard';
import type {GuideFilter, ListFilter} from '../../../domain/api/lists';
import {addDays} from '../../../domain/dates';
import type {Connection} from '../database/connection';
import {buildGuideSelection} from '../lists/guideSelection';
import {sumGuides} from '../lists/guideTotal';
import {toListTotal, type Total} from '../lists/totals';
import {
  buildDimensionCondition,
  resolveFilter,
  type Dimensions,
} from '../rollups/dimensions';
import type {Scope} from '../scope';
import {sumHeldLines} from '../statements/statistics';

const sumPendingRejections = (
  db: Connection,
  {today}: Scope,
  dimensions: Dimensions,
) => {
  const row = db.getRow<Total & {expiringCount: number}>(
    `SELECT count(*) AS count, coalesce(sum(f.amount), 0) AS amount,
       count(*) FILTER (WHERE f.disputeDeadline BETWEEN @today AND @lastExpiringDate) AS expiringCount
     FROM rejections f INDEXED BY rejectionsByState
     WHERE ${buildDimensionCondition(dimensions)} AND f.state = 'pending'`,
    {
      ...dimensions,
      today,
      lastExpiringDate: addDays(today, DEADLINE_WARNING_DAYS),
    },
  );
  return {...toListTotal(row), expiringCount: row.expiringCount};
};

export const getAttention = (
  db: Connection,
  scope: Scope,
  {agreementId, companyId}: ListFilter,
): Attention => {
  const dimensions = resolveFilter(db, scope, {agreementId, companyId});
  const getGuideListTotal = (guideFilter: GuideFilter) => {
    const query = {...guideFilter, agreementId, companyId};
    return toListTotal(
      sumGuides(db, query, buildGuideSelection(db, scope, query)),
    );
  };
  return {
    rejectionsToDispute: sumPendingRejections(db, scope, dimensions),
    latePayments: getGuideListTotal({
      basis: 'open',
      ...getDueRange('late', scope.today),
    }),
    wonUnpaid: getGuideListTotal({basis: 'wonUnpaid'}),
    drafts: getGuideListTotal({status: 'draft'}),
    heldLines: toListTotal(sumHeldLines(db, dimensions)),
  };
};
