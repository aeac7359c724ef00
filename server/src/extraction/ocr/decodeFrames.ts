import {findMaximum} from '../statistics';
import type {Alphabet} from './alphabets';
import type {Frame} from './textRecognizer';

export interface Glyph {
  character: string;
  probability: number;
  /** From 0 at the left edge of the line to 1 at its right edge. */
  position: number;
}

const decodeFrame = (frame: Frame, alphabet: Alphabet): [string, number] => {
  const probabilities = new Map<string, number>();
  for (const {character, probability} of frame) {
    const key = character && alphabet(character);
    if (key !== undefined) {
      probabilities.set(key, (probabilities.get(key) ?? 0) + probability);
    }
  }
  return (
    findMaximum([...probabilities], ([, probability]) => probability) ?? ['', 0]
  );
};

/** Greedy CTC decoding: takes the likeliest character of each frame, and merges repeats. */
export const decodeFrames = (frames: Frame[], alphabet: Alphabet): Glyph[] => {
  const glyphs: Glyph[] = [];
  frames.forEach((frame, index) => {
    const [character, probability] = decodeFrame(frame, alphabet);
    const previous = glyphs.at(-1);
    if (previous?.character === character) {
      previous.probability = Math.max(previous.probability, probability);
    } else {
      glyphs.push({
        character,
        probability,
        position: (index + 0.5) / frames.length,
      });
    }
  });
  return glyphs.filter(({character}) => character);
};

export const joinGlyphs = (glyphs: Glyph[]): string =>
  glyphs.map(({character}) => character).join('');
