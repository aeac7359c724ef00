import {z} from 'zod';
import {dateSchema} from '../../../../domain/api/common';
import {
  createGuideSchema,
  guideItemSchema,
  MAX_ITEM_COUNT,
  type CreateGuideRequest,
  type Guide,
} from '../../../../domain/api/guides';
import type {IsoDate} from '../../../../domain/dates';

export const ITEM_FIELDS = [
  'procedureCode',
  'description',
  'quantity',
  'unitPrice',
] as const;

const formItemSchema = guideItemSchema.extend({
  /** The fields that a photo supplied with low confidence or not at all. Never sent to the server. */
  uncertainFields: z.array(z.enum(ITEM_FIELDS)).optional(),
});

export const guideFormSchema = createGuideSchema.extend({
  items: z.array(formItemSchema).max(MAX_ITEM_COUNT),
  submittedOn: dateSchema,
});

export type ItemField = (typeof ITEM_FIELDS)[number];
export type GuideFormItem = z.input<typeof formItemSchema>;
export type GuideFormValues = z.input<typeof guideFormSchema>;

/** Picks the fields of a write from a saved guide, form values or the prefill of a new guide. */
export const toGuideFields = (
  guide: Guide | Partial<CreateGuideRequest>,
): CreateGuideRequest => ({
  number: guide.number ?? '',
  payerNumber: guide.payerNumber ?? '',
  agreementId: guide.agreementId ?? '',
  doctorId: guide.doctorId ?? '',
  companyId: guide.companyId ?? null,
  patientName: guide.patientName ?? '',
  patientCard: guide.patientCard ?? '',
  serviceDate: guide.serviceDate ?? '',
  attachmentId: guide.attachmentId ?? null,
  source: guide.source ?? 'manual',
  items: (guide.items ?? []).map(
    ({id, procedureCode, description, quantity, unitPrice}) => ({
      id,
      procedureCode,
      description,
      quantity,
      unitPrice,
    }),
  ),
});

export const toFormValues = (
  guide: Guide | Partial<CreateGuideRequest>,
  today: IsoDate,
): GuideFormValues => ({
  ...toGuideFields(guide),
  serviceDate: guide.serviceDate ?? today,
  submittedOn: today,
});

/** Three-way merge by field: the user's changes to `base` win, and `latest` supplies the rest. */
export const mergeFormValues = (
  base: GuideFormValues,
  edited: GuideFormValues,
  latest: GuideFormValues,
): GuideFormValues => {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(base[name as keyof GuideFormValues]),
  );
  return {...latest, ...Object.fromEntries(changedEntries)};
};
