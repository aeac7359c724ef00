import type {IsoDate} from '../dates';
import type {Cents} from '../money';

export const GUIDE_STATUSES = [
  'draft',
  'submitted',
  'partial',
  'paid',
  'denied',
  'disputed',
  'closed',
] as const;
export type GuideStatus = (typeof GUIDE_STATUSES)[number];

export type DisputeStatus = 'open' | 'won' | 'partial' | 'lost';

/** `pending` and `disputed` are the unsettled states. */
export const REJECTION_STATES = [
  'pending',
  'disputed',
  'won',
  'partial',
  'lost',
  'accepted',
  'recovered',
  'voided',
] as const;
export type RejectionState = (typeof REJECTION_STATES)[number];

export interface LedgerItem {
  id: number;
  procedureCode: string;
  total: Cents;
}

export interface LedgerEntry {
  /** Posting order among the guide's payments and rejections. */
  sequence: number;
  amount: Cents;
  voidedAt: string | null;
}

/** One statement line's contribution to a payment. */
export interface PaymentPart {
  procedureCode: string | null;
  amount: Cents;
}

export interface LedgerPayment extends LedgerEntry {
  markedAsRecovery: boolean;
  /** Empty for a payment that was entered manually. */
  parts: PaymentPart[];
}

export interface LedgerDispute {
  status: DisputeStatus;
  claimedAmount: Cents;
  recoveredAmount: Cents;
}

export interface LedgerRejection extends LedgerEntry {
  itemId: number | null;
  procedureCode: string | null;
  acceptedAt: string | null;
  /** Oldest first, without withdrawn disputes. */
  disputes: LedgerDispute[];
}

/** The facts from which a guide's totals, status and item allocation are derived. */
export interface Ledger {
  submittedOn: IsoDate | null;
  items: LedgerItem[];
  payments: LedgerPayment[];
  rejections: LedgerRejection[];
}
