import {normalizeText} from './text';
import {findTissCode} from './tissReasons';

export interface Reason {
  reasonCode: string | null;
  reasonText: string;
}

/** `reasonText` of the rejection that closes a last open cent. */
export const ROUNDING_REASON = 'Rounding';

/** `reasonText` of the rejection that the user derives from a short payment. */
export const SHORT_PAYMENT_REASON = 'Short payment';

/** Returns the grouping key of a reason: its code, shared by equivalent codes, or else its normalized text. */
export const getReasonKey = ({reasonCode, reasonText}: Reason): string =>
  reasonCode
    ? `code:${findTissCode(reasonCode) ?? reasonCode}`
    : `text:${normalizeText(reasonText)}`;

export const getReasonCode = (reasonKey: string): string | null =>
  /^code:(.*)$/s.exec(reasonKey)?.[1] ?? null;
