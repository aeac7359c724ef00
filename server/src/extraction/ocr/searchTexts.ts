import {mergeReadings, type Reading} from '../reading';
import type {Alphabet} from './alphabets';
import type {Frame} from './textRecognizer';

const BEAM_WIDTH = 60;

interface Path extends Reading<string> {
  /** The character of the latest frame, which a repeat in the next frame merges with. */
  lastCharacter: string;
}

/** A character outside the alphabet is a misreading, so it counts only weakly as a blank. */
const EXCLUDED_CHARACTER_WEIGHT = 0.05;

const extendPaths = (
  paths: Path[],
  frame: Frame,
  alphabet: Alphabet,
): Path[] => {
  const pathsByKey = new Map<string, Path>();
  for (const option of frame) {
    const mapped = option.character && alphabet(option.character);
    const lastCharacter = mapped ?? '';
    const probability =
      option.probability *
      (mapped === undefined ? EXCLUDED_CHARACTER_WEIGHT : 1);
    for (const path of paths) {
      const value =
        lastCharacter === path.lastCharacter
          ? path.value
          : path.value + lastCharacter;
      const key = `${value}\n${lastCharacter}`;
      const confidence =
        (pathsByKey.get(key)?.confidence ?? 0) + path.confidence * probability;
      pathsByKey.set(key, {value, lastCharacter, confidence});
    }
  }
  return [...pathsByKey.values()]
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, BEAM_WIDTH);
};

/** CTC prefix beam search: returns the likeliest texts in `alphabet`, with their probabilities. */
export const searchTexts = (
  frames: Frame[],
  alphabet: Alphabet,
): Reading<string>[] =>
  mergeReadings(
    frames.reduce(
      (paths, frame) => extendPaths(paths, frame, alphabet),
      [{value: '', lastCharacter: '', confidence: 1}],
    ),
  );
