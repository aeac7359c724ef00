import {z} from 'zod';
import {GUIDE_STATUSES, REJECTION_STATES} from '../ledger/types';
import type {Money} from '../money';
import {
  dateSchema,
  idSchema,
  pageQuerySchema,
  type ListTotal,
  type Page,
} from './common';
import type {GuideSummary} from './guides';
import type {Payment, Rejection} from './ledger';
import {FIGURES} from './reports';

export const STATUS_FILTERS = [...GUIDE_STATUSES, 'overdue'] as const;

/** The figures whose guides can be listed. `settled` and `outstanding` are parts of `billed`. */
export const BASES = [
  ...FIGURES,
  'settled',
  'outstanding',
  'recovered',
  'netLoss',
  'wonUnpaid',
] as const;
export type Basis = (typeof BASES)[number];

const listFilterSchema = z.object({
  agreementId: idSchema.optional(),
  doctorId: idSchema.optional(),
  companyId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

const guideFilterSchema = listFilterSchema.extend({
  q: z.string().max(120).optional(),
  status: z.enum(STATUS_FILTERS).optional(),
  basis: z.enum(BASES).optional(),
  procedureCode: z.string().min(1).max(30).optional(),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
  /** `optional` lets a broad search answer with a null total instead of summing every match. */
  total: z.enum(['required', 'optional']).optional(),
});

const rejectionFilterSchema = listFilterSchema.extend({
  state: z.enum(REJECTION_STATES).exclude(['voided']).optional(),
  reasonKey: z.string().min(1).max(2000).optional(),
});

export const guideListQuerySchema = guideFilterSchema.extend(
  pageQuerySchema.shape,
);
export const paymentListQuerySchema = listFilterSchema.extend(
  pageQuerySchema.shape,
);
export const rejectionListQuerySchema = rejectionFilterSchema.extend(
  pageQuerySchema.shape,
);

export type ListFilter = z.output<typeof listFilterSchema>;
export type GuideFilter = z.output<typeof guideFilterSchema>;
export type RejectionFilter = z.output<typeof rejectionFilterSchema>;
export type GuideListQuery = z.output<typeof guideListQuerySchema>;
export type PaymentListQuery = z.output<typeof paymentListQuerySchema>;
export type RejectionListQuery = z.output<typeof rejectionListQuerySchema>;

export interface GuideListItem extends GuideSummary {
  /** The guide's part of the `basis` figure; its billed total when there is no basis. */
  amount: Money;
}

export interface GuidePage extends Page<GuideListItem> {
  total: ListTotal | null;
}

interface EntryListItem {
  id: string;
  guideId: string;
  guideNumber: string;
  patientName: string;
  agreementId: string;
  agreementName: string;
  amount: Money;
  importBatchId: string | null;
}

export type PaymentListItem = EntryListItem &
  Pick<Payment, 'paidOn' | 'reference'>;

export type RejectionListItem = EntryListItem &
  Pick<
    Rejection,
    'reasonCode' | 'reasonText' | 'rejectedOn' | 'disputeDeadline' | 'state'
  >;
