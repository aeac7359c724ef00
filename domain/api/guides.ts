import {z} from 'zod';
import type {IsoDate} from '../dates';
import type {ErrorBody} from '../errors';
import type {GuideStatus} from '../ledger/types';
import type {Money} from '../money';
import {
  amountSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from './common';
import {versionSchema, type Payment, type Rejection} from './ledger';

export const MAX_ITEM_COUNT = 200;
export const MAX_SUBMITTED_DRAFT_COUNT = 50;

export const guideItemSchema = z.object({
  id: idSchema.optional(),
  procedureCode: createTextSchema(30),
  description: z.string().trim().max(200).default(''),
  quantity: createIntegerSchema(1, 999),
  unitPrice: amountSchema,
});

export const guideFieldsSchema = z.object({
  number: createTextSchema(40),
  payerNumber: createOptionalTextSchema(40),
  agreementId: idSchema,
  doctorId: idSchema,
  companyId: idSchema.nullish(),
  patientName: createTextSchema(120),
  patientCard: createOptionalTextSchema(40),
  serviceDate: dateSchema,
  attachmentId: idSchema.nullish(),
  items: z.array(guideItemSchema).max(MAX_ITEM_COUNT),
});

const guideSourceSchema = z.enum(['manual', 'photo', 'import']);

export const createGuideSchema = guideFieldsSchema.extend({
  id: idSchema.optional(),
  source: guideSourceSchema.optional(),
});
export const updateGuideSchema = guideFieldsSchema.extend(versionSchema.shape);
export const submitGuideSchema = versionSchema.extend({
  submittedOn: dateSchema.optional(),
});
export const submitDraftsSchema = z.object({
  guides: z
    .array(versionSchema.extend({id: idSchema}))
    .max(MAX_SUBMITTED_DRAFT_COUNT),
  submittedOn: dateSchema.optional(),
});

export type GuideSource = z.output<typeof guideSourceSchema>;
export type GuideItemRequest = z.input<typeof guideItemSchema>;
export type GuideItemInput = z.output<typeof guideItemSchema>;
export type GuideFieldsRequest = z.input<typeof guideFieldsSchema>;
export type GuideFieldsInput = z.output<typeof guideFieldsSchema>;
export type CreateGuideRequest = z.input<typeof createGuideSchema>;
export type CreateGuideInput = z.output<typeof createGuideSchema>;
export type UpdateGuideInput = z.output<typeof updateGuideSchema>;
export type SubmitGuideInput = z.output<typeof submitGuideSchema>;
export type SubmitDraftsInput = z.output<typeof submitDraftsSchema>;

export interface SubmitDraftsResult {
  /** The guides that were refused. All others were submitted. */
  failures: {id: string; error: ErrorBody}[];
}

export interface GuideItem {
  id: string;
  guideId: string;
  procedureCode: string;
  description: string;
  quantity: number;
  unitPrice: Money;
  total: Money;
  rejectedTotal: Money;
  openTotal: Money;
}

export type GuideEventType =
  | 'created'
  | 'edited'
  | 'submitted'
  | 'unsubmitted'
  | 'paymentRecorded'
  | 'paymentVoided'
  | 'rejectionAdded'
  | 'rejectionVoided'
  | 'lossAccepted'
  | 'disputeFiled'
  | 'disputeWon'
  | 'disputePartiallyWon'
  | 'disputeLost'
  | 'disputeReopened'
  | 'disputeWithdrawn';

export interface GuideEvent {
  type: GuideEventType;
  /** The guide's status after the write that recorded this event. */
  status: GuideStatus;
  amount: Money | null;
  /** The reason given for a void. */
  reason: string | null;
  authorName: string;
  createdAt: string;
}

/** The fields that a list row and the full guide have in common. */
export interface GuideSummary {
  id: string;
  orgId: string;
  number: string;
  payerNumber: string | null;
  agreementId: string;
  agreementName: string;
  doctorId: string;
  doctorName: string;
  companyId: string | null;
  companyName: string | null;
  patientName: string;
  patientCard: string | null;
  serviceDate: IsoDate;
  status: GuideStatus;
  billedTotal: Money;
  receivedTotal: Money;
  rejectedTotal: Money;
  recoveredTotal: Money;
  openTotal: Money;
  wonUnpaidTotal: Money;
  netLoss: Money;
  submittedAt: string | null;
  submittedOn: IsoDate | null;
  dueDate: IsoDate | null;
  overdue: boolean;
  attachmentId: string | null;
  mediaKey: string | null;
  source: GuideSource;
  createdBy: string | null;
  updatedAt: string;
  version: number;
}

export interface Guide extends GuideSummary {
  overpaidTotal: Money;
  noteCount: number;
  items: GuideItem[];
  payments: Payment[];
  rejections: Rejection[];
  timeline: GuideEvent[];
}
