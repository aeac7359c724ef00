import {findMaximum} from '../statistics';

/** A position relative to the center of the photo, along and across a family of lines. */
export interface InkPoint {
  along: number;
  across: number;
  weight: number;
}

/**
 * Lines that are parallel on paper and meet at a vanishing point in the photo. The line with a given
 * `offset` is `across = offset + (slope + convergence * offset) * along`.
 */
export interface LineFamily {
  slope: number;
  convergence: number;
}

const BIN_COUNT = 4096;
const CONVERGENCE_PER_SLOPE = 1 / 400;
/** A coarse-to-fine grid search. The first stage spans 20 degrees each way. */
const SEARCH_STAGES = [
  {
    step: 0.012,
    slopeSteps: 30,
    convergenceSteps: 8,
    binSize: 4,
    pointCount: 5000,
  },
  {
    step: 0.003,
    slopeSteps: 5,
    convergenceSteps: 5,
    binSize: 2,
    pointCount: 20_000,
  },
  {
    step: 0.0007,
    slopeSteps: 5,
    convergenceSteps: 5,
    binSize: 1,
    pointCount: 40_000,
  },
];

export const getLineOffset = (
  {slope, convergence}: LineFamily,
  along: number,
  across: number,
) => (across - slope * along) / (1 + convergence * along);

/** High when the ink falls on few lines of `family`. */
const measureAlignment = (
  points: InkPoint[],
  family: LineFamily,
  binSize: number,
): number => {
  const profile = new Float32Array(BIN_COUNT / binSize);
  for (const {along, across, weight} of points) {
    const position =
      (getLineOffset(family, along, across) + BIN_COUNT / 2) / binSize;
    const bin = Math.floor(position);
    profile[bin] += weight * (bin + 1 - position);
    profile[bin + 1] += weight * (position - bin);
  }
  let alignment = 0;
  for (let bin = 2; bin < profile.length; bin++) {
    alignment += (profile[bin] - profile[bin - 2]) ** 2;
  }
  return alignment;
};

const listSteps = (count: number) =>
  Array.from({length: 2 * count + 1}, (_, index) => index - count);

/** Finds the family of lines that the rules and the text of a form follow. */
export const fitLineFamily = (points: InkPoint[]): LineFamily => {
  let best: LineFamily = {slope: 0, convergence: 0};
  for (const stage of SEARCH_STAGES) {
    const {slope, convergence} = best;
    const stride = Math.ceil(points.length / stage.pointCount);
    const sample = points.filter((_, index) => index % stride === 0);
    const candidates = listSteps(stage.slopeSteps).flatMap(slopeStep =>
      listSteps(stage.convergenceSteps).map(convergenceStep => ({
        slope: slope + slopeStep * stage.step,
        convergence:
          convergence + convergenceStep * stage.step * CONVERGENCE_PER_SLOPE,
      })),
    );
    best =
      findMaximum(candidates, family =>
        measureAlignment(sample, family, stage.binSize),
      ) ?? best;
  }
  return best;
};
