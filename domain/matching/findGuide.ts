import {normalizeIdentifier} from '../text';

export interface NumberedGuide {
  number: string;
  payerNumber: string | null;
}

const isEquivalent = (identifier: string | null, printedNumber: string) => {
  const key = normalizeIdentifier(printedNumber);
  return (
    key !== '' && identifier !== null && normalizeIdentifier(identifier) === key
  );
};

const MATCH_STEPS: ((
  guide: NumberedGuide,
  printedNumber: string,
) => boolean)[] = [
  (guide, printedNumber) => guide.number === printedNumber,
  (guide, printedNumber) => guide.payerNumber === printedNumber,
  (guide, printedNumber) =>
    isEquivalent(guide.number, printedNumber) ||
    isEquivalent(guide.payerNumber, printedNumber),
];

/**
 * Finds the guide that `printedNumber` names among one agreement's `candidates`: by number, then by
 * payer number, then by either one normalized. A step counts only when exactly one guide fits.
 */
export const findGuide = <Guide extends NumberedGuide>(
  printedNumber: string,
  candidates: Guide[],
): Guide | null => {
  for (const isMatch of MATCH_STEPS) {
    const matches = candidates.filter(guide => isMatch(guide, printedNumber));
    if (matches.length === 1) {
      return matches[0];
    }
  }
  return null;
};
