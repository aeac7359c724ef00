import {MAX_PHOTO_SIDE} from '../../../../domain/api/attachments';
import {groupByKey} from '../../../../domain/collections';
import {sumBy} from '../../../../domain/money';
import {interpolateAt} from '../statistics';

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

interface Tile {
  along: number;
  across: number;
  /** How well the tile's ink lines up at each of SLOPES. */
  alignments: number[];
}

const listSteps = (count: number, step: number) =>
  Array.from({length: 2 * count + 1}, (_, index) => (index - count) * step);

const TILE_SIZE = 200;
const MAX_POINTS_PER_TILE = 2500;
const SLOPE_STEP = 0.005;
/** About 22 degrees each way. */
const SLOPES = listSteps(80, SLOPE_STEP);
const MAX_CONVERGENCE = 0.0003;
const GOLDEN_RATIO = 1.618034;

export const getLineOffset = (
  {slope, convergence}: LineFamily,
  along: number,
  across: number,
) => (across - slope * along) / (1 + convergence * along);

/** High when the ink of one tile falls on few lines of `slope`. */
const measureAlignment = (points: InkPoint[], slope: number): number => {
  const profile = new Float32Array(2 * TILE_SIZE);
  for (const {along, across, weight} of points) {
    profile[Math.floor(across - slope * along + TILE_SIZE)] += weight;
  }
  let energy = 0;
  for (let bin = 2; bin < profile.length; bin++) {
    energy += (profile[bin] - profile[bin - 2]) ** 2;
  }
  return Math.sqrt(energy);
};

const getTileCenter = (coordinate: number) =>
  (Math.floor(coordinate / TILE_SIZE) + 0.5) * TILE_SIZE;

const measureTile = (points: InkPoint[]): Tile => {
  const [along, across] = [points[0].along, points[0].across].map(
    getTileCenter,
  );
  const stride = Math.ceil(points.length / MAX_POINTS_PER_TILE);
  const localPoints = points
    .filter((_, index) => index % stride === 0)
    .map(point => ({
      along: point.along - along,
      // Sub-pixel dithering, without which the pixel grid itself lines up at slope 0.
      across:
        point.across - across + (Math.abs(point.along * GOLDEN_RATIO) % 1),
      weight: point.weight * stride,
    }));
  return {
    along,
    across,
    alignments: SLOPES.map(slope => measureAlignment(localPoints, slope)),
  };
};

const scoreFamily = (tiles: Tile[], family: LineFamily): number => {
  const alignment = sumBy(tiles, ({along, across, alignments}) => {
    const slope =
      family.slope + family.convergence * getLineOffset(family, along, across);
    return interpolateAt(alignments, (slope - SLOPES[0]) / SLOPE_STEP);
  });
  // Where the page has few lines, parallel ones are likelier.
  return alignment * (1 - 0.05 * (family.convergence / MAX_CONVERGENCE) ** 2);
};

/** Finds the family of lines that agrees best with the direction of the ink in each tile of the photo. */
export const fitLineFamily = (points: InkPoint[]): LineFamily => {
  const pointsByTile = groupByKey(
    points,
    ({along, across}) =>
      getTileCenter(along) * MAX_PHOTO_SIDE + getTileCenter(across),
  );
  const tiles = [...pointsByTile.values()].map(measureTile);
  let best = {family: {slope: 0, convergence: 0}, score: 0};
  for (const slope of listSteps(280, SLOPE_STEP / 4)) {
    for (const convergence of listSteps(40, MAX_CONVERGENCE / 40)) {
      const family = {slope, convergence};
      const score = scoreFamily(tiles, family);
      if (score > best.score) {
        best = {family, score};
      }
    }
  }
  return best.family;
};
