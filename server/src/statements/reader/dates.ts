import {dateSchema} from '../../../../domain/api/common';
import {addDays, type IsoDate} from '../../../../domain/dates';
import {normalizeText} from '../../../../domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^mar/,
  /^a[bp]r/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^(ago|aug)/,
  /^se[pt]/,
  /^o[cu]t/,
  /^nov/,
  /^de[cz]/,
];
const TIME_SUFFIX = /(,? |t)\d{1,2}:\d{2}.*$/;

/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = '1899-12-30';

const buildDate = (
  year: string,
  month: string,
  day: string,
): IsoDate | null => {
  const monthIndex = MONTH_PATTERNS.findIndex(pattern => pattern.test(month));
  const date = [
    year.length === 2 ? `20${year}` : year,
    (monthIndex === -1 ? month : String(monthIndex + 1)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return dateSchema.safeParse(date).data ?? null;
};

/** Returns null when `text` is not a date. `order` applies only where the date is all digits and ends in its year. */
export const parseDate = (text: string, order: DateOrder): IsoDate | null => {
  const date = normalizeText(text).replace(TIME_SUFFIX, '');
  if (/^[45]\d{4}([.,]\d+)?$/.test(date)) {
    return addDays(SERIAL_EPOCH, Number(date.slice(0, 5)));
  }
  const compact =
    /^(20\d\d)([01]\d)(\d\d)$/.exec(date) ??
    /^(\d\d)(\d\d)(20\d\d)$/.exec(date);
  const parts =
    compact?.slice(1) ?? date.replaceAll(' de ', ' ').split(/[-/., ]+/);
  if (parts.length !== 3) {
    return null;
  }
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  const isMonthFirst =
    /\D/.test(first) || (order === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst
    ? buildDate(third, first, second)
    : buildDate(third, second, first);
};

/** Parses a column's `texts` in the order under which more of them are dates, day first on a tie. */
export const parseDateColumn = (
  texts: string[],
): Map<string, IsoDate | null> => {
  const distinctTexts = [...new Set(texts)];
  const countReadable = (order: DateOrder) =>
    distinctTexts.filter(text => parseDate(text, order) !== null).length;
  const columnOrder =
    countReadable('monthFirst') > countReadable('dayFirst')
      ? 'monthFirst'
      : 'dayFirst';
  return new Map(
    distinctTexts.map(text => [text, parseDate(text, columnOrder)]),
  );
};
