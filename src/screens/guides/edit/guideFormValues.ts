import type {z} from 'zod';
import {dateSchema} from '../../../../domain/api/common';
import {
  createGuideSchema,
  type CreateGuideRequest,
  type Guide,
} from '../../../../domain/api/guides';
import type {IsoDate} from '../../../../domain/dates';

export const guideFormSchema = createGuideSchema.extend({
  submittedOn: dateSchema,
});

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
