import {eraseCombs} from '../combs/eraseCombs';
import {findCombs} from '../combs/findCombs';
import type {InkImage} from '../image/inkImage';
import {getHeight, getWidth, type Rectangle} from '../image/rectangle';
import {toLatinCharacter} from '../ocr/alphabets';
import {decodeFrames, joinGlyphs} from '../ocr/decodeFrames';
import type {OcrEngine} from '../ocr/ocrEngine';
import {cropLine} from './cropLine';
import {findWords} from './findWords';
import {flattenPage} from './flattenPage';
import {joinWords, type WordRun} from './joinWords';
import {limitTextSize} from './limitTextSize';
import {loadInk} from './loadInk';
import {orientPage} from './orientPage';
import {rectifyPage} from './rectifyPage';
import {eraseRules, findHorizontalRules, findVerticalRules} from './rules';

export interface TextLine extends WordRun {
  /** A quick first reading, for finding labels. Empty when the run is too short to be one. */
  text: string;
  /** The x coordinate of each character of `text`. */
  positions: number[];
}

export interface Page {
  engine: OcrEngine;
  /** The straightened page without its rules and combs. */
  image: InkImage;
  verticalRules: InkImage;
  combs: Rectangle[];
  /** From top to bottom. */
  lines: TextLine[];
}

const MIN_LABEL_ASPECT_RATIO = 1.4;
const LARGE_PRINT_HEIGHT = 16;
/** A full SP/SADT form has about 300 runs. Many more mean a texture or a page of prose. */
const MAX_RUN_COUNT = 1500;

const readRun = async (
  engine: OcrEngine,
  image: InkImage,
  run: WordRun,
): Promise<TextLine> => {
  if (getWidth(run) < MIN_LABEL_ASPECT_RATIO * getHeight(run)) {
    return {...run, text: '', positions: []};
  }
  const line = cropLine(image, run, 0.33);
  // Time is proportional to width, and larger print stays legible when narrowed.
  const stretch = getHeight(run) >= LARGE_PRINT_HEIGHT ? 0.75 : 1;
  const glyphs = decodeFrames(
    await engine.recognizeText(line, stretch),
    toLatinCharacter,
  );
  const left = run.left - (line.width - getWidth(run)) / 2;
  return {
    ...run,
    text: joinGlyphs(glyphs),
    positions: glyphs.map(({position}) => left + position * line.width),
  };
};

/** Cleans up a photo and reads all of its text. Returns undefined when it cannot be a form. */
export const scanPage = async (
  engine: OcrEngine,
  jpeg: Buffer,
): Promise<Page | undefined> => {
  const rectified = await rectifyPage(await loadInk(jpeg));
  if (!rectified) {
    return undefined;
  }
  const ruled = flattenPage(
    await orientPage(engine, await limitTextSize(rectified)),
  );
  const combs = await findCombs(ruled);
  const verticalRules = findVerticalRules(ruled);
  const image = eraseRules(
    eraseRules(eraseCombs(ruled, combs), findHorizontalRules(ruled)),
    verticalRules,
  );
  const runs = joinWords(await findWords(image), verticalRules, combs);
  if (runs.length > MAX_RUN_COUNT) {
    return undefined;
  }
  const lines: TextLine[] = [];
  for (const run of runs) {
    lines.push(await readRun(engine, image, run));
  }
  return {engine, image, verticalRules, combs, lines};
};
