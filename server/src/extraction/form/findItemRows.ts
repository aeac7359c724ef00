import {
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  isOnSameRow,
  padRectangle,
  type Rectangle,
} from '../image/rectangle';
import type {Form, Label} from '../labels/recognizeForm';
import {splitCaptions} from '../labels/splitCaptions';
import type {Role} from '../labels/vocabulary';
import {findRuleBetween} from '../page/rules';
import type {TextLine} from '../page/scanPage';
import {findMaximum, getMedian} from '../statistics';
import {extendAlongRow} from './locateValue';

/** The area of each filled cell of one row of the table of items. */
export type ItemRow = Partial<Record<Role, Rectangle>>;

interface Header extends Rectangle {
  role?: Role;
}

const COLUMN_ROLES: (Role | undefined)[] = [
  'procedureCode',
  'description',
  'quantity',
  'factor',
  'unitPrice',
  'itemTotal',
];
const END_ROLES: (Role | undefined)[] = [
  'tableEnd',
  'doctorName',
  'doctorRegistry',
  'itemTotal',
  'procedureTotal',
  'guideTotal',
];
const MIN_COLUMN_COUNT = 3;
/** In text heights. */
const MAX_ROW_GAP = 6;

/** Returns the captions of the row with the most column labels, from left to right. */
const findHeaders = (form: Form): Header[] => {
  const columnLabels = form.labels.filter(({role}) =>
    COLUMN_ROLES.includes(role),
  );
  const listRow = (label: Label) =>
    columnLabels.filter(other =>
      isOnSameRow(padRectangle(label, getHeight(label) / 2), other),
    );
  const row =
    findMaximum(columnLabels.map(listRow), labels => labels.length) ?? [];
  if (row.length < MIN_COLUMN_COUNT) {
    return [];
  }
  const unrecognized = form.lines
    .flatMap(splitCaptions)
    .filter(
      ({line, left}) =>
        !form.labels.some(label => label.line === line && label.left === left),
    );
  return [...form.labels, ...unrecognized]
    .filter(caption => row.some(label => isOnSameRow(label, caption)))
    .sort((a, b) => a.left - b.left);
};

/** Returns the words of each row between the headers and the end of the table. */
const findRowWords = (form: Form, headers: Header[]): Rectangle[][] => {
  const top = getMedian(headers.map(({bottom}) => bottom));
  const endLabel = form.labels.find(
    label => label.top > top && END_ROLES.includes(label.role),
  );
  const lines = form.lines.filter(
    line =>
      getCenterY(line) > top && getCenterY(line) < (endLabel?.top ?? Infinity),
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
  return (gapIndex < 0 ? rows : rows.slice(0, gapIndex)).map(row => {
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
    next.bottom,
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
  const widest =
    findMaximum([...gaps, lastGap], gap => gap.end - gap.start) ?? lastGap;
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
      const widest = findMaximum(cellWords, getWidth);
      if (role && widest) {
        row[role] = extendAlongRow(widest, cellWords);
      }
    });
    return row;
  });
};
