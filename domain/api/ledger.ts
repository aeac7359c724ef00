import {z} from 'zod';
import type {IsoDate} from '../dates';
import type {DisputeStatus, RejectionState} from '../ledger/types';
import type {Money} from '../money';
import type {Reason} from '../reasons';
import {
  amountSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  positiveAmountSchema,
} from './common';

export const MAX_ARGUMENT_LENGTH = 4000;

/** `version` is always the guide's. */
export const versionSchema = z.object({
  version: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
});

export const paymentSchema = versionSchema.extend({
  id: idSchema.optional(),
  amount: positiveAmountSchema,
  paidOn: dateSchema.optional(),
  reference: createOptionalTextSchema(120),
  allowOverpayment: z.boolean().optional(),
});

export const rejectionSchema = versionSchema.extend({
  id: idSchema.optional(),
  amount: positiveAmountSchema,
  reasonText: createTextSchema(500),
  reasonCode: createOptionalTextSchema(30),
  guideItemId: idSchema.nullish(),
  rejectedOn: dateSchema.optional(),
});

export const voidSchema = versionSchema.extend({reason: createTextSchema(500)});

export const disputeSchema = versionSchema.extend({
  id: idSchema.optional(),
  argument: createTextSchema(MAX_ARGUMENT_LENGTH),
  claimedAmount: positiveAmountSchema,
});

export const closeDisputeSchema = versionSchema.extend({
  status: z.enum(['won', 'partial', 'lost']),
  recoveredAmount: amountSchema.optional(),
});

export type VersionInput = z.output<typeof versionSchema>;
export type PaymentRequest = z.input<typeof paymentSchema>;
export type PaymentInput = z.output<typeof paymentSchema>;
export type RejectionRequest = z.input<typeof rejectionSchema>;
export type RejectionInput = z.output<typeof rejectionSchema>;
export type VoidInput = z.output<typeof voidSchema>;
export type DisputeRequest = z.input<typeof disputeSchema>;
export type DisputeInput = z.output<typeof disputeSchema>;
export type CloseDisputeRequest = z.input<typeof closeDisputeSchema>;
export type CloseDisputeInput = z.output<typeof closeDisputeSchema>;

export interface PostedEntry {
  id: string;
  guideId: string;
  amount: Money;
  importBatchId: string | null;
  createdAt: string;
  voidedAt: string | null;
  voidReason: string | null;
}

export interface Payment extends PostedEntry {
  paidOn: IsoDate;
  reference: string | null;
  /** The part of `amount` that recovers rejected money. */
  recoveryAmount: Money;
}

export interface Dispute {
  id: string;
  rejectionId: string;
  argument: string;
  claimedAmount: Money;
  status: DisputeStatus;
  recoveredAmount: Money;
  filedOn: IsoDate;
  closedOn: IsoDate | null;
}

export interface Rejection extends PostedEntry, Reason {
  guideItemId: string | null;
  procedureCode: string | null;
  rejectedOn: IsoDate;
  acceptedAt: string | null;
  state: RejectionState;
  /** `rejectedOn` plus the agreement's `disputeTermDays`. */
  disputeDeadline: IsoDate;
  /** The most that a new dispute can claim. */
  claimableAmount: Money;
  disputes: Dispute[];
}
