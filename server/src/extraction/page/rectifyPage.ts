import {
  blurImage,
  createImage,
  maskImage,
  resizeImage,
  sampleBilinear,
  type InkImage,
} from '../image/inkImage';
import {keepLongStrokes, type Axis} from '../image/morphology';
import {
  getHeight,
  getWidth,
  padRectangle,
  type Rectangle,
} from '../image/rectangle';
import {getQuantile} from '../statistics';
import {
  fitLineFamily,
  getLineOffset,
  type InkPoint,
  type LineFamily,
} from './lineFamily';
import type {PhotoInk} from './loadInk';

/** Page pixels per photo pixel. Every length after rectification is in page pixels. */
const PAGE_SCALE = 2;
/** A stroke counts once for each radius that it exceeds, so that rules outweigh letters. */
const STROKE_RADII = [3, 8];
const STROKE_THRESHOLD = 45;
const PRINT_THRESHOLD = 70;
const MIN_PRINT_CONTRAST = 35;
const MIN_PRINT_PIXEL_COUNT = 500;
const OUTLIER_FRACTION = 0.001;
const MARGIN = 30;

interface Perspective {
  rows: LineFamily;
  columns: LineFamily;
}

const collectPoints = (
  {data, width, height}: InkImage,
  axis: Axis,
  threshold: number,
): InkPoint[] => {
  const points: InkPoint[] = [];
  data.forEach((ink, index) => {
    if (ink > threshold) {
      const x = (index % width) - width / 2;
      const y = Math.floor(index / width) - height / 2;
      const [along, across] = axis === 'x' ? [x, y] : [y, x];
      points.push({along, across, weight: ink - threshold});
    }
  });
  return points;
};

const fitStrokes = (photo: InkImage, axis: Axis): LineFamily =>
  fitLineFamily(
    STROKE_RADII.flatMap(radius =>
      collectPoints(
        keepLongStrokes(photo, axis, radius),
        axis,
        STROKE_THRESHOLD,
      ),
    ),
  );

const findPrintedArea = (
  points: InkPoint[],
  {rows, columns}: Perspective,
): Rectangle => {
  const xValues = points.map(({along, across}) =>
    getLineOffset(columns, across, along),
  );
  const yValues = points.map(({along, across}) =>
    getLineOffset(rows, along, across),
  );
  return {
    left: getQuantile(xValues, OUTLIER_FRACTION),
    top: getQuantile(yValues, OUTLIER_FRACTION),
    right: getQuantile(xValues, 1 - OUTLIER_FRACTION),
    bottom: getQuantile(yValues, 1 - OUTLIER_FRACTION),
  };
};

const warpArea = (
  source: InkImage,
  {rows, columns}: Perspective,
  area: Rectangle,
): InkImage => {
  const page = createImage(
    Math.round(getWidth(area) * PAGE_SCALE),
    Math.round(getHeight(area) * PAGE_SCALE),
  );
  for (let pageY = 0; pageY < page.height; pageY++) {
    const rowOffset = area.top + pageY / PAGE_SCALE;
    const rowSlope = rows.slope + rows.convergence * rowOffset;
    for (let pageX = 0; pageX < page.width; pageX++) {
      const columnOffset = area.left + pageX / PAGE_SCALE;
      const columnSlope = columns.slope + columns.convergence * columnOffset;
      // The intersection of this row's line with this column's line.
      const x =
        (columnOffset + columnSlope * rowOffset) / (1 - columnSlope * rowSlope);
      const y = rowOffset + rowSlope * x;
      page.data[pageY * page.width + pageX] = sampleBilinear(
        source,
        x * PAGE_SCALE + source.width / 2,
        y * PAGE_SCALE + source.height / 2,
      );
    }
  }
  return page;
};

/** Removes skew and perspective, and crops to the print. Returns undefined for a blank photo. */
export const rectifyPage = async ({
  ink,
  contrast,
}: PhotoInk): Promise<InkImage | undefined> => {
  const denoised = await blurImage(contrast, 0.7);
  const printPoints = collectPoints(
    maskImage(await blurImage(ink, 0.7), denoised, MIN_PRINT_CONTRAST),
    'x',
    PRINT_THRESHOLD,
  );
  if (printPoints.length < MIN_PRINT_PIXEL_COUNT) {
    return undefined;
  }

  const perspective = {
    rows: fitStrokes(denoised, 'x'),
    columns: fitStrokes(denoised, 'y'),
  };
  return warpArea(
    await resizeImage(ink, ink.width * PAGE_SCALE, ink.height * PAGE_SCALE),
    perspective,
    padRectangle(findPrintedArea(printPoints, perspective), MARGIN),
  );
};
