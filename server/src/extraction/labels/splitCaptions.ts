import {normalizeText} from '../../../../domain/text';
import {getUnion, type Rectangle} from '../image/rectangle';
import type {TextLine} from '../page/scanPage';

/** A part of a line that may be a label. */
export interface Caption extends Rectangle {
  line: TextLine;
  /** The digits that precede the text. */
  boxNumber: string;
  letters: string;
  hasColon: boolean;
  /** The words that follow the caption within its line. */
  inlineValue?: Rectangle;
}

/** The position before a box number that follows other text. */
const NEXT_BOX_PATTERN = /(?<=\D{2})(?=\d\d? ?[-·] ?[A-Za-z]{2})/;
const BOX_NUMBER_PATTERN = /^\W*(\d{0,2})/;
/** The position after a colon, or before a number such as "12345" or "AB-123". */
const VALUE_PATTERN =
  /(?<=\p{L}{2}.*)(?:(?<=:)|(?<=[a-z] ?)(?=[A-Z]{1,4}-?\d{3})|(?=\d[\d/]{2}))/u;

export const toLetters = (text: string) =>
  normalizeText(text).replace(/[^a-z]/g, '');

/** Returns the x coordinate between the characters at `index - 1` and `index`, in a word gap if one is there. */
const findBoundary = (
  {left, right, text, positions, words}: TextLine,
  index: number,
) => {
  const before = positions[text.slice(0, index).trimEnd().length - 1];
  const after = positions[text.length - text.slice(index).trimStart().length];
  if (before === undefined || after === undefined) {
    return before === undefined ? left : right;
  }
  const word = words.findLast(
    candidate => candidate.left > before && candidate.left < after,
  );
  return word?.left ?? (before + after) / 2;
};

const getTextBounds = (
  line: TextLine,
  start: number,
  end: number,
): Rectangle | undefined => {
  const [left, right] = [findBoundary(line, start), findBoundary(line, end)];
  const words = line.words
    .map(word => ({
      ...word,
      left: Math.max(word.left, left),
      right: Math.min(word.right, right),
    }))
    .filter(word => word.left < word.right);
  return words.length > 0 ? getUnion(words) : undefined;
};

export const splitCaptions = (line: TextLine): Caption[] => {
  const captions: Caption[] = [];
  let start = 0;
  for (const segment of line.text.split(NEXT_BOX_PATTERN)) {
    const [text] = segment.split(VALUE_PATTERN);
    const bounds = getTextBounds(line, start, start + text.length);
    if (bounds && toLetters(text)) {
      captions.push({
        ...bounds,
        line,
        boxNumber: BOX_NUMBER_PATTERN.exec(text)?.[1] ?? '',
        letters: toLetters(text),
        hasColon: text.trimEnd().endsWith(':'),
        inlineValue: getTextBounds(
          line,
          start + text.length,
          start + segment.length,
        ),
      });
    }
    start += segment.length;
  }
  return captions;
};
