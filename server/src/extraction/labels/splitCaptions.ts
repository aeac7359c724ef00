import {normalizeText} from '../../../../domain/text';
import {getHeight, getUnion, type Rectangle} from '../image/rectangle';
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

/** Whether `text` is mostly digits, apart from a leading box number. */
export const isNumeric = (text: string) =>
  text.replace(/^\d\d?-|\D/g, '').length >= Math.max(3, text.length / 2);

export const toLetters = (text: string) =>
  normalizeText(text).replace(/[^a-z]/g, '');

/** Returns the x coordinate between the characters at `index - 1` and `index`, in a word gap if one is there. */
const findBoundary = (line: TextLine, index: number) => {
  const {text, positions, words} = line;
  const before = positions[text.slice(0, index).trimEnd().length - 1];
  const after = positions[text.length - text.slice(index).trimStart().length];
  if (before === undefined) {
    return line.left;
  }
  if (after === undefined) {
    // Print that goes on after a colon is a value that the first reading missed.
    const hasUnreadValue =
      text.trimEnd().endsWith(':') && line.right - before > 2 * getHeight(line);
    return hasUnreadValue ? before + getHeight(line) / 3 : line.right;
  }
  const word = words.findLast(
    candidate => candidate.left > before && candidate.left < after,
  );
  return word?.left ?? (before + after) / 2;
};

const getTextBounds = (
  line: TextLine,
  left: number,
  right: number,
): Rectangle | undefined => {
  const words = line.words
    .map(word => ({
      ...word,
      left: Math.max(word.left, left),
      right: Math.min(word.right, right),
    }))
    .filter(word => word.left < word.right);
  return words.length > 0 ? getUnion(words) : undefined;
};

export const isSameCaption = (a: Caption, b: Caption) =>
  a.line === b.line && a.left === b.left;

export const splitCaptions = (line: TextLine): Caption[] => {
  const captions: Caption[] = [];
  let start = 0;
  for (const segment of line.text.split(NEXT_BOX_PATTERN)) {
    const [text] = segment.split(VALUE_PATTERN);
    const end = start + segment.length;
    const textEnd = text.trim()
      ? findBoundary(line, start + text.length)
      : line.right;
    const segmentEnd =
      end < line.text.length ? findBoundary(line, end) : line.right;
    const bounds = getTextBounds(line, findBoundary(line, start), textEnd);
    if (bounds && !isNumeric(text)) {
      captions.push({
        ...bounds,
        line,
        boxNumber: BOX_NUMBER_PATTERN.exec(text)?.[1] ?? '',
        letters: toLetters(text),
        hasColon: text.trimEnd().endsWith(':'),
        inlineValue: getTextBounds(line, textEnd, segmentEnd),
      });
    }
    start = end;
  }
  return captions;
};
