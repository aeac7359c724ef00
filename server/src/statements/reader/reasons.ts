import type {StatementLine} from '../../../../domain/matching/types';

type LineReason = Pick<StatementLine, 'reasonCode' | 'reasonText'>;

/** A code alone, a TISS code before its text, and a payer's own code before a dash or colon. */
const CODED_REASON_PATTERNS = [
  /^([A-Z]{0,3}-?\d{1,8})(?:[.,]0+)?$/i,
  /^[([]?(\d{4})[)\]]?[\s:.–—-]+(\D.*)$/s,
  /^([A-Z]{0,3}-?\d{1,8}) ?[:–—-] ?(\D.*)$/is,
];

const MAX_CODE_LENGTH = 20;

const splitReason = (cell: string): LineReason => {
  // A spreadsheet can format a code as a number: 1.705.
  const ungrouped = cell.replace(/^(\d)[.,\s](\d{3})$/, '$1$2');
  for (const pattern of CODED_REASON_PATTERNS) {
    const [, code, text] = pattern.exec(ungrouped) ?? [];
    if (code) {
      // Exports print code 0 on the lines that have no rejection.
      return /^0+$/.test(code)
        ? {reasonCode: null, reasonText: null}
        : {reasonCode: code.toUpperCase(), reasonText: text?.trim() ?? null};
    }
  }
  return {reasonCode: null, reasonText: cell || null};
};

/** Either cell may hold a code, a text or both. */
export const parseReason = (codeCell: string, textCell: string): LineReason => {
  const fromText = splitReason(textCell);
  if (codeCell === '') {
    return fromText;
  }
  const fromCode = splitReason(codeCell);
  const isOpaqueCode =
    fromCode.reasonText === codeCell &&
    codeCell.length <= MAX_CODE_LENGTH &&
    !/\s/.test(codeCell);
  if (isOpaqueCode) {
    return {reasonCode: codeCell, reasonText: fromText.reasonText};
  }
  return {
    reasonCode: fromCode.reasonCode ?? fromText.reasonCode,
    reasonText: fromText.reasonText ?? fromCode.reasonText,
  };
};
