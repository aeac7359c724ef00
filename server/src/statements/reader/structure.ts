import type {ParsedRow} from './parseLines';
import {isSumOfRows} from './totalRows';

/**
 * Maps each line that has item rows under it, with a procedure code and no guide number, to those.
 * A guide's items end at `grandTotalRowNumber`: a summary by procedure can follow that row.
 */
export const findItems = (
  lines: ParsedRow[],
  grandTotalRowNumber: number,
): Map<ParsedRow, ParsedRow[]> => {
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
    } else if (
      parent &&
      parent.rowNumber < grandTotalRowNumber &&
      grandTotalRowNumber < line.rowNumber
    ) {
      parent = undefined;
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
    isHeading(parent) && (parent.unclear || !isSumOfRows(parent, items));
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
