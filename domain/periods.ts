import dayjs from 'dayjs';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthPeriod,
  type IsoDate,
  type Period,
} from './dates';

/** Stands for a period with no bounds. It consists of whole months. */
export const ALL_TIME: Period = {from: '1900-01-01', to: '2999-12-31'};

/**
 * Returns the like span before `period`. Months are compared with the preceding months, up to the
 * same day while the last one is in progress. Any other range is compared with as many days.
 */
export const getPreviousPeriod = (
  {from, to}: Period,
  today: IsoDate,
): Period => {
  const elapsedTo = from <= today && today < to ? today : to;
  const dayBefore = addDays(from, -1);
  const lastMonthEnd = getMonthPeriod(to).to;
  const isMonthly =
    from === getMonthPeriod(from).from && (to === lastMonthEnd || to === today);
  if (!isMonthly) {
    return {
      from: addDays(dayBefore, -countDaysBetween(from, elapsedTo)),
      to: dayBefore,
    };
  }
  const monthCount = dayjs(addDays(lastMonthEnd, 1)).diff(from, 'month');
  return {
    from: addMonths(from, -monthCount),
    to:
      elapsedTo === lastMonthEnd
        ? dayBefore
        : addMonths(elapsedTo, -monthCount),
  };
};

/** Splits `period` into the whole months that it contains and the partial months at its ends. */
export const splitByMonths = (
  period: Period,
): {wholeMonths: Period | null; partialMonths: Period[]} => {
  const from = addDays(getMonthPeriod(addDays(period.from, -1)).to, 1);
  const to = addDays(getMonthPeriod(addDays(period.to, 1)).from, -1);
  if (from > to) {
    return {wholeMonths: null, partialMonths: [period]};
  }
  const ends = [
    {from: period.from, to: addDays(from, -1)},
    {from: addDays(to, 1), to: period.to},
  ];
  return {
    wholeMonths: {from, to},
    partialMonths: ends.filter(end => end.from <= end.to),
  };
};

export const TREND_MONTH_COUNT = 12;

/** The whole months that the dashboard's trends cover. */
export const getTrendPeriod = ({to}: Period): Period =>
  getMonthPeriod(to, TREND_MONTH_COUNT);
