import type {InkImage} from '../image/inkImage';
import {getHorizontalOverlap} from '../image/rectangle';
import {findMaximum} from '../statistics';
import {createComb, MAX_INK_MASS_RATIO, type Comb} from './comb';
import {measureInkMass, type Tick} from './findTicks';

const MAX_TABLE_HEIGHT = 300;
const X_OFFSETS = [0, -1, 1, -2, 2];
const Y_OFFSETS = [0, -1, 1];

/** Returns the faintest ink among `length` pixels from (`x`, `y`) in the direction (`stepX`, `stepY`). */
const measureStroke = (
  {data, width}: InkImage,
  [x, y]: number[],
  [stepX, stepY]: number[],
  length: number,
) =>
  Math.min(
    ...Array.from(
      {length},
      (_, step) => data[(y + step * stepY) * width + x + step * stepX] ?? 0,
    ),
  );

/** Follows the line from `tick` one cell at a time, for as long as a tick ends each cell. */
const followTicks = (
  page: InkImage,
  comb: Comb,
  tick: Tick,
  direction: -1 | 1,
): Tick[] => {
  const cellWidth = Math.round(comb.cellWidth);
  const measureLine = (row: number) =>
    measureStroke(page, [tick.x, row], [direction, 0], cellWidth - 2);
  const measureStem = (column: number) =>
    measureStroke(
      page,
      [column, tick.y],
      [0, -1],
      Math.ceil(0.75 * (comb.bottom - comb.top)),
    );
  const y =
    findMaximum(
      Y_OFFSETS.map(offset => tick.y + offset),
      measureLine,
    ) ?? 0;
  const x =
    findMaximum(
      X_OFFSETS.map(offset => tick.x + direction * cellWidth + offset),
      measureStem,
    ) ?? 0;
  if (
    x < 0 ||
    x >= page.width ||
    measureLine(y) < 0.55 * comb.lineInk ||
    measureStem(x) < 0.45 * comb.lineInk ||
    measureInkMass(page, x, y) > MAX_INK_MASS_RATIO * comb.inkMass
  ) {
    return [];
  }
  const next = {...tick, x, y};
  return [next, ...followTicks(page, comb, next, direction)];
};

/** Adds the cells at either end that were missed because their characters touch the line. */
export const completeComb = (page: InkImage, comb: Comb): Comb => {
  const {ticks} = comb;
  return createComb([
    ...followTicks(page, comb, ticks[0], -1).reverse(),
    ...ticks,
    ...followTicks(page, comb, ticks[ticks.length - 1], 1),
  ]);
};

/** Looks for `comb` again on the row of `neighbor`, since the rows of a table repeat the same combs. */
export const findRepetition = (
  page: InkImage,
  comb: Comb,
  neighbor: Comb,
): Comb[] => {
  const isNearby =
    Math.abs(getHorizontalOverlap(comb, neighbor)) < comb.cellWidth &&
    Math.abs(comb.bottom - neighbor.bottom) < MAX_TABLE_HEIGHT;
  if (!isNearby) {
    return [];
  }
  const first = {...comb.ticks[0], y: neighbor.bottom};
  const ticks = [first, ...followTicks(page, comb, first, 1)];
  return ticks.length < comb.ticks.length
    ? []
    : [createComb(ticks.slice(0, comb.ticks.length))];
};
