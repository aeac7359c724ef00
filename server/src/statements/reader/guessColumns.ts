import type {ColumnMap, ColumnRole} from '../../../../domain/api/statements';
import {hasWord, isIdentifier} from './cells';
import {guessAmountColumns} from './guessAmountColumns';
import {
  findBest,
  hasMostly,
  hasOnlyTissCodes,
  isDate,
  isEmpty,
  isMoney,
  isNamed,
  sampleColumns,
  type Column,
} from './sampleColumns';
import type {Table} from './table';

/** Returns how many of `numbers` name a guide of the agreement. */
type CountGuides = (numbers: string[]) => number;

const scoreGuideNumber = (column: Column, countGuides: CountGuides) => {
  const isNamedGuide = isNamed(column, 'guide');
  const isOtherNumber = isNamedGuide
    ? isNamed(column, 'count', 'date', 'amount')
    : isNamed(column, 'count', 'date', 'amount', 'paid', 'rejected') ||
      hasMostly(column, isMoney);
  if (isEmpty(column) || isOtherNumber) {
    return 0;
  }
  const numbers = [...new Set(column.values)];
  // The added 1 keeps a constant column, such as a lot number, from winning on one coincidence.
  const knownShare = countGuides(numbers) / (numbers.length + 1);
  const nameScore =
    1 +
    Number(/guia|guide|claim/.test(column.words)) +
    Number(isNamed(column, 'ownGuide')) +
    2 * Number(hasMostly(column, isIdentifier));
  return 10 * knownShare + (isNamedGuide ? nameScore : 0);
};

/** In assignment order. Each function scores a column that has no role yet. */
const DETAIL_SCORERS: [ColumnRole, (column: Column) => number][] = [
  [
    'paidOn',
    column =>
      Number(
        isNamed(column, 'paid') &&
          !/previs|expected/.test(column.words) &&
          hasMostly(column, isDate),
      ),
  ],
  [
    'reasonCode',
    column =>
      Number(
        isNamed(column, 'reason', 'rejected') &&
          !isNamed(column, 'amount') &&
          (isNamed(column, 'code') || hasOnlyTissCodes(column)),
      ),
  ],
  [
    'reasonText',
    column => {
      if (isNamed(column, 'reason')) {
        return 2;
      }
      const isText = isEmpty(column) || hasMostly(column, hasWord);
      const isFlag = hasMostly(column, value =>
        /^(sim|n[aã]o|yes|no)$/i.test(value),
      );
      return Number(
        isNamed(column, 'rejected') &&
          !isNamed(column, 'amount') &&
          isText &&
          !isFlag,
      );
    },
  ],
  [
    'procedureCode',
    column => {
      if (isNamed(column, 'guide', 'date', 'amount', 'count', 'patient')) {
        return 0;
      }
      if (isNamed(column, 'procedure')) {
        const isCode = (value: string) =>
          /^\S*\d/.test(value) && !/\//.test(value) && !isMoney(value);
        return hasMostly(column, isCode)
          ? 2 + Number(isNamed(column, 'code'))
          : 0;
      }
      // TUSS procedure codes have eight digits and start with 1 to 4.
      return Number(
        /^(cod|item)\w*( item)?$/.test(column.words) &&
          hasMostly(column, value => /^[1-4]\d{7}$/.test(value)),
      );
    },
  ],
  [
    'patientName',
    column =>
      Number(
        isNamed(column, 'patient') &&
          hasMostly(column, value => hasWord(value) && !isIdentifier(value)),
      ),
  ],
];

/** Guesses each role's column from the names and the values of the table's columns. */
export const guessColumnMap = (
  table: Table,
  countGuides: CountGuides,
): Partial<ColumnMap> => {
  const columnMap: Partial<ColumnMap> = {};
  let unassigned = sampleColumns(table);
  const assignRole = (role: ColumnRole, column: Column | undefined) => {
    if (column) {
      columnMap[role] = column.name;
      unassigned = unassigned.filter(({name}) => name !== column.name);
    }
  };

  assignRole(
    'guideNumber',
    findBest(unassigned, column => scoreGuideNumber(column, countGuides)),
  );
  const {paid, rejected} = guessAmountColumns(unassigned);
  assignRole('paidAmount', paid);
  assignRole('rejectedAmount', rejected);
  for (const [role, getScore] of DETAIL_SCORERS) {
    assignRole(role, findBest(unassigned, getScore));
  }
  // Without a rejected column, a remark taken for a reason would hold its line as unclear.
  if (columnMap.rejectedAmount && !columnMap.reasonText) {
    assignRole(
      'reasonText',
      unassigned.find(column => isNamed(column, 'remark')),
    );
  }
  return columnMap;
};
