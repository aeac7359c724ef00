import type {MonthFigures, PayerBehavior} from '../../../domain/api/dashboard';
import {addMonths} from '../../../domain/dates';
import {calculateRate} from '../../../domain/money';
import {getTrendPeriod, TREND_MONTH_COUNT} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {toFigures} from '../reports/figures';
import type {Filter} from '../rollups/dimensions';
import {PAYMENT_FACT, SUBMISSION_FACT} from '../rollups/facts';
import {sumFactBy} from '../rollups/sumFact';
import {getLastStatementDate} from '../statements/statistics';

/** A month awaits statements while more than this share of its billing is open. */
const AWAITING_OPEN_SHARE = 0.1;

type AgreementRow = Pick<
  PayerBehavior,
  'agreementId' | 'payerName' | 'paymentTermDays'
> & {id: number};

const toTrendFilter = (filter: Filter): Filter => ({
  ...filter,
  ...getTrendPeriod(filter),
});

export const getMonthlyFigures = (
  db: Connection,
  filter: Filter,
): MonthFigures[] => {
  const trendFilter = toTrendFilter(filter);
  const billing = sumFactBy(
    db,
    SUBMISSION_FACT,
    ['billed', 'rejected', 'open'],
    trendFilter,
    'month',
  );
  const receipts = sumFactBy(
    db,
    PAYMENT_FACT,
    ['received'],
    trendFilter,
    'month',
  );

  return Array.from({length: TREND_MONTH_COUNT}, (_, index) => {
    const month = addMonths(trendFilter.from, index).slice(0, 'YYYY-MM'.length);
    const {billed = 0, rejected = 0, open = 0} = billing.get(month) ?? {};
    return {
      month,
      ...toFigures({billed, rejected, ...receipts.get(month)}),
      awaitingStatements: open > billed * AWAITING_OPEN_SHARE,
    };
  });
};

/** Lists the payers that billed or paid in the trend's months, largest billing first. */
export const getPayerBehaviors = (
  db: Connection,
  filter: Filter,
): PayerBehavior[] => {
  const trendFilter = toTrendFilter(filter);
  const billing = sumFactBy(
    db,
    SUBMISSION_FACT,
    ['billed', 'rejected'],
    trendFilter,
    'agreementId',
  );
  const delays = sumFactBy(
    db,
    PAYMENT_FACT,
    ['firstPaymentCount', 'firstPaymentDays'],
    trendFilter,
    'agreementId',
  );
  const getBilled = (id: number) => billing.get(id)?.billed ?? 0;

  return db
    .getRows<AgreementRow>(
      'SELECT id, uuid AS agreementId, payerName, paymentTermDays FROM agreements WHERE orgId = @orgId',
      filter,
    )
    .filter(({id}) => billing.has(id) || delays.has(id))
    .sort((a, b) => getBilled(b.id) - getBilled(a.id))
    .map(({id, ...agreement}) => {
      const {firstPaymentCount = 0, firstPaymentDays = 0} =
        delays.get(id) ?? {};
      return {
        ...agreement,
        daysToPay:
          firstPaymentCount === 0
            ? null
            : Math.round(firstPaymentDays / firstPaymentCount),
        rejectionRate: calculateRate(
          billing.get(id)?.rejected ?? 0,
          getBilled(id),
        ),
        lastStatementOn: getLastStatementDate(db, id),
      };
    });
};
