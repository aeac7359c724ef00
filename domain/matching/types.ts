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

/** What the user can decide about: each hold, and a short payment. */
export const DECISION_KINDS = [...HOLDS, 'short'] as const;
export type DecisionKind = (typeof DECISION_KINDS)[number];

export const DECISION_ACTIONS = [
  'ignore',
  'link',
  'submit',
  'post',
  'postNew',
  'postPaymentOnly',
  'postAsRejected',
  'rejectRest',
  'reset',
] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

/** Why a guide's lines do not equal its open amount. */
export type Difference = 'short' | 'over' | 'nothingPaid' | 'paysWonDispute';

/** Amounts that differ by at most this many cents are considered equal. */
export const TOLERANCE: Cents = 1;

/** The user's accumulated decisions about one line. */
export interface LineDecision {
  ignored?: boolean;
  /** The user chose the line's guide, so its printed number is not looked up. */
  linked?: boolean;
  /** Submit the draft guide before posting. */
  submitsDraft?: boolean;
  /** The line repeats none of the guide's first `reviewedEntryCount` entries. Later ones are still checked. */
  reviewedEntryCount?: number;
  allowsOverpayment?: boolean;
  /** The amount in the paid column of an unclear line is a payment. */
  asPaid?: boolean;
  /** Post the paid amount and drop the rejected amount. */
  paymentOnly?: boolean;
  /** Post the rejected amount and drop the paid amount. */
  rejectionOnly?: boolean;
  /** The amount in the paid column is a rejection. */
  asRejected?: boolean;
  /** Reject whatever stays open on the guide after posting. */
  rejectRest?: boolean;
  /** What a decision on the guide's other lines meant for this one. Requesting it again is a no-op. */
  impliedAction?: DecisionAction;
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
