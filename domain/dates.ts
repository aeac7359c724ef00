import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date formatted as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

/** A date range that includes both ends. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

const createFormatter = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });

export const isTimeZone = (timeZone: string): boolean => {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
};

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export const getDateInZone = (instant: Date, timeZone: string): IsoDate => {
  const formatter =
    formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
};

export const addDays = (date: IsoDate, dayCount: number): IsoDate =>
  dayjs.utc(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);

export const addMonths = (date: IsoDate, monthCount: number): IsoDate =>
  dayjs.utc(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);

export const countDaysBetween = (from: IsoDate, to: IsoDate): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Returns the `monthCount` whole months that end with the month of `date`. */
export const getMonthPeriod = (date: IsoDate, monthCount = 1): Period => ({
  from: dayjs
    .utc(date)
    .startOf('month')
    .subtract(monthCount - 1, 'month')
    .format(ISO_DATE_FORMAT),
  to: dayjs.utc(date).endOf('month').format(ISO_DATE_FORMAT),
});

export const isWholeMonths = ({from, to}: Period): boolean =>
  from === getMonthPeriod(from).from && to === getMonthPeriod(to).to;

export const isSamePeriod = (a: Period, b: Period): boolean =>
  a.from === b.from && a.to === b.to;
