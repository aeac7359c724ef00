import {dateSchema} from '../../../../domain/api/common';
import type {IsoDate} from '../../../../domain/dates';
import {markDoubtful} from '../reading';
import type {Parser} from './readCandidates';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const createDate = (year = '', month = '', day = '') => {
  const value = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return value.startsWith('20') && dateSchema.safeParse(value).success
    ? {value, confidence: 1}
    : undefined;
};

/** Parses the digits DDMMYYYY or DDMMYY. A row number may precede the first form, and a time follow it. */
export const parseTissDate: Parser<IsoDate> = digits => {
  const [, day, month, year] =
    /^\d??(\d\d)(\d\d)(20\d\d)(?:\d{4}|\d{6})?$/.exec(digits) ??
    /^(\d\d)(\d\d)(\d\d)$/.exec(digits) ??
    [];
  return createDate(year, month, day);
};

/** A numeric date that is valid in both orders is read month first, and is doubtful. */
export const parseEnglishDate: Parser<IsoDate> = text => {
  const compact = text.toLowerCase().replace(/ /g, '');
  const monthIndex = MONTH_NAMES.findIndex(name => compact.includes(name));
  if (monthIndex >= 0) {
    const [, day, year] = /^\D*(\d\d?)\D*(\d{4})\D*$/.exec(compact) ?? [];
    return createDate(year, String(monthIndex + 1), day);
  }
  const [, first, second, third] =
    /^\D*(\d{4}|\d\d?)\D(\d\d?)\D(\d{4}|\d\d)\D*$/.exec(compact) ?? [];
  if (first?.length === 4) {
    return createDate(first, second, third);
  }
  const monthFirst = createDate(third, first, second);
  const dayFirst = createDate(third, second, first);
  return monthFirst && dayFirst && monthFirst.value !== dayFirst.value
    ? markDoubtful(monthFirst)
    : (monthFirst ?? dayFirst);
};
