import type {DecimalMark} from '../../../../domain/api/statements';
import {sumBy, type Cents} from '../../../../domain/money';

const MAX_AMOUNT_LENGTH = 50;

const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|${Intl.supportedValuesOf('currency').join('|')})`;
const LEADING_CURRENCY = new RegExp(`^([-+(]?)\\s*${CURRENCY}`, 'iu');
const TRAILING_CURRENCY = new RegExp(`${CURRENCY}\\s*([-)]?)$`, 'iu');

/** Captures the units, with any thousands separators, and the fraction. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  ',': /^(?=.*\d)(0*\d{0,10}|[1-9]\d{0,2}(?:[.\s'’]\d{3}){1,2})(?:,(\d+))?$/,
  '.': /^(?=.*\d)(0*\d{0,10}|[1-9]\d{0,2}(?:[,\s'’]\d{3}){1,2})(?:\.(\d+))?$/,
};

const removeCurrency = (text: string) =>
  /[\p{L}\p{Sc}]/u.test(text)
    ? text
        .replace(LEADING_CURRENCY, '$1')
        .replace(TRAILING_CURRENCY, '$1')
        .trim()
    : text;

/** Separates the number in `text` from its sign and currency. An empty or dashed cell is 0. */
const splitSign = (text: string): {digits: string; isNegative: boolean} => {
  if (/^[\d.,]+$/.test(text)) {
    return {digits: text, isNegative: false};
  }
  const signed = removeCurrency(text.replace(/[−–—]/g, '-'));
  if (text === '' || /^-+$/.test(signed)) {
    return {digits: '0', isNegative: false};
  }
  const negative = /^(?:-(.*)|(.*)-|\((.*)\))$/.exec(signed);
  const unsigned = negative
    ? negative.slice(1).join('')
    : signed.replace(/^\+/, '');
  return {digits: unsigned.trim(), isNegative: negative !== null};
};

/** Returns null when the trimmed cell `text` is not an amount written with `decimalMark`. */
export const parseAmount = (
  text: string,
  decimalMark: DecimalMark,
): Cents | null => {
  if (text.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  const {digits, isNegative} = splitSign(text);
  const match = NUMBER_PATTERNS[decimalMark].exec(digits);
  if (!match) {
    return null;
  }
  const [, units, fraction = ''] = match;
  const tenthsOfCent = Number(
    units.replace(/\D/g, '') + fraction.padEnd(3, '0').slice(0, 3),
  );
  const cents = Math.floor((tenthsOfCent + 5) / 10);
  return isNegative && cents > 0 ? -cents : cents;
};

export const isAmount = (text: string): boolean =>
  parseAmount(text, ',') !== null || parseAmount(text, '.') !== null;

/** Tells whether `text`, such as "3.000", is a different amount under each decimal mark. */
export const isAmbiguousAmount = (text: string): boolean => {
  const withComma = parseAmount(text, ',');
  const withPoint = parseAmount(text, '.');
  return withComma !== null && withPoint !== null && withComma !== withPoint;
};

/** Returns the decimal mark under which more of `amounts` are readable, if there is one. */
export const inferDecimalMark = (
  amounts: string[],
): DecimalMark | undefined => {
  const commaAdvantage = sumBy(
    [...new Set(amounts)].filter(text => text.length <= MAX_AMOUNT_LENGTH),
    text => {
      const {digits} = splitSign(text);
      return (
        Number(NUMBER_PATTERNS[','].test(digits)) -
        Number(NUMBER_PATTERNS['.'].test(digits))
      );
    },
  );
  if (commaAdvantage === 0) {
    return undefined;
  }
  return commaAdvantage > 0 ? ',' : '.';
};
