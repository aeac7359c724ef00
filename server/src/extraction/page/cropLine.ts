import {createImage, cropImage, type InkImage} from '../image/inkImage';
import {getHeight, padRectangle, type Rectangle} from '../image/rectangle';
import {getMedian, getQuantile} from '../statistics';

/** Takes in the accents and commas that are too faint to be within a word's bounds. */
const INK_MARGIN = 4;

/** Returns the [start, end) column ranges that hold no ink, except those at either end. */
const findGaps = ({data, width}: InkImage, threshold: number) => {
  const hasInk = new Array<boolean>(width).fill(false);
  data.forEach((ink, index) => {
    hasInk[index % width] ||= ink > threshold;
  });
  const inkColumns = [...hasInk.keys()].filter(x => hasInk[x]);
  return inkColumns
    .slice(1)
    .map((end, index) => ({start: inkColumns[index] + 1, end}))
    .filter(({start, end}) => end > start);
};

/** Moves widely spaced characters, as in a comb, together. Word spaces stay wider than the rest. */
const closeGaps = (line: InkImage, textHeight: number): InkImage => {
  const gaps = findGaps(line, 100);
  const typicalGap = getMedian(gaps.map(({start, end}) => end - start)) ?? 0;
  if (typicalGap < 0.5 * textHeight) {
    return line;
  }
  const columns = [...new Array(line.width).keys()].filter(x =>
    gaps.every(({start, end}) => {
      const margin = textHeight * (end - start > 2 * typicalGap ? 0.45 : 0.14);
      return x < start + margin || x >= end - margin;
    }),
  );
  const compact = createImage(columns.length, line.height);
  for (let y = 0; y < line.height; y++) {
    compact.data.set(
      columns.map(x => line.data[y * line.width + x]),
      y * compact.width,
    );
  }
  return compact;
};

/** Crops the text within `bounds` at full contrast, with a blank border of `padding` text heights. */
export const cropLine = (
  page: InkImage,
  bounds: Rectangle,
  padding: number,
): InkImage => {
  const textHeight = getHeight(bounds);
  const crop = cropImage(page, padRectangle(bounds, INK_MARGIN));
  const darkestInk = Math.max(getQuantile(crop.data, 0.98), 60);
  const line = closeGaps(
    {...crop, data: crop.data.map(ink => (ink * 230) / darkestInk)},
    textHeight,
  );
  return cropImage(
    line,
    padRectangle(
      {left: 0, top: 0, right: line.width, bottom: line.height},
      // A lone digit needs more paper around it to be recognized.
      Math.max(padding * textHeight, (2.6 * textHeight - line.width) / 2),
      padding * textHeight - INK_MARGIN,
    ),
  );
};
