import {sumBy} from '../../../../domain/money';
import {fromSharp, toSharp} from '../image/inkImage';
import type {Rectangle} from '../image/rectangle';
import {toLatinCharacter} from '../ocr/alphabets';
import {decodeFrames, joinGlyphs} from '../ocr/decodeFrames';
import {cropLine} from '../page/cropLine';
import type {Page} from '../page/scanPage';
import {CONFIRMED_CONFIDENCE, DOUBTFUL_CONFIDENCE} from '../reading';
import {findMaximum} from '../statistics';
import {alignWords, countDifferences} from './alignWords';
import {
  chooseNameSpelling,
  chooseWordSpelling,
  type Spelling,
  type WordReadings,
} from './chooseSpelling';
import {recognizeVariants} from './readCandidates';
import type {ValueReader} from './readValues';

const TESSERACT_LINE_HEIGHTS = [48, 36, 64];
const MAX_TEXT_LENGTH = 120;
/** Text whose PP-OCR readings differ by more than this share of their characters is illegible. */
const MAX_VARIANT_DIFFERENCE_RATE = 0.2;
/** A Tesseract reading that differs more than this from the PP-OCR readings is ignored. */
const MAX_DIFFERENCE_RATE = 0.6;

const readWithTesseract = async ({engine, image}: Page, area: Rectangle) => {
  const line = cropLine(image, area, 0.5);
  const texts: string[] = [];
  for (const height of TESSERACT_LINE_HEIGHTS) {
    texts.push(
      await engine.recognizePortuguese(
        await fromSharp(toSharp(line).resize({height})),
      ),
    );
    if (texts[0] === texts[1]) {
      break;
    }
  }
  return texts;
};

const readWithPaddle = async (page: Page, area: Rectangle) =>
  (await recognizeVariants(page, area)).map(frames =>
    joinGlyphs(decodeFrames(frames, toLatinCharacter)),
  );

const createTextReader =
  (
    cleanText: (text: string) => string,
    chooseSpelling: (readings: WordReadings) => Spelling,
  ): ValueReader<string> =>
  async (form, area) => {
    const [tesseract, paddle] = (
      await Promise.all([
        readWithTesseract(form, area),
        readWithPaddle(form, area),
      ])
    ).map(texts => texts.map(cleanText).filter(text => /\p{L}{2}/u.test(text)));
    const getDifferenceRate = (text: string) =>
      sumBy(paddle, other => countDifferences(text, other)) /
      paddle.join('').length;
    // PP-OCR drops spaces, so the closest Tesseract reading supplies the word boundaries.
    const legible = tesseract.filter(
      text => getDifferenceRate(text) <= MAX_DIFFERENCE_RATE,
    );
    const closest = findMaximum(
      legible.length > 0 ? legible : paddle,
      text => -getDifferenceRate(text),
    );
    const words = closest?.match(/\S+/g);
    if (
      !words ||
      paddle.every(
        text => getDifferenceRate(text) > MAX_VARIANT_DIFFERENCE_RATE,
      )
    ) {
      return [];
    }
    const paddleWords = paddle.map(text => alignWords(text, words));
    const tesseractWords = legible.map(text => alignWords(text, words));
    const spellings = words
      .map((_, index) =>
        chooseSpelling({
          paddle: paddleWords.map(parts => parts[index]),
          tesseract: tesseractWords.map(parts => parts[index]),
        }),
      )
      .filter(({text}) => text);
    return [
      {
        value: spellings
          .map(({text}) => text)
          .join(' ')
          .slice(0, MAX_TEXT_LENGTH),
        confidence: spellings.every(({isConfirmed}) => isConfirmed)
          ? CONFIRMED_CONFIDENCE
          : DOUBTFUL_CONFIDENCE,
      },
    ];
  };

const cleanName = (text: string) =>
  text
    .replace(/[^\p{L} .,'&-]/gu, '')
    .replace(/^\P{L}+|\P{L}+$/gu, '')
    .replace(/(?<=\p{Ll}{3})(?=\p{Lu}\p{Ll})/gu, ' ');

export const readName = createTextReader(cleanName, chooseNameSpelling);

export const readDescription = createTextReader(
  text => text.replace(/[|_]/g, ''),
  chooseWordSpelling,
);
