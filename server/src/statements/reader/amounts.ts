import type {DecimalMark} from '../../../../domain/api/statements';
import {AppError} from '../../../../domain/errors';
import type {Cents} from '../../../../domain/money';

const AMOUNT_PATTERNS: Record<DecimalMark, RegExp> = {
  ',': /^(\d{0,10}|[1-9]\d{0,2}(?:\.\d{3}){1,2})(?:,(\d+))?$/,
  '.': /^(\d{0,10}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d+))?$/,
};

/** Returns null when `text` is not an amount written with `decimalMark`. */
export const parseAmount = (
  text: string,
  decimalMark: DecimalMark,
): Cents | null => {
  const signed = text.replace(/[A-Z]{0,2}\p{Sc}|\s/giu, '');
  const negative = /^(?:-(.*)|(.*)-|\((.*)\))$/.exec(signed);
  const match = AMOUNT_PATTERNS[decimalMark].exec(
    negative ? negative.slice(1).join('') : signed,
  );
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

/** Infers the decimal mark from all of a file's amounts; `savedMark` applies when they do not tell. */
export const inferDecimalMark = (
  amounts: string[],
  savedMark: DecimalMark | undefined,
): DecimalMark => {
  const countReadable = (mark: DecimalMark) =>
    amounts.filter(text => parseAmount(text, mark) !== null).length;
  const commaAdvantage = countReadable(',') - countReadable('.');
  if (commaAdvantage !== 0) {
    return commaAdvantage > 0 ? ',' : '.';
  }
  const ambiguous = amounts.find(
    text => parseAmount(text, ',') !== parseAmount(text, '.'),
  );
  if (ambiguous && !savedMark) {
    throw new AppError('ambiguous_decimal_mark', {text: ambiguous});
  }
  return savedMark ?? ',';
};
