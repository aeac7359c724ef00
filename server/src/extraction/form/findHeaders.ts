import {
  getHeight,
  isOnSameRow,
  padRectangle,
  type Rectangle,
} from '../image/rectangle';
import type {Label} from '../labels/label';
import type {Form} from '../labels/recognizeForm';
import {isSameCaption, splitCaptions} from '../labels/splitCaptions';
import type {Role} from '../labels/vocabulary';
import {findMaximum} from '../statistics';

export interface Header extends Rectangle {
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
const MIN_COLUMN_COUNT = 3;

/** Returns the captions of the row with the most column labels, from left to right. */
export const findHeaders = (form: Form): Header[] => {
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
    .filter(({letters}) => letters)
    .filter(
      caption => !form.labels.some(label => isSameCaption(label, caption)),
    );
  const headers: Header[] = [...form.labels, ...unrecognized]
    .filter(caption => row.some(label => isOnSameRow(label, caption)))
    .sort((a, b) => a.left - b.left);
  // "Procedure" heads the codes when "Description" follows it.
  const [first, second] = headers.filter(({role}) => role === 'description');
  const hasCodeColumn = headers.some(({role}) => role === 'procedureCode');
  return headers.map(header =>
    header === first && second && !hasCodeColumn
      ? {...header, role: 'procedureCode'}
      : header,
  );
};
