import {blurImage, type InkImage} from '../image/inkImage';
import {getHeight, isIntersecting} from '../image/rectangle';
import {findMaximum, getMedian} from '../statistics';
import {createComb, MAX_INK_MASS_RATIO, type Comb} from './comb';
import {completeComb, findRepetition} from './completeComb';
import {findTicks, type Tick} from './findTicks';

const MIN_CELL_WIDTH = 19;
const MAX_CELL_WIDTH = 80;
const CELL_WIDTH_TOLERANCE = 3;

const extendComb = (comb: Comb, ticks: Tick[]): Comb => {
  const getError = ({x}: Tick) => Math.abs(x - comb.right - comb.cellWidth);
  const next = findMaximum(
    ticks.filter(tick => getError(tick) <= CELL_WIDTH_TOLERANCE),
    tick => -getError(tick),
  );
  return next ? extendComb(createComb([...comb.ticks, next]), ticks) : comb;
};

/** Returns every series of evenly spaced ticks on one line, except where the ticks are underlined text. */
const listSeries = (ticks: Tick[]): Comb[] =>
  ticks
    .flatMap(first =>
      ticks
        .filter(
          ({x}) =>
            x >= first.x + MIN_CELL_WIDTH && x <= first.x + MAX_CELL_WIDTH,
        )
        .map(second => extendComb(createComb([first, second]), ticks)),
    )
    .filter(
      comb =>
        ticks.filter(({x}) => x >= comb.left && x <= comb.right).length <
        2.5 * comb.ticks.length,
    );

/** Characters that touch the line look like ticks too, so of two overlapping series the longer wins. */
const removeOverlaps = (series: Comb[]): Comb[] => {
  const combs: Comb[] = [];
  for (const candidate of series.toSorted(
    (a, b) => b.ticks.length - a.ticks.length,
  )) {
    if (combs.every(comb => !isIntersecting(comb, candidate))) {
      combs.push(candidate);
    }
  }
  return combs;
};

const countLineEnds = ({ticks}: Comb) =>
  ticks.filter(({isAtLineEnd}) => isAtLineEnd).length;

const isUnmistakable = (comb: Comb) => {
  const regularTicks = comb.ticks.filter(
    ({height}) => Math.abs(height - getHeight(comb)) <= 2,
  );
  return regularTicks.length >= (countLineEnds(comb) > 0 ? 7 : 10);
};

const isDrawnLike = (comb: Comb, reference: Comb) =>
  Math.abs(comb.cellWidth - reference.cellWidth) <= CELL_WIDTH_TOLERANCE &&
  Math.abs(getHeight(comb) / getHeight(reference) - 1) < 0.25 &&
  Math.abs(comb.lineInk / reference.lineInk - 1) < 0.3;

/** A few evenly spaced strokes can be letters, so a short comb must be drawn like a long one on the page. */
export const findCombs = async (page: InkImage): Promise<Comb[]> => {
  const denoised = await blurImage(page, 0.8);
  const ticksByLine = findTicks(denoised);
  const references = removeOverlaps(ticksByLine.flatMap(listSeries)).filter(
    isUnmistakable,
  );
  if (references.length === 0) {
    return [];
  }
  const maxInkMass =
    MAX_INK_MASS_RATIO * getMedian(references.map(({inkMass}) => inkMass));
  const series = ticksByLine.flatMap(ticks =>
    listSeries(ticks.filter(({inkMass}) => inkMass <= maxInkMass)),
  );
  const isComb = (comb: Comb) =>
    comb.ticks.length + countLineEnds(comb) >= 4 &&
    references.some(reference => isDrawnLike(comb, reference));
  const combs = removeOverlaps(
    series.filter(isComb).map(comb => completeComb(denoised, comb)),
  );
  const repetitions = combs.flatMap(comb =>
    combs.flatMap(neighbor => findRepetition(denoised, comb, neighbor)),
  );
  return removeOverlaps([...combs, ...repetitions]);
};
