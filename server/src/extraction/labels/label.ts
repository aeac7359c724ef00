import {distance} from 'fastest-levenshtein';
import {toLetters, type Caption} from './splitCaptions';
import type {Role, Vocabulary} from './vocabulary';

/** One way in which a label is printed. */
export interface Wording {
  /** Empty for a label without a number. */
  boxNumber: string;
  text: string;
  letters: string;
  role?: Role;
}

export interface Label extends Caption {
  wording: Wording;
  role?: Role;
  /** From 0 to 1. */
  similarity: number;
}

export const listWordings = ({definitions}: Vocabulary): Wording[] =>
  definitions.flatMap(([boxNumber, texts, role]) =>
    texts.split('|').map(text => ({
      boxNumber: String(boxNumber || ''),
      text,
      letters: toLetters(text),
      role,
    })),
  );

export const measureSimilarity = (
  caption: Caption,
  wording: Wording,
): number => {
  const numberErrors = distance(caption.boxNumber, wording.boxNumber);
  const measureAgainst = (letters: string) =>
    1 -
    (numberErrors + distance(caption.letters, letters)) /
      (wording.boxNumber.length +
        Math.max(letters.length, caption.letters.length));
  // With the right box number, the first words of a label are enough.
  const canBeShortened =
    wording.boxNumber && numberErrors === 0 && caption.letters.length >= 4;
  return Math.max(
    measureAgainst(wording.letters),
    canBeShortened
      ? 0.95 * measureAgainst(wording.letters.slice(0, caption.letters.length))
      : 0,
  );
};

export const createLabel = (caption: Caption, wording: Wording): Label => ({
  ...caption,
  wording,
  role: wording.role,
  similarity: measureSimilarity(caption, wording),
});
