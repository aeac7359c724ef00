import {normalizeIdentifier} from '../text';

export interface NumberedGuide {
  number: string;
  payerNumber: string | null;
}

/**
 * Finds the guide that `printedNumber` names among one agreement's `candidates`: by number, then by
 * payer number, then by either one normalized. A step counts only when exactly one guide fits.
 */
export const findGuide = <Guide extends NumberedGuide>(
  printedNumber: string,
  candidates: Guide[],
): Guide | null => {
  const isEquivalent = (identifier: string | null) => {
    const key = normalizeIdentifier(printedNumber);
    return (
      key !== '' &&
      identifier !== null &&
      normalizeIdentifier(identifier) === key
    );
  };
  const predicates = [
    (guide: Guide) => guide.number === printedNumber,
    (guide: Guide) => guide.payerNumber === printedNumber,
    (guide: Guide) =>
      isEquivalent(guide.number) || isEquivalent(guide.payerNumber),
  ];
  for (const predicate of predicates) {
    const matches = candidates.filter(predicate);
    if (matches.length === 1) {
      return matches[0];
    }
  }
  return null;
};
