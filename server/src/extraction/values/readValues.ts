import type {IsoDate} from '../../../../domain/dates';
import type {Cents} from '../../../../domain/money';
import {getHeight, getWidth, type Rectangle} from '../image/rectangle';
import type {Form} from '../labels/recognizeForm';
import {
  toDigit,
  toIdentifierCharacter,
  toLatinCharacter,
  toMoneyCharacter,
} from '../ocr/alphabets';
import {decodeFrames, joinGlyphs} from '../ocr/decodeFrames';
import type {Frame} from '../ocr/textRecognizer';
import {DOUBTFUL_CONFIDENCE, isReliable, type Reading} from '../reading';
import {parseEnglishDate, parseTissDate} from './parseDates';
import {
  createFixedLengthParser,
  parseAmount,
  parseIdentifier,
  parseQuantity,
} from './parseNumbers';
import {listCandidates, recognizeVariants} from './readCandidates';

/** Returns the values that `area` may hold, from the likeliest. */
export type ValueReader<Value> = (
  form: Form,
  area: Rectangle,
) => Promise<Reading<Value>[]>;

const ANS_REGISTRY_LENGTH = 6;
const TUSS_CODE_LENGTH = 8;

/** Whether the line clearly has inner punctuation, or a letter that does not resemble 0 or 1. */
const hasNonDigits = (frames: Frame[]) => {
  const clearGlyphs = decodeFrames(frames, toIdentifierCharacter).filter(
    ({probability}) => probability > 0.8,
  );
  return /[A-HJKM-NP-Z]|\w[./-]\w/.test(joinGlyphs(clearGlyphs));
};

export const readIdentifier = async (
  form: Form,
  area: Rectangle,
  parseText = parseIdentifier,
) => {
  const variants = await recognizeVariants(form, area);
  const isAlphanumeric =
    variants.filter(hasNonDigits).length > variants.length / 2;
  return listCandidates(
    variants,
    isAlphanumeric ? toIdentifierCharacter : toDigit,
    parseText,
  );
};

export const readAnsRegistry: ValueReader<string> = async (form, area) =>
  listCandidates(
    await recognizeVariants(form, area),
    toDigit,
    createFixedLengthParser(ANS_REGISTRY_LENGTH),
  );

export const readProcedureCode: ValueReader<string> = (form, area) =>
  readIdentifier(
    form,
    area,
    form.isBrazilian
      ? createFixedLengthParser(TUSS_CODE_LENGTH)
      : parseIdentifier,
  );

export const readDate: ValueReader<IsoDate> = async (form, area) => {
  const variants = await recognizeVariants(form, area);
  return form.isBrazilian
    ? listCandidates(variants, toDigit, parseTissDate)
    : listCandidates(variants, toLatinCharacter, parseEnglishDate);
};

export const readQuantity: ValueReader<number> = async (form, area) => {
  const candidates = listCandidates(
    await recognizeVariants(form, area),
    toMoneyCharacter,
    parseQuantity,
  );
  // The model reads a lone blurred digit poorly, but only a 1 is this narrow.
  const isBlurredOne =
    !isReliable(candidates[0]) && getWidth(area) <= getHeight(area) / 2;
  return isBlurredOne
    ? [{value: 1, confidence: DOUBTFUL_CONFIDENCE}]
    : candidates;
};

export const readAmount: ValueReader<Cents> = async (form, area) =>
  listCandidates(await recognizeVariants(form, area), toMoneyCharacter, text =>
    parseAmount(text, form.isBrazilian),
  );
