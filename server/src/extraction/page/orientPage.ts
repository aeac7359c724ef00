import {cropImage, rotateImage, type InkImage} from '../image/inkImage';
import {isOnSameRow, type Rectangle} from '../image/rectangle';
import {toLatinCharacter} from '../ocr/alphabets';
import {decodeFrames} from '../ocr/decodeFrames';
import type {OcrEngine} from '../ocr/ocrEngine';

const SAMPLE_COUNT = 5;
/** Only upright samples have this many legible characters. */
const DECISIVE_CHARACTER_COUNT = 45;
const SAMPLE_WIDTH = 200;
const BAND_HEIGHT = 4;
/** A line of text has edges in the middle bands of a sample, and none in the outer bands. */
const BAND_WEIGHTS = [-2, -1, 1, 1, 1, 1, 1, -1, -2];

const sumEdges = ({data, width}: InkImage, left: number, top: number) => {
  let sum = 0;
  for (let y = top; y < top + BAND_HEIGHT; y++) {
    for (let x = left; x < left + SAMPLE_WIDTH; x += 2) {
      sum += Math.abs(data[y * width + x] - data[y * width + x + 2]);
    }
  }
  return sum;
};

/** Crops the areas of `page` that most resemble a horizontal line of text. */
const sampleTextLines = (page: InkImage): InkImage[] => {
  const candidates: (Rectangle & {score: number})[] = [];
  for (let left = 0; left + SAMPLE_WIDTH < page.width; left += SAMPLE_WIDTH) {
    const bands = Array.from(
      {length: Math.floor(page.height / BAND_HEIGHT)},
      (_, index) => sumEdges(page, left, index * BAND_HEIGHT),
    );
    for (let start = 0; start + BAND_WEIGHTS.length <= bands.length; start++) {
      candidates.push({
        left,
        top: start * BAND_HEIGHT,
        right: left + SAMPLE_WIDTH,
        bottom: (start + BAND_WEIGHTS.length) * BAND_HEIGHT,
        score: BAND_WEIGHTS.reduce(
          (sum, weight, index) => sum + weight * bands[start + index],
          0,
        ),
      });
    }
  }
  const areas: Rectangle[] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    if (
      areas.length < SAMPLE_COUNT &&
      !areas.some(area => isOnSameRow(area, candidate))
    ) {
      areas.push(candidate);
    }
  }
  return areas.map(area => cropImage(page, area));
};

const countLegibleCharacters = async (engine: OcrEngine, line: InkImage) =>
  decodeFrames(await engine.recognizeText(line, 1), toLatinCharacter).filter(
    ({character, probability}) =>
      /[a-z2-57]/i.test(character) && probability > 0.9,
  ).length;

/** Rotates `page` by the multiple of 90 degrees at which samples of its text are most legible. */
export const orientPage = async (
  engine: OcrEngine,
  page: InkImage,
): Promise<InkImage> => {
  let best = {degrees: 0, characterCount: 0};
  for (const quarterTurn of [0, 90]) {
    const samples = sampleTextLines(await rotateImage(page, quarterTurn));
    for (const halfTurn of [0, 180]) {
      let characterCount = 0;
      for (const sample of samples) {
        characterCount += await countLegibleCharacters(
          engine,
          await rotateImage(sample, halfTurn),
        );
      }
      if (characterCount >= DECISIVE_CHARACTER_COUNT) {
        return rotateImage(page, quarterTurn + halfTurn);
      }
      if (characterCount > best.characterCount) {
        best = {degrees: quarterTurn + halfTurn, characterCount};
      }
    }
  }
  return rotateImage(page, best.degrees);
};
