import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthPeriod,
} from '../../domain/dates';
import {calculateRate, sumBy, toCents, toMoney} from '../../domain/money';

// Every figure as a plain sum over full guides, independent of the server's SQL and rollups.

export const sumField = (records, field) =>
  toMoney(sumBy(records, record => toCents(record[field])));

const getTotal = (records, field) => ({
  count: records.length,
  amount: sumField(records, field),
});
const isWithin = (date, {from, to}) =>
  date !== null && from <= date && date <= to;
const getLiveEntries = (guides, kind) =>
  guides.flatMap(guide => guide[kind]).filter(entry => !entry.voidedAt);
const selectSubmitted = (guides, period) =>
  guides.filter(guide => isWithin(guide.submittedOn, period));
const selectOpen = (guides, to) =>
  selectSubmitted(guides, {from: '', to}).filter(
    guide => guide.openTotal !== '0.00',
  );

export const getExpectedFigures = (guides, period) => {
  const billed = sumField(selectSubmitted(guides, period), 'billedTotal');
  const rejected = sumField(selectSubmitted(guides, period), 'rejectedTotal');
  const received = sumField(
    getLiveEntries(guides, 'payments').filter(payment =>
      isWithin(payment.paidOn, period),
    ),
    'amount',
  );
  return {
    billed,
    rejected,
    received,
    rejectionRate: calculateRate(toCents(rejected), toCents(billed)),
  };
};

export const getExpectedOpen = (guides, period) =>
  sumField(selectOpen(guides, period.to), 'openTotal');

export const getExpectedDashboard = (guides, period, today) => {
  const submitted = selectSubmitted(guides, period);
  const rejections = getLiveEntries(submitted, 'rejections');
  const sumOpenByDaysLate = (min, max) =>
    sumField(
      selectOpen(guides, period.to).filter(guide =>
        isWithin(guide.dueDate, {
          from: addDays(today, -max),
          to: addDays(today, -min),
        }),
      ),
      'openTotal',
    );
  const settledCents = sumBy(
    submitted,
    guide => toCents(guide.receivedTotal) - toCents(guide.overpaidTotal),
  );

  return {
    ...getExpectedFigures(guides, period),
    billedCount: submitted.length,
    open: getExpectedOpen(guides, period),
    openCount: selectOpen(guides, period.to).length,
    late: sumOpenByDaysLate(1, 999),
    recovered: sumField(submitted, 'recoveredTotal'),
    netLoss: sumField(submitted, 'netLoss'),
    billing: {
      received: toMoney(settledCents),
      open: sumField(submitted, 'openTotal'),
      rejected: sumField(rejections, 'amount'),
    },
    aging: {
      notDue: sumOpenByDaysLate(-999, 0),
      days1To30: sumOpenByDaysLate(1, 30),
      days31To60: sumOpenByDaysLate(31, 60),
      days61To90: sumOpenByDaysLate(61, 90),
      over90: sumOpenByDaysLate(91, 999),
    },
    due: {
      next30Days: sumOpenByDaysLate(-30, 0),
      next60Days: sumOpenByDaysLate(-60, 0),
    },
    attention: {
      rejectionsToDispute: getTotal(
        getLiveEntries(guides, 'rejections').filter(
          ({state}) => state === 'pending',
        ),
        'amount',
      ),
      latePayments: getTotal(
        selectOpen(guides, today).filter(guide => guide.overdue),
        'openTotal',
      ),
      wonUnpaid: getTotal(
        guides.filter(guide => guide.wonUnpaidTotal !== '0.00'),
        'wonUnpaidTotal',
      ),
      drafts: getTotal(
        guides.filter(guide => guide.status === 'draft'),
        'billedTotal',
      ),
    },
    monthly: Array.from({length: 12}, (_, index) =>
      getExpectedFigures(
        guides,
        getMonthPeriod(addMonths(period.to, index - 11)),
      ),
    ),
    // The random histories have one coded reason and one uncoded reason.
    topReasons: [
      rejections.filter(({reasonCode}) => reasonCode),
      rejections.filter(({reasonCode}) => !reasonCode),
    ]
      .filter(group => group.length > 0)
      .map(group => getTotal(group, 'amount'))
      .sort((a, b) => toCents(b.amount) - toCents(a.amount)),
  };
};

export const getExpectedDaysToPay = (guides, period) => {
  const delays = guides.flatMap(guide => {
    const [firstPaidOn = null] = getLiveEntries([guide], 'payments')
      .map(payment => payment.paidOn)
      .sort();
    return isWithin(firstPaidOn, getMonthPeriod(period.to, 12))
      ? [Math.max(0, countDaysBetween(guide.submittedOn, firstPaidOn))]
      : [];
  });
  return delays.length === 0
    ? null
    : Math.round(sumBy(delays, days => days) / delays.length);
};
