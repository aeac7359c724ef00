import {sumBy, type Cents} from '../money';
import {normalizeIdentifier, normalizeText} from '../text';
import type {NumberedGuide} from './findGuide';

export const MAX_SUGGESTION_COUNT = 3;

const REASON_WEIGHTS = {
  sameNumber: 8,
  otherAgreement: 4,
  samePatient: 3,
  sameAmount: 2,
  swappedDigits: 2,
  oneDigitOff: 1,
};
export type SuggestionReason = keyof typeof REASON_WEIGHTS;

const DIGITS = [...'0123456789'];

/** What a statement says about a guide that was not found. */
export interface UnknownGuide {
  guideNumber: string;
  patientName: string | null;
  /** Paid plus rejected. */
  amount: Cents;
}

export interface CandidateGuide extends NumberedGuide {
  patientName: string;
  openTotal: Cents;
  isSameAgreement: boolean;
}

/** Maps the normalized `printedNumber`, and each number one typing error away, to how they differ. */
export const listSimilarNumbers = (
  printedNumber: string,
): Map<string, SuggestionReason> => {
  const key = normalizeIdentifier(printedNumber);
  const reasons = new Map<string, SuggestionReason>();
  if (key === '') {
    return reasons;
  }
  for (let index = 0; index <= key.length; index++) {
    const prefix = key.slice(0, index);
    reasons.set(prefix + key.slice(index + 1), 'oneDigitOff');
    for (const digit of DIGITS) {
      reasons.set(prefix + digit + key.slice(index), 'oneDigitOff');
      reasons.set(prefix + digit + key.slice(index + 1), 'oneDigitOff');
    }
    if (index + 1 < key.length) {
      reasons.set(
        prefix + key[index + 1] + key[index] + key.slice(index + 2),
        'swappedDigits',
      );
    }
  }
  reasons.delete('');
  return reasons.set(key, 'sameNumber');
};

/** Returns the likeliest of `candidates`, best first, or none when too many are equally likely. */
export const rankSuggestions = <Guide extends CandidateGuide>(
  unknown: UnknownGuide,
  candidates: Guide[],
): {guide: Guide; reasons: SuggestionReason[]}[] => {
  const similarNumbers = listSimilarNumbers(unknown.guideNumber);
  const patientKey = normalizeText(unknown.patientName ?? '');

  const findReasons = (guide: Guide): SuggestionReason[] => {
    const numberReason =
      similarNumbers.get(normalizeIdentifier(guide.number)) ??
      similarNumbers.get(normalizeIdentifier(guide.payerNumber ?? ''));
    const reasons: SuggestionReason[] = [];
    if (normalizeText(guide.patientName) === patientKey) {
      reasons.push('samePatient');
    }
    if (unknown.amount > 0 && guide.openTotal === unknown.amount) {
      reasons.push('sameAmount');
    }
    if (numberReason) {
      reasons.push(guide.isSameAgreement ? numberReason : 'otherAgreement');
    }
    return reasons;
  };

  const ranked = candidates
    .map(guide => {
      const reasons = findReasons(guide);
      return {
        guide,
        reasons,
        score: sumBy(reasons, reason => REASON_WEIGHTS[reason]),
      };
    })
    .sort((a, b) => b.score - a.score);
  const likeliest = ranked.filter(({score}) => score > ranked[0].score * 0.6);
  const isInconclusive =
    likeliest.length > MAX_SUGGESTION_COUNT &&
    ranked[0].score < REASON_WEIGHTS.samePatient;
  return isInconclusive ? [] : likeliest.slice(0, MAX_SUGGESTION_COUNT);
};
