import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import {
  getDateInZone,
  isWholeMonths,
  type IsoDate,
  type Period,
} from '../../../domain/dates';
import type {Language} from '../../../domain/languages';

/** A date nearer to today than this is unambiguous without its year. */
const IMPLIED_YEAR_MONTH_COUNT = 6;

const capitalizeText = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const createDateFormatters = (language: Language, timeZone: string) => {
  const timeFormat = new Intl.DateTimeFormat(language, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
  });
  const formatWithPattern = (date: IsoDate, pattern: string) =>
    dayjs(date).locale(language.toLowerCase()).format(pattern);
  const isSameYear = (a: IsoDate, b: IsoDate) => dayjs(a).isSame(b, 'year');
  const isYearImplied = (date: IsoDate) => {
    const today = getDateInZone(new Date(), timeZone);
    return (
      isSameYear(date, today) ||
      Math.abs(dayjs(date).diff(today, 'month')) < IMPLIED_YEAR_MONTH_COUNT
    );
  };

  const formatDate = (date: IsoDate) => formatWithPattern(date, 'D MMM YYYY');
  /** Omits the year of a date in the current year or near today. */
  const formatShortDate = (date: IsoDate) =>
    isYearImplied(date) ? formatWithPattern(date, 'D MMM') : formatDate(date);
  const formatShortMonth = (date: IsoDate) =>
    capitalizeText(formatWithPattern(date, 'MMM'));
  const formatMonth = (date: IsoDate) =>
    capitalizeText(formatWithPattern(date, 'MMMM YYYY'));

  const formatMonthRange = ({from, to}: Period) => {
    if (dayjs(from).isSame(to, 'month')) {
      return formatMonth(from);
    }
    const fromYear = isSameYear(from, to)
      ? ''
      : formatWithPattern(from, ' YYYY');
    return `${formatShortMonth(from)}${fromYear} – ${formatShortMonth(to)} ${formatWithPattern(to, 'YYYY')}`;
  };

  const formatDayRange = ({from, to}: Period) => {
    if (from === to) {
      return formatShortDate(to);
    }
    if (dayjs(from).isSame(to, 'month')) {
      return `${formatWithPattern(from, 'D')}–${formatShortDate(to)}`;
    }
    return isSameYear(from, to)
      ? `${formatWithPattern(from, 'D MMM')} – ${formatShortDate(to)}`
      : `${formatDate(from)} – ${formatDate(to)}`;
  };

  const formatPeriod = (period: Period) =>
    isWholeMonths(period) ? formatMonthRange(period) : formatDayRange(period);

  return {
    formatDate,
    formatShortDate,
    formatMonth,
    formatShortMonth,
    formatPeriod,

    /** For use inside a sentence, where a single month is only its name. */
    formatInlinePeriod: (period: Period) =>
      isWholeMonths(period) && dayjs(period.from).isSame(period.to, 'month')
        ? formatWithPattern(period.from, 'MMMM')
        : formatPeriod(period),

    /** Formats an ISO 8601 timestamp in the organization's time zone. */
    formatDateTime: (timestamp: string) => {
      const instant = new Date(timestamp);
      return `${formatShortDate(getDateInZone(instant, timeZone))}, ${timeFormat.format(instant)}`;
    },
  };
};
