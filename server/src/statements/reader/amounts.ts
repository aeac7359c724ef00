import type {DecimalMark} from '../../../../domain/api/statements';
import type {Cents} from '../../../../domain/money';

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

/** Returns null when the trimmed cell `text` is not an amount written with `decimalMark`. */
export const parseAmount = (
  text: string,
  decimalMark: DecimalMark,
): Cents | null => {
  if (text.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  const signed = removeCurrency(text.replace(/[−–—]/g, '-'));
  if (text === '' || /^-+$/.test(signed)) {
    return 0;
  }
  const negative = /^(?:-(.*)|(.*)-|\((.*)\))$/.exec(signed);
  const unsigned = negative
    ? negative.slice(1).join('')
    : signed.replace(/^\+/, '');
  const match = NUMBER_PATTERNS[decimalMark].exec(unsigned.trim());
  if (!match) {
    return null;
  }
  const [, units, fraction = ''] = match;
  const tenthsOfCent = Number(
    units.replace(/\D/g, '') + fraction.padEnd(3, '0').slice(0, 3),
  );
  const cents = Math.floor((tenthsOfCent + 5) / 10);
  return negative && cents > 0 ? -cents : cents;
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
  const distinctAmounts = [...new Set(amounts)];
  const countReadable = (mark: DecimalMark) =>
    distinctAmounts.filter(text => parseAmount(text, mark) !== null).length;
  const commaAdvantage = countReadable(',') - countReadable('.');
  if (commaAdvantage === 0) {
    return undefined;
  }
  return commaAdvantage > 0 ? ',' : '.';
};
