import {createImage, sampleBilinear, type InkImage} from '../image/inkImage';
import {findMaximum, getQuantile, interpolateAt} from '../statistics';

const STRIP_WIDTH = 64;
const BAND_HEIGHT = 128;
/** Rows within this distance of a band's top edge contribute to the band's shift. */
const WINDOW_RADIUS = 256;
const CANDIDATE_SHIFTS = [0, -1, 1, -2, 2, -3, 3, -4, 4];
/** About half the correlation of one faint rule. */
const MIN_CORRELATION = 3000;

/** Returns the vertical gradient of the horizontal rules that cross the strip at `left`. */
const measureRuleEdges = (page: InkImage, left: number): number[] => {
  const ruleInk = Array.from({length: page.height}, (_, y) => {
    const samples = [];
    for (let x = left; x < left + STRIP_WIDTH; x += 4) {
      samples.push(page.data[y * page.width + x]);
    }
    return getQuantile(samples, 0.15);
  });
  return ruleInk.map(
    (ink, y) => (ruleInk[y + 1] ?? ink) - (ruleInk[y - 1] ?? ink),
  );
};

/** Returns how much lower the rules near `centerY` are in `next` than in `previous`. */
const measureShift = (previous: number[], next: number[], centerY: number) => {
  const correlateAt = (shift: number) => {
    const bottom = Math.min(previous.length, centerY + WINDOW_RADIUS);
    let sum = 0;
    for (let y = Math.max(0, centerY - WINDOW_RADIUS); y < bottom; y++) {
      const weight = 1 - Math.abs(y - centerY) / WINDOW_RADIUS;
      sum += weight * previous[y] * (next[y + shift] ?? 0);
    }
    return sum;
  };
  const shift = findMaximum(CANDIDATE_SHIFTS, correlateAt) ?? 0;
  const [before, peak, after] = [shift - 1, shift, shift + 1].map(correlateAt);
  if (peak <= Math.max(MIN_CORRELATION, before, after)) {
    return 0;
  }
  // The vertex of the parabola through the three correlations.
  return shift + (before - after) / (2 * (before - 2 * peak + after));
};

/** Returns the vertical displacement of each strip near `centerY`, relative to the middle strip. */
const measureDisplacements = (strips: number[][], centerY: number) => {
  const displacements = [0];
  for (let index = 1; index < strips.length; index++) {
    displacements.push(
      displacements[index - 1] +
        measureShift(strips[index - 1], strips[index], centerY),
    );
  }
  const middle = displacements[Math.floor(displacements.length / 2)];
  return displacements.map(displacement => displacement - middle);
};

/** Straightens the rows of curled or folded paper by following its horizontal rules. */
export const flattenPage = (page: InkImage): InkImage => {
  const strips = Array.from(
    {length: Math.floor(page.width / STRIP_WIDTH)},
    (_, index) => measureRuleEdges(page, index * STRIP_WIDTH),
  );
  const bands = Array.from(
    {length: Math.ceil(page.height / BAND_HEIGHT) + 1},
    (_, index) => measureDisplacements(strips, index * BAND_HEIGHT),
  );
  const flat = createImage(page.width, page.height);
  for (let x = 0; x < page.width; x++) {
    const displacements = bands.map(band =>
      interpolateAt(band, x / STRIP_WIDTH - 0.5),
    );
    for (let y = 0; y < page.height; y++) {
      flat.data[y * page.width + x] = sampleBilinear(
        page,
        x,
        y + interpolateAt(displacements, y / BAND_HEIGHT),
      );
    }
  }
  return flat;
};
