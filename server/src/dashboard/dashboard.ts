import type {Dashboard} from '../../../domain/api/dashboard';
import type {ReportQuery} from '../../../domain/api/reports';
import {toCents, toMoney} from '../../../domain/money';
import {getPreviousPeriod} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {toFigures} from '../reports/figures';
import {getTopReasons} from '../reports/reasons';
import {
  getAgreementLabel,
  getAgreementReport,
  getDoctorReport,
  getProcedureReport,
} from '../reports/reports';
import {resolveFilter, toOpenFilter, type Filter} from '../rollups/dimensions';
import {PAYMENT_FACT, SUBMISSION_FACT} from '../rollups/facts';
import {sumFact, sumFactBy} from '../rollups/sumFact';
import type {Scope} from '../scope';
import {getOpenFigures} from './aging';
import {getAttention} from './attention';
import {getMonthlyFigures, getPayerBehaviors} from './trend';

const TOP_COUNT = 5;

/** The by-agreement report, extended with Open and with the agreements that only have open money. */
const getAgreementFigures = (
  db: Connection,
  filter: Filter,
): Dashboard['byAgreement'] => {
  const rowsById = new Map(
    getAgreementReport(db, filter).rows.map(row => [
      row.agreementId,
      {...row, open: toMoney(0)},
    ]),
  );
  for (const [id, {open}] of sumFactBy(
    db,
    SUBMISSION_FACT,
    ['open'],
    toOpenFilter(filter),
    'agreementId',
  )) {
    if (open > 0) {
      const label = getAgreementLabel(db, id);
      const row = rowsById.get(label.agreementId) ?? {
        ...label,
        ...toFigures({}),
      };
      rowsById.set(label.agreementId, {...row, open: toMoney(open)});
    }
  }
  return [...rowsById.values()];
};

const getBreakdown = (
  db: Connection,
  filter: Filter,
): Dashboard['breakdown'] => ({
  topProcedures: getProcedureReport(db, filter)
    .rows.filter(row => toCents(row.rejected) > 0)
    .sort((a, b) => toCents(b.rejected) - toCents(a.rejected))
    .slice(0, TOP_COUNT),
  byDoctor: getDoctorReport(db, filter).rows,
});

export const getDashboard = (
  db: Connection,
  scope: Scope,
  query: ReportQuery,
): Dashboard => {
  const filter = resolveFilter(db, scope, query);
  const previousPeriod = getPreviousPeriod(query, scope.today);
  const billing = sumFact(
    db,
    SUBMISSION_FACT,
    ['count', 'billed', 'rejected', 'recovered', 'netLoss', 'open', 'settled'],
    filter,
  );
  const receipts = sumFact(db, PAYMENT_FACT, ['received'], filter);
  const previousReceipts = sumFact(db, PAYMENT_FACT, ['received'], {
    ...filter,
    ...previousPeriod,
  });

  return {
    today: scope.today,
    hasGuides:
      db.findRow(
        'SELECT id FROM guides WHERE orgId = @orgId LIMIT 1',
        scope,
      ) !== undefined,
    ...toFigures({...billing, ...receipts}),
    ...getOpenFigures(db, filter, scope.today),
    billedCount: billing.count,
    recovered: toMoney(billing.recovered),
    netLoss: toMoney(billing.netLoss),
    previous: {...previousPeriod, received: toMoney(previousReceipts.received)},
    billing: {
      received: toMoney(billing.settled),
      open: toMoney(billing.open),
      rejected: toMoney(billing.rejected),
    },
    attention: getAttention(db, scope, query),
    byAgreement: getAgreementFigures(db, filter),
    monthly: getMonthlyFigures(db, filter),
    topReasons: getTopReasons(db, filter, TOP_COUNT),
    payers: getPayerBehaviors(db, filter),
    breakdown: query.agreementId ? getBreakdown(db, filter) : undefined,
  };
};
