import {findComponents, type Component} from '../image/components';
import {blurImage, cropImage, type InkImage} from '../image/inkImage';
import {dilateImage, erodeImage, keepLongStrokes} from '../image/morphology';
import {getHeight, getWidth, type Rectangle} from '../image/rectangle';
import {findMaximum, getQuantile} from '../statistics';

const LETTER_GAP_RADIUS = 6;
const MIN_TEXT_HEIGHT = 7;
const MAX_TEXT_HEIGHT = 120;
const MIN_THRESHOLD = 42;

/** Scales with the darkness of the print, which blur and thin fonts reduce. */
const chooseThreshold = ({data}: InkImage): number => {
  const printInk =
    getQuantile(
      data.filter(ink => ink > MIN_THRESHOLD),
      0.9,
    ) ?? 0;
  return Math.max(MIN_THRESHOLD, 0.33 * printInk);
};

/** Returns the rows at which `profile`, a pixel count for each row, dips between two lines of text. */
const findValleys = (profile: number[], firstRow: number): number[] => {
  const getDepth = (row: number) =>
    Math.min(
      Math.max(...profile.slice(0, row)),
      Math.max(...profile.slice(row)),
    ) / profile[row];
  const innerRows = [...profile.keys()].slice(4, -4);
  const valley = findMaximum(innerRows, getDepth);
  if (valley === undefined || getDepth(valley) < 3) {
    return [];
  }
  return [
    ...findValleys(profile.slice(0, valley), firstRow),
    firstRow + valley,
    ...findValleys(profile.slice(valley), firstRow + valley),
  ];
};

/** Clears the pixels of `mask` at which two lines of `component` touch. */
const separateLines = (mask: InkImage, component: Component) => {
  const getRow = (index: number) => Math.floor(index / mask.width);
  const profile = new Array<number>(getHeight(component)).fill(0);
  for (const index of component.pixelIndexes) {
    profile[getRow(index) - component.top] += 1;
  }
  const valleys = findValleys(profile, component.top);
  for (const index of component.pixelIndexes) {
    if (valleys.includes(getRow(index))) {
      mask.data[index] = 0;
    }
  }
};

/** Returns the tight bounds of each word in `text`, a page without its rules. */
export const findWords = async (text: InkImage): Promise<Rectangle[]> => {
  const smooth = await blurImage(text, 1.4);
  const threshold = chooseThreshold(smooth);
  const smeared = erodeImage(
    dilateImage(smooth, 'x', LETTER_GAP_RADIUS),
    'x',
    LETTER_GAP_RADIUS,
  );
  // Drops what is left of horizontal rules.
  const mask = keepLongStrokes(smeared, 'y', 1);
  findComponents(mask, threshold)
    .filter(component => getWidth(component) > 1.5 * getHeight(component))
    .filter(component => getHeight(component) > 2 * MIN_TEXT_HEIGHT)
    .forEach(component => separateLines(mask, component));
  return findComponents(mask, threshold)
    .filter(
      word =>
        getHeight(word) >= MIN_TEXT_HEIGHT &&
        getHeight(word) <= MAX_TEXT_HEIGHT &&
        cropImage(smooth, word).data.some(ink => ink > 1.4 * threshold),
    )
    .map(({left, top, right, bottom}) => ({left, top, right, bottom}));
};
