import {findComponents, type Component} from '../image/components';
import {createImage, cropImage, type InkImage} from '../image/inkImage';
import {keepLongStrokes} from '../image/morphology';
import {getMedian} from '../statistics';

/** A thin vertical stroke that stands on a horizontal line at (`x`, `y`). */
export interface Tick {
  x: number;
  y: number;
  height: number;
  lineInk: number;
  /** See measureInkMass. */
  inkMass: number;
  isAtLineEnd: boolean;
}

const MIN_BASELINE_RADIUS = 11;
const BASELINE_THRESHOLD = 20;
const MIN_BASELINE_EVENNESS = 0.75;
/** At this distance from its center, a thin stroke has faded out. */
const STROKE_RADIUS = 5;
const MIN_TICK_HEIGHT = 8;
const MAX_TICK_HEIGHT = 80;

/** The total ink in a narrow column above (`x`, `y`). A character has more of it than a tick. */
export const measureInkMass = (page: InkImage, x: number, y: number) =>
  cropImage(page, {
    left: x - 4,
    top: y - 24,
    right: x + 5,
    bottom: y - 3,
  }).data.reduce((sum, ink) => sum + ink, 0);

/** Finds the horizontal strokes that have paper above them. */
const findBaselines = (strokes: InkImage): Component[] => {
  const edges = createImage(strokes.width, strokes.height);
  const offset = STROKE_RADIUS * strokes.width;
  for (let index = offset; index < edges.data.length; index++) {
    edges.data[index] =
      strokes.data[index] - 1.4 * strokes.data[index - offset];
  }
  return findComponents(edges, BASELINE_THRESHOLD);
};

/** Returns the index of the darkest pixel in each column of `baseline`. */
const traceBaseline = ({data, width}: InkImage, baseline: Component) => {
  const trace: number[] = [];
  for (const index of baseline.pixelIndexes) {
    const column = (index % width) - baseline.left;
    if (data[index] > (data[trace[column]] ?? 0)) {
      trace[column] = index;
    }
  }
  return trace;
};

const findTicksOn = (
  page: InkImage,
  strokes: InkImage,
  baseline: Component,
): Tick[] => {
  const {data, width} = page;
  const trace = traceBaseline(strokes, baseline);
  // Blurred letters merge into a stroke too, but its ink is uneven.
  const evenness = getMedian(
    trace.map(index => strokes.data[index] / data[index]),
  );
  if (evenness < MIN_BASELINE_EVENNESS) {
    return [];
  }
  const sampleUpward = (index: number, length: number) =>
    Array.from({length}, (_, step) => data[index - (step + 1) * width] ?? 0);
  const stemInk = trace.map(index =>
    Math.min(...sampleUpward(index, MIN_TICK_HEIGHT)),
  );

  return trace.flatMap((index, column) => {
    const ink = stemInk[column];
    if (ink < Math.max(BASELINE_THRESHOLD, 0.4 * strokes.data[index])) {
      return [];
    }
    const before = stemInk.slice(Math.max(0, column - STROKE_RADIUS), column);
    const after = stemInk.slice(column + 1, column + 1 + STROKE_RADIUS);
    const isPeak =
      before.every(other => other < ink) && after.every(other => other <= ink);
    const isThin = [before, after].every(
      side => side.length < STROKE_RADIUS || Math.min(...side) < 0.6 * ink,
    );
    if (!isPeak || !isThin) {
      return [];
    }
    const [x, y] = [baseline.left + column, Math.floor(index / width)];
    return {
      x,
      y,
      height: [...sampleUpward(index, MAX_TICK_HEIGHT), 0].findIndex(
        other => other < 0.45 * ink,
      ),
      inkMass: measureInkMass(page, x, y),
      lineInk: strokes.data[index],
      isAtLineEnd: Math.min(column, trace.length - column) <= 2 * STROKE_RADIUS,
    };
  });
};

/** Returns the ticks of each horizontal line of `page`, from left to right. */
export const findTicks = (page: InkImage): Tick[][] => {
  const strokes = keepLongStrokes(page, 'x', MIN_BASELINE_RADIUS);
  return findBaselines(strokes).map(baseline =>
    findTicksOn(page, strokes, baseline),
  );
};
