import {sumBy} from '../../../../domain/money';
import {AMOUNT_ROLES} from './mapRows';
import type {ParsedRow} from './parseLines';

const hasDigit = (text: string | null | undefined) => /\d/.test(text ?? '');

/** A word in a column of procedure codes is a label, such as "Parcial". */
const namesNothing = (line: ParsedRow, previousLine: ParsedRow | undefined) =>
  /^$|^\D{4,}$/.test(line.guideNumber) &&
  (line.procedureCode === null ||
    (!hasDigit(line.procedureCode) && hasDigit(previousLine?.procedureCode))) &&
  (line.patientName === null || line.patientName === previousLine?.patientName);

/**
 * Returns the `lines` that name no guide and add up the lines above them, counted from the start of
 * the file or from an earlier total or gap in the row numbers.
 */
export const findUnlabelledTotals = (
  lines: ParsedRow[],
  headings: Set<ParsedRow>,
): Set<ParsedRow> => {
  const totals = new Set<ParsedRow>();
  const runningSums = {paidAmount: 0, rejectedAmount: 0};
  const sectionStarts = {
    paidAmount: new Set([0]),
    rejectedAmount: new Set([0]),
  };
  const startSection = () =>
    AMOUNT_ROLES.forEach(role => sectionStarts[role].add(runningSums[role]));

  lines.forEach((line, index) => {
    const previousLine: ParsedRow | undefined = lines[index - 1];
    const addsUp =
      namesNothing(line, previousLine) &&
      line.printedRoles.every(role =>
        sectionStarts[role].has(runningSums[role] - line[role]),
      );
    if (addsUp || line.rowNumber - 1 !== previousLine?.rowNumber) {
      startSection();
    }
    if (addsUp) {
      totals.add(line);
    } else if (!headings.has(line)) {
      runningSums.paidAmount += line.paidAmount;
      runningSums.rejectedAmount += line.rejectedAmount;
    }
  });
  return totals;
};

/** Maps each line that has item rows under it, with a procedure code and no guide number, to those. */
export const findItems = (lines: ParsedRow[]): Map<ParsedRow, ParsedRow[]> => {
  const itemsByParent = new Map<ParsedRow, ParsedRow[]>();
  let parent: ParsedRow | undefined;
  for (const line of lines) {
    const isOtherPatient =
      parent?.procedureCode &&
      parent.patientName &&
      line.patientName &&
      line.patientName !== parent.patientName;
    if (line.guideNumber !== '') {
      parent = line;
    } else if (line.procedureCode !== null && isOtherPatient) {
      // Another patient's row has lost its guide number, and must not be paid to the guide above.
      parent = undefined;
    } else if (line.procedureCode !== null && parent) {
      const items = itemsByParent.get(parent) ?? [];
      items.push(line);
      itemsByParent.set(parent, items);
    }
  }
  return itemsByParent;
};

export const isHeading = (parent: ParsedRow): boolean =>
  parent.procedureCode === null;

/** Copies to `items` what the file prints only on their `parent` row. */
export const inheritFromParent = (
  items: ParsedRow[],
  parent: ParsedRow,
): void => {
  const contradictsHeading =
    isHeading(parent) &&
    (parent.unclear ||
      parent.printedRoles.some(
        role => parent[role] !== sumBy(items, item => item[role]),
      ));
  for (const item of items) {
    item.guideNumber = parent.guideNumber;
    item.patientName ??= parent.patientName;
    item.paidOn ??= parent.paidOn;
    item.unclear ||= contradictsHeading;
    if (
      isHeading(parent) &&
      item.rejectedAmount !== 0 &&
      !item.reasonCode &&
      !item.reasonText
    ) {
      item.reasonCode = parent.reasonCode;
      item.reasonText = parent.reasonText;
    }
  }
};
