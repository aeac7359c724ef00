import {MAX_CENTS, type Cents} from '../../../../domain/money';
import type {Reading} from '../reading';
import type {Parser} from './readCandidates';

const UNUSUAL_FORMAT_CONFIDENCE = 0.3;

export const parseIdentifier: Parser<string> = text => {
  const value = text.replace(/^\W+|\W+$/g, '');
  return /\d.*\d/.test(value) && value.length <= 30
    ? {value, confidence: 1}
    : undefined;
};

/** Returns a parser for identifiers that normally have `length` characters. */
export const createFixedLengthParser =
  (length: number): Parser<string> =>
  text => {
    const identifier = parseIdentifier(text);
    return identifier && identifier.value.length !== length
      ? {value: identifier.value, confidence: UNUSUAL_FORMAT_CONFIDENCE / 10}
      : identifier;
  };

/** Accepts "2", "002" and "2.00". Every decimal separator in `text` is a point. */
export const parseQuantity: Parser<number> = text => {
  const value = Number(/^\.?(\d{1,4})(\.0*)?$/.exec(text)?.[1]);
  return value >= 1 && value <= 999 ? {value, confidence: 1} : undefined;
};

/**
 * Every separator in `text` is a point. With `hasImpliedDecimals`, an amount without a decimal
 * separator ends in cents: TISS forms always print them, and the comma is easily lost.
 */
export const parseAmount = (
  text: string,
  hasImpliedDecimals: boolean,
): Reading<Cents> | undefined => {
  const digits = text.replace(/\./g, '');
  const number = Number(digits);
  if (!digits || number * 100 > MAX_CENTS) {
    return undefined;
  }
  if (/\d\.+\d\d\.?$/.test(text)) {
    return {value: number, confidence: 1};
  }
  if (/\d\.\d$/.test(text)) {
    return {value: number * 10, confidence: UNUSUAL_FORMAT_CONFIDENCE};
  }
  return {
    value: hasImpliedDecimals && digits.length > 2 ? number : number * 100,
    confidence: 0.7,
  };
};
