import {blurImage} from '../image/inkImage';
import type {Rectangle} from '../image/rectangle';
import {toDigit, type Alphabet} from '../ocr/alphabets';
import {searchTexts} from '../ocr/searchTexts';
import type {Frame} from '../ocr/textRecognizer';
import {cropLine} from '../page/cropLine';
import type {Page} from '../page/scanPage';
import {mergeReadings, type Reading} from '../reading';

/** Returns the value that `text` stands for, with a confidence below 1 when its format is unusual. */
export type Parser<Value> = (text: string) => Reading<Value> | undefined;

const MIN_CONFIDENCE = 0.002;
const MAX_CANDIDATE_COUNT = 8;
/** A misreading seldom repeats at another scale, so each value is read at several. */
const VARIANTS = [
  {padding: 0.33, stretch: 1, blur: 0.3},
  {padding: 0.22, stretch: 1.15, blur: 0.9},
  {padding: 0.55, stretch: 1.35, blur: 0.7},
];

const isClear = (frames: Frame[]) => {
  const [digits] = searchTexts(frames, toDigit);
  return digits.value !== '' && digits.confidence > 0.98;
};

/** Stops after the first variant when it is a clear number. */
export const recognizeVariants = async (
  {engine, image}: Page,
  area: Rectangle,
): Promise<Frame[][]> => {
  const variants: Frame[][] = [];
  for (const {padding, stretch, blur} of VARIANTS) {
    const line = await blurImage(cropLine(image, area, padding), blur);
    variants.push(await engine.recognizeText(line, stretch));
    if (isClear(variants[0])) {
      break;
    }
  }
  return variants;
};

/** Returns the values that `parseText` accepts, by their mean probability over `variants`. */
export const listCandidates = <Value>(
  variants: Frame[][],
  alphabet: Alphabet,
  parseText: Parser<Value>,
): Reading<Value>[] =>
  mergeReadings(
    variants
      .flatMap(frames => searchTexts(frames, alphabet))
      .flatMap(text => {
        const parsed = parseText(text.value);
        return parsed
          ? {
              value: parsed.value,
              confidence:
                (parsed.confidence * text.confidence) / variants.length,
            }
          : [];
      }),
  )
    .filter(({confidence}) => confidence > MIN_CONFIDENCE)
    .slice(0, MAX_CANDIDATE_COUNT);
