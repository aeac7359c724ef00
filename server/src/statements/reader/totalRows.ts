import {sumBy} from '../../../../domain/money';
import {hasWord, isTotalLabel} from './cells';
import {AMOUNT_ROLES} from './mapRows';
import type {ParsedRow} from './parseLines';

const hasDigit = (text: string | null | undefined) => /\d/.test(text ?? '');

const hasProcedureCode = (row: ParsedRow) =>
  /^\S*\d/.test(row.procedureCode ?? '');

const hasTotalLabel = (row: ParsedRow) => row.cells.some(isTotalLabel);

/** Tells whether each amount that `total` prints is the sum of that amount in `rows`. */
export const isSumOfRows = (total: ParsedRow, rows: ParsedRow[]): boolean =>
  total.printedRoles.every(
    role => total[role] === sumBy(rows, row => row[role]),
  );

/** Splits `rows` wherever the guide number changes. A row without one continues the guide above. */
const splitByGuide = (rows: ParsedRow[]): ParsedRow[][] => {
  const sections: ParsedRow[][] = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (section && ['', section[0].guideNumber].includes(row.guideNumber)) {
      section.push(row);
    } else {
      sections.push([row]);
    }
  }
  return sections;
};

/** `rows` are one guide's. Where its items have no procedure codes, only a label marks a total. */
const findTotalsOfGuide = (rows: ParsedRow[]): ParsedRow[] => {
  const numberedRows = rows.filter(row => row.guideNumber !== '');
  const hasCodes = rows.some(hasProcedureCode);
  const items = hasCodes
    ? rows.filter(hasProcedureCode)
    : numberedRows.filter(row => !hasTotalLabel(row));
  // A guide's total is printed above or below its items.
  return [numberedRows[0], numberedRows[numberedRows.length - 1]].filter(
    row => items.length > 0 && !items.includes(row) && isSumOfRows(row, items),
  );
};

/** Returns the `rows` that repeat a guide's number and add up that guide's other rows. */
export const findGuideTotals = (rows: ParsedRow[]): ParsedRow[] => {
  const sections = splitByGuide(rows).filter(
    ([firstRow]) => firstRow.guideNumber !== '',
  );
  const totalsBySection = sections
    .filter(section => section.length > 1)
    .map(findTotalsOfGuide)
    .filter(totals => totals.length > 0);
  // Where few guides have one, an unlabelled sum is a line that equals the others by coincidence.
  const isCommon = totalsBySection.length >= sections.length / 2;
  return totalsBySection.flat().filter(row => isCommon || hasTotalLabel(row));
};

/** A word in a column of procedure codes is a label, such as "Parcial". */
const namesNothing = (row: ParsedRow, previousRow: ParsedRow | undefined) =>
  /^$|^\D{4,}$/.test(row.guideNumber) &&
  (row.procedureCode === null ||
    (!hasDigit(row.procedureCode) && hasDigit(previousRow?.procedureCode))) &&
  (row.patientName === null || row.patientName === previousRow?.patientName);

/** Tells whether `row` counts some of the `rowCount` rows above, as in "2 guias", in place of naming a guide. */
const printsCount = (row: ParsedRow, rowCount: number) => {
  const cell = row.guideNumber || (row.procedureCode ?? '');
  return (
    /^[1-9]\d*( (guia|guide|claim|ite|lin|reg|proc)\p{L}*)?$/iu.test(cell) &&
    Number.parseInt(cell, 10) <= rowCount &&
    (hasWord(cell) ||
      /^total( geral)?\W*$/i.test(row.cells.find(Boolean) ?? ''))
  );
};

/**
 * Returns the `rows` that name no guide and add up the rows above them, counted from the start of
 * the file or from an earlier total or gap in the row numbers. `subtotals` count in no sum.
 */
export const findSectionTotals = (
  rows: ParsedRow[],
  subtotals: Set<ParsedRow>,
): Set<ParsedRow> => {
  const totals = new Set<ParsedRow>();
  const runningSums = {paidAmount: 0, rejectedAmount: 0};
  const sectionStarts = {
    paidAmount: new Set([0]),
    rejectedAmount: new Set([0]),
  };
  const startSection = () =>
    AMOUNT_ROLES.forEach(role => sectionStarts[role].add(runningSums[role]));

  rows.forEach((row, index) => {
    const previousRow: ParsedRow | undefined = rows[index - 1];
    const addsUp =
      row.printedRoles.every(role =>
        sectionStarts[role].has(runningSums[role] - row[role]),
      ) &&
      (namesNothing(row, previousRow) || printsCount(row, index));
    if (addsUp || row.rowNumber - 1 !== previousRow?.rowNumber) {
      startSection();
    }
    if (addsUp) {
      totals.add(row);
    } else if (!subtotals.has(row)) {
      runningSums.paidAmount += row.paidAmount;
      runningSums.rejectedAmount += row.rejectedAmount;
    }
  });
  return totals;
};
