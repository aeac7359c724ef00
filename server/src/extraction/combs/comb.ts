import type {Rectangle} from '../image/rectangle';
import {getMedian} from '../statistics';
import type {Tick} from './findTicks';

/** A row of equal cells for one character each. */
export interface Comb extends Rectangle {
  /** From left to right. */
  ticks: Tick[];
  cellWidth: number;
  lineInk: number;
  inkMass: number;
}

/** A stroke with more than this multiple of a tick's ink mass belongs to a character. */
export const MAX_INK_MASS_RATIO = 1.55;

export const createComb = (ticks: Tick[]): Comb => {
  const [left, right] = [ticks[0].x, ticks[ticks.length - 1].x];
  const bottom = getMedian(ticks.map(({y}) => y));
  return {
    left,
    top: bottom - getMedian(ticks.map(({height}) => height)),
    right,
    bottom,
    ticks,
    cellWidth: (right - left) / (ticks.length - 1),
    inkMass: getMedian(ticks.map(({inkMass}) => inkMass)),
    lineInk: getMedian(ticks.map(({lineInk}) => lineInk)),
  };
};
