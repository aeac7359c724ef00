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

/** Builds form values from a saved guide or from the prefilled fields of a new one. */
export const toFormValues = (
  guide: Guide | Partial<CreateGuideRequest>,
  today: IsoDate,
): GuideFormValues => ({
  number: guide.number ?? '',
  payerNumber: guide.payerNumber ?? '',
  agreementId: guide.agreementId ?? '',
  doctorId: guide.doctorId ?? '',
  companyId: guide.companyId ?? null,
  patientName: guide.patientName ?? '',
  patientCard: guide.patientCard ?? '',
  serviceDate: guide.serviceDate ?? today,
  attachmentId: guide.attachmentId ?? null,
  source: guide.source ?? 'manual',
  submittedOn: today,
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
