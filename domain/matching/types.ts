import type {IsoDate} from '../dates';
import type {Cents} from '../money';

export const LINE_RESULTS = [
  'matched',
  'differs',
  'rejected',
  'notFound',
] as const;
export type LineResult = (typeof LINE_RESULTS)[number];

/** In evaluation order: the first hold that applies wins. */
export const HOLDS = [
  'notFound',
  'draft',
  'reversal',
  'duplicate',
  'overCap',
  'overpaid',
  'unclear',
] as const;
export type Hold = (typeof HOLDS)[number];

/** Why a guide's lines do not equal its open amount. */
export type Difference = 'short' | 'over' | 'nothingPaid' | 'paysWonDispute';

/** Amounts that differ by at most this many cents are considered equal. */
export const TOLERANCE: Cents = 1;

/** The user's accumulated decisions about one line. */
export interface LineDecision {
  ignored?: boolean;
  /** Holds that the user chose to post through. Waiving `draft` submits the guide. */
  waivedHolds?: Hold[];
  /** Post the paid amount and drop the rejected amount. */
  paymentOnly?: boolean;
  /** The amount in the paid column is a rejection. */
  asRejected?: boolean;
  /** Reject whatever stays open on the guide after posting. */
  rejectRest?: boolean;
}

export interface StatementLine {
  paidAmount: Cents;
  rejectedAmount: Cents;
  procedureCode: string | null;
  reasonCode: string | null;
  reasonText: string | null;
  /** Null when the batch's payment date applies. */
  paidOn: IsoDate | null;
  /** The file does not say whether the amount was paid or rejected. */
  unclear: boolean;
  decision: LineDecision;
}
