import type {InkImage} from '../image/inkImage';
import {
  getCenterY,
  getHeight,
  getUnion,
  isIntersecting,
  isOnSameRow,
  type Rectangle,
} from '../image/rectangle';
import {findRuleBetween} from './rules';

/** Words that follow each other closely on one row. */
export interface WordRun extends Rectangle {
  words: Rectangle[];
}

/** In text heights. */
const MAX_WORD_GAP = 1.6;

export const joinWords = (
  words: Rectangle[],
  verticalRules: InkImage,
  combs: Rectangle[],
): WordRun[] => {
  const isContinuation = (previous: Rectangle, word: Rectangle) => {
    if (!isOnSameRow(previous, word)) {
      return false;
    }
    const isClose =
      word.left - previous.right <
      MAX_WORD_GAP * Math.min(getHeight(previous), getHeight(word));
    const isInSameComb = combs.some(
      comb => isIntersecting(comb, previous) && isIntersecting(comb, word),
    );
    return (
      isInSameComb ||
      (isClose &&
        findRuleBetween(
          verticalRules,
          previous.right,
          word.left,
          getCenterY(word),
        ) === undefined)
    );
  };

  const runs: WordRun[] = [];
  for (const word of words.toSorted((a, b) => a.left - b.left)) {
    const run = runs.findLast(candidate => isContinuation(candidate, word));
    if (run) {
      run.words.push(word);
      Object.assign(run, getUnion(run.words));
    } else {
      runs.push({...word, words: [word]});
    }
  }
  return runs.sort((a, b) => a.top - b.top);
};
