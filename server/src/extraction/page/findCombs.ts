import {fromSharp, toSharp, type InkImage} from '../image/inkImage';
import {getHorizontalOverlap, type Rectangle} from '../image/rectangle';
import {findMaximum, getMedian} from '../statistics';
import {findTicks, type Tick} from './findTicks';

/** A row of equal cells for one character each. */
export interface Comb extends Rectangle {
  ticks: Tick[];
  cellWidth: number;
}

const MIN_CELL_WIDTH = 19;
const MAX_CELL_WIDTH = 80;
const CELL_WIDTH_TOLERANCE = 3;

const createComb = (ticks: Tick[]): Comb => {
  const [left, right] = [ticks[0].x, ticks[ticks.length - 1].x];
  const bottom = getMedian(ticks.map(({y}) => y));
  const top = bottom - getMedian(ticks.map(({height}) => height));
  return {
    left,
    top,
    right,
    bottom,
    ticks,
    cellWidth: (right - left) / (ticks.length - 1),
  };
};

const extendComb = (comb: Comb, ticks: Tick[]): Comb => {
  const getError = ({x}: Tick) => Math.abs(x - comb.right - comb.cellWidth);
  const next = findMaximum(
    ticks.filter(tick => getError(tick) <= CELL_WIDTH_TOLERANCE),
    tick => -getError(tick),
  );
  return next ? extendComb(createComb([...comb.ticks, next]), ticks) : comb;
};

/** Characters that touch the line look like ticks too, so of two overlapping series the longer wins. */
const findEvenlySpaced = (ticks: Tick[]): Comb[] => {
  const candidates = ticks.flatMap(first =>
    ticks
      .filter(
        ({x}) => x >= first.x + MIN_CELL_WIDTH && x <= first.x + MAX_CELL_WIDTH,
      )
      .map(second => extendComb(createComb([first, second]), ticks)),
  );
  const combs: Comb[] = [];
  for (const candidate of candidates.sort(
    (a, b) => b.ticks.length - a.ticks.length,
  )) {
    const strokeCount = ticks.filter(
      ({x}) => x >= candidate.left && x <= candidate.right,
    ).length;
    const isUnderlinedText = strokeCount >= 2 * candidate.ticks.length;
    if (
      !isUnderlinedText &&
      combs.every(comb => getHorizontalOverlap(comb, candidate) < 0)
    ) {
      combs.push(candidate);
    }
  }
  return combs;
};

const isUnmistakable = ({ticks}: Comb) =>
  ticks.length >= (ticks.some(({isAtLineEnd}) => isAtLineEnd) ? 6 : 9);

/** A few evenly spaced strokes can be chance, so a short comb needs a long one with the same cell width. */
export const findCombs = async (page: InkImage): Promise<Comb[]> => {
  const denoised = await fromSharp(toSharp(page).blur(0.8));
  const candidates = findTicks(denoised).flatMap(findEvenlySpaced);
  const references = candidates.filter(isUnmistakable);
  return candidates.filter(({cellWidth}) =>
    references.some(
      reference =>
        Math.abs(reference.cellWidth - cellWidth) <= CELL_WIDTH_TOLERANCE,
    ),
  );
};
