import {
  getArea,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  isOnSameRow,
  padRectangle,
  type Rectangle,
} from '../image/rectangle';
import type {Form} from '../labels/recognizeForm';
import type {Role} from '../labels/vocabulary';
import {findRuleBetween} from '../page/rules';
import type {TextLine} from '../page/scanPage';
import {findMaximum, getMedian} from '../statistics';
import {findHeaders, type Header} from './findHeaders';
import {extendAlongRow} from './locateValue';

/** The area of each filled cell of one row of the table of items. */
export type ItemRow = Partial<Record<Role, Rectangle>>;

const END_ROLES: (Role | undefined)[] = [
  'tableEnd',
  'doctorName',
  'doctorRegistry',
  'itemTotal',
  'procedureTotal',
  'guideTotal',
];
/** In text heights. */
const MAX_ROW_GAP = 6;

/** Returns the words of each row between the headers and the end of the table. */
const findRowWords = (form: Form, headers: Header[]): Rectangle[][] => {
  const top = getMedian(headers.map(({bottom}) => bottom));
  // A label directly under the headers is the second line of one of them.
  const endLabel = form.labels.find(
    label =>
      label.top > top + getHeight(label) && END_ROLES.includes(label.role),
  );
  const [first, last] = [headers[0], headers[headers.length - 1]];
  const left =
    findRuleBetween(form.verticalRules, first.left, 0, getCenterY(first)) ?? 0;
  const right =
    findRuleBetween(
      form.verticalRules,
      last.right,
      form.image.width,
      getCenterY(last),
    ) ?? Infinity;
  const lines = form.lines.filter(
    line =>
      line.right > left &&
      line.left < right &&
      getCenterY(line) > top &&
      getCenterY(line) < (endLabel?.top ?? Infinity),
  );
  // The first line of each row is its widest, which fixes the row's position best.
  const rows: TextLine[][] = [];
  for (const line of lines.toSorted((a, b) => getWidth(b) - getWidth(a))) {
    const row = rows.find(([widest]) =>
      isOnSameRow(padRectangle(widest, 3), line),
    );
    if (row) {
      row.push(line);
    } else if (line.text) {
      rows.push([line]);
    }
  }
  rows.sort(([a], [b]) => a.top - b.top);
  const gapIndex = rows.findIndex(
    ([line], index) =>
      line.top - (rows[index - 1]?.[0].bottom ?? top) >
      MAX_ROW_GAP * getHeight(line),
  );
  const itemRows = (gapIndex < 0 ? rows : rows.slice(0, gapIndex)).filter(row =>
    row.some(({text}) => /\d\W?\d\d/.test(text)),
  );
  return itemRows.map(row => {
    const textHeight = getMedian(row.filter(({text}) => text).map(getHeight));
    return row
      .filter(line => getHeight(line) > 0.6 * textHeight)
      .flatMap(({words}) => words);
  });
};

/** Returns the x coordinate of the rule between two columns, or else of the widest gap in `contents`. */
const findColumnBoundary = (
  form: Form,
  previous: Header,
  next: Header,
  contents: Rectangle[],
): number => {
  const rule = findRuleBetween(
    form.verticalRules,
    next.left,
    previous.right,
    getCenterY(next),
  );
  if (rule !== undefined) {
    return rule;
  }
  const end = getCenterX(next);
  const gaps = [];
  let start = getCenterX(previous);
  for (const {left, right} of contents.filter(content => content.left < end)) {
    gaps.push({start, end: left});
    start = Math.max(start, right);
  }
  const lastGap = {start, end};
  // A gap under either header is probably within its column, so its distance counts against it.
  const scoreGap = (gap: typeof lastGap) =>
    gap.end -
    gap.start -
    Math.max(0, gap.start - next.left, previous.right - gap.end) / 2;
  const widest = findMaximum([...gaps, lastGap], scoreGap) ?? lastGap;
  return (widest.start + widest.end) / 2;
};

/** Returns undefined when the form has no table of items. */
export const findItemRows = (form: Form): ItemRow[] | undefined => {
  const headers = findHeaders(form);
  if (headers.length === 0) {
    return undefined;
  }
  const rows = findRowWords(form, headers);
  const words = rows.flat();
  const combs = form.combs.filter(comb =>
    words.some(word => isOnSameRow(comb, word)),
  );
  const contents = [...words, ...combs].sort((a, b) => a.left - b.left);
  const boundaries = headers
    .slice(1)
    .map((header, index) =>
      findColumnBoundary(form, headers[index], header, contents),
    );
  const getColumnIndex = (word: Rectangle) =>
    boundaries.filter(boundary => boundary < getCenterX(word)).length;

  return rows.map(rowWords => {
    const row: ItemRow = {};
    headers.forEach(({role}, columnIndex) => {
      const cellWords = rowWords.filter(
        word => getColumnIndex(word) === columnIndex,
      );
      const largest = findMaximum(cellWords, getArea);
      if (role && largest) {
        row[role] = extendAlongRow(largest, cellWords);
      }
    });
    return row;
  });
};
