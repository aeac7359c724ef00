import {
  getArea,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getUnion,
  isOnSameRow,
  type Rectangle,
} from '../image/rectangle';
import type {Label} from '../labels/label';
import type {Form} from '../labels/recognizeForm';
import {findRuleBetween} from '../page/rules';
import type {TextLine} from '../page/scanPage';
import {findMaximum} from '../statistics';

// Distances are in text heights.
const MAX_DISTANCE_BELOW = 3.5;
const MAX_OUTDENT = 1.5;
const MAX_GAP_WITHIN_VALUE = 4;

const isLabelLine = ({labels}: Form, line: TextLine) =>
  labels.some(label => label.line === line);

/** Extends `start` with the `parts` that continue it on either side, such as a comb date's groups. */
export const extendAlongRow = (
  start: Rectangle,
  parts: Rectangle[],
): Rectangle => {
  const getDistance = (part: Rectangle) => -getHorizontalOverlap(start, part);
  return parts
    .filter(
      part =>
        isOnSameRow(start, part) && getHeight(part) > 0.55 * getHeight(start),
    )
    .sort((a, b) => getDistance(a) - getDistance(b))
    .reduce(
      (area, part) =>
        -getHorizontalOverlap(area, part) <
        MAX_GAP_WITHIN_VALUE * getHeight(start)
          ? getUnion([area, part])
          : area,
      getUnion([start]),
    );
};

/** The area under `label`, up to the sides of its box or else to the next label on its row. */
const findBox = (form: Form, label: Label): Rectangle => {
  const height = getHeight(label);
  const neighbors = form.labels.filter(other => isOnSameRow(label, other));
  const previousRight = Math.max(
    0,
    ...neighbors
      .filter(other => other.left < label.left)
      .map(({right}) => right),
  );
  const nextLeft = Math.min(
    form.image.width,
    ...neighbors.filter(other => other.left > label.left).map(({left}) => left),
  );
  const findSide = (limit: number) =>
    findRuleBetween(
      form.verticalRules,
      getCenterX(label),
      limit,
      getCenterY(label),
    );
  const box = {
    left: findSide(previousRight) ?? label.left - MAX_OUTDENT * height,
    top: label.bottom,
    right: findSide(nextLeft) ?? nextLeft,
    bottom: label.bottom + (MAX_DISTANCE_BELOW + 1) * height,
  };
  const labelBelow = form.lines.find(
    line =>
      getCenterY(line) > box.top &&
      getHorizontalOverlap(box, line) > 0 &&
      isLabelLine(form, line) &&
      line !== label.line,
  );
  return {...box, bottom: Math.min(box.bottom, labelBelow?.top ?? Infinity)};
};

const findValueBelow = (form: Form, label: Label): Rectangle | undefined => {
  const {left, top, right, bottom} = findBox(form, label);
  const parts = form.lines
    .filter(
      line =>
        line !== label.line &&
        getCenterY(line) > top &&
        getCenterY(line) < bottom,
    )
    .map(line =>
      line.words.filter(
        word => getCenterX(word) > left && getCenterX(word) < right,
      ),
    )
    .filter(words => words.length > 0)
    .map(getUnion);
  const largest = findMaximum(
    parts,
    part => getArea(part) / (getCenterY(part) - label.top) ** 2,
  );
  return largest && extendAlongRow(largest, parts);
};

const findValueBeside = (form: Form, label: Label): Rectangle | undefined => {
  const following = form.lines
    .filter(line => line.left >= label.right && isOnSameRow(label, line))
    .sort((a, b) => a.left - b.left);
  const endIndex = following.findIndex(
    line => isLabelLine(form, line) || /\p{L}\.?:/u.test(line.text),
  );
  const parts = endIndex < 0 ? following : following.slice(0, endIndex);
  const start =
    label.inlineValue ??
    parts.find(part => getHeight(part) > 0.6 * getHeight(label));
  return start && extendAlongRow(start, parts);
};

/** Whether most labels of `form` have their values below them, as opposed to beside them. */
const isStackedLayout = (form: Form) =>
  form.labels.filter(label => findValueBelow(form, label)).length >
  form.labels.filter(label => findValueBeside(form, label)).length;

/** Returns the areas that may hold the value of `label`, from the likeliest. */
export const locateValue = (form: Form, label: Label): Rectangle[] => {
  const [beside, below] = [
    findValueBeside(form, label),
    findValueBelow(form, label),
  ];
  if (!isStackedLayout(form)) {
    return beside ? [beside] : [];
  }
  // The TISS guide number is printed outside any box.
  const canBeBeside =
    label.inlineValue || label.hasColon || label.role === 'number';
  return (canBeBeside ? [beside, below] : [below]).filter(
    area => area !== undefined,
  );
};
