import {z} from 'zod';
import {GUIDE_STATUSES} from '../ledger/types';
import type {Money} from '../money';
import {dateSchema, idSchema, pageQuerySchema} from './common';
import type {GuideSummary} from './guides';
import {FIGURES} from './reports';

export const STATUS_FILTERS = [...GUIDE_STATUSES, 'overdue'] as const;

const guideFilterSchema = z.object({
  q: z.string().trim().max(120).optional(),
  status: z.enum(STATUS_FILTERS).optional(),
  agreementId: idSchema.optional(),
  doctorId: idSchema.optional(),
  companyId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  basis: z.enum(FIGURES).optional(),
});

export const guideListQuerySchema = guideFilterSchema.extend(
  pageQuerySchema.shape,
);

export type GuideFilter = z.output<typeof guideFilterSchema>;
export type GuideListQuery = z.output<typeof guideListQuerySchema>;

export interface GuideListItem extends GuideSummary {
  /** The guide's part of the `basis` figure; its billed total when there is no basis. */
  amount: Money;
}
