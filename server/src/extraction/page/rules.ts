import {findComponents, type Component} from '../image/components';
import {clearArea, createImage, type InkImage} from '../image/inkImage';
import {dilateImage, keepLongStrokes} from '../image/morphology';
import {getArea, getHeight, getWidth, padRectangle} from '../image/rectangle';

/** A horizontal rule is longer than any word, and a vertical one is taller than any character. */
const HORIZONTAL_RADIUS = 60;
const VERTICAL_RADIUS = 23;
const RULE_THRESHOLD = 45;

const LARGE_CHARACTER_THRESHOLD = 90;

/** A character of a headline or of the guide number can be as tall as a rule, but is much denser than a box. */
const isLargeCharacter = (component: Component) =>
  getHeight(component) > 1.7 * VERTICAL_RADIUS &&
  getHeight(component) < 5 * VERTICAL_RADIUS &&
  getWidth(component) > getHeight(component) / 4 &&
  component.pixelIndexes.length > 0.3 * getArea(component);

// The dilation across each rule tolerates a slight remaining slope.
export const findVerticalRules = (page: InkImage): InkImage => {
  const rules = keepLongStrokes(
    dilateImage(page, 'x', 1),
    'y',
    VERTICAL_RADIUS,
  );
  findComponents(page, LARGE_CHARACTER_THRESHOLD)
    .filter(isLargeCharacter)
    .forEach(character => clearArea(rules, padRectangle(character, 3)));
  return rules;
};

export const findHorizontalRules = (page: InkImage): InkImage =>
  keepLongStrokes(dilateImage(page, 'y', 1), 'x', HORIZONTAL_RADIUS);

/** Treats `rules` as the background, so that text on a shaded band keeps its contrast. */
export const eraseRules = (page: InkImage, rules: InkImage): InkImage => {
  const text = createImage(page.width, page.height);
  for (let index = 0; index < text.data.length; index++) {
    const ruleInk = rules.data[index];
    text.data[index] =
      (255 * (page.data[index] - ruleInk)) / Math.max(255 - ruleInk, 160);
  }
  return text;
};

/** Returns the x coordinate of the first vertical rule that row `y` crosses from `fromX` to `toX`. */
export const findRuleBetween = (
  {data, width}: InkImage,
  fromX: number,
  toX: number,
  y: number,
): number | undefined => {
  const direction = Math.sign(toX - fromX);
  for (let step = 0; step <= Math.abs(toX - fromX); step++) {
    const x = Math.round(fromX + direction * step);
    if (data[Math.round(y) * width + x] >= RULE_THRESHOLD) {
      return x;
    }
  }
  return undefined;
};
