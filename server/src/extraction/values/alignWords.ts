import {distance} from 'fastest-levenshtein';
import {normalizeText} from '../../../../domain/text';
import {findMaximum} from '../statistics';

/** The edit distance, ignoring case, diacritics and spaces. */
export const countDifferences = (a: string, b: string) =>
  distance(
    normalizeText(a).replace(/ /g, ''),
    normalizeText(b).replace(/ /g, ''),
  );

/** Splits `text`, whose own spaces are unreliable, into one part for each of `words`. */
export const alignWords = (text: string, words: string[]): string[] => {
  let remainder = text.replace(/ /g, '');
  return words.map((word, index) => {
    const followingText = words.slice(index + 1).join('');
    const lengths = [...new Array(remainder.length + 1).keys()].sort(
      (a, b) => Math.abs(a - word.length) - Math.abs(b - word.length),
    );
    const length = followingText
      ? findMaximum(
          lengths,
          candidate =>
            -countDifferences(remainder.slice(0, candidate), word) -
            countDifferences(remainder.slice(candidate), followingText),
        )
      : remainder.length;
    const part = remainder.slice(0, length);
    remainder = remainder.slice(length);
    return part;
  });
};
