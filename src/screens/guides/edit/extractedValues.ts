import {
  LOW_CONFIDENCE_THRESHOLD,
  type GuideReading,
} from '../../../../domain/api/attachments';
import type {GuidePhoto} from '../../capture/guidePhoto';
import {ITEM_FIELDS, type GuideFormItem} from './guideFormValues';

export const EXTRACTED_FIELDS = [
  'number',
  'payerNumber',
  'agreementId',
  'doctorId',
  'patientName',
  'patientCard',
  'serviceDate',
] as const;

export type ExtractedField = (typeof EXTRACTED_FIELDS)[number];

/** A value without a confidence counts as low. */
export const hasLowConfidence = (
  {confidence}: GuideReading,
  path: string,
): boolean => (confidence[path] ?? 0) < LOW_CONFIDENCE_THRESHOLD;

const toFormItems = (reading: GuideReading): GuideFormItem[] =>
  (reading.fields.items ?? []).map((item, index) => ({
    procedureCode: item.procedureCode ?? '',
    description: item.description ?? '',
    quantity: item.quantity ?? '',
    unitPrice: item.unitPrice ?? '',
    uncertainFields: ITEM_FIELDS.filter(name =>
      item[name] === undefined
        ? name !== 'description'
        : hasLowConfidence(reading, `items.${index}.${name}`),
    ),
  }));

/** Returns the form values that a photo supplies. An unread field is empty, never a default. */
export const toExtractedValues = ({attachment, extraction}: GuidePhoto) => ({
  ...Object.fromEntries(
    EXTRACTED_FIELDS.map(name => [name, extraction.fields[name] ?? '']),
  ),
  items: toFormItems(extraction),
  attachmentId: attachment.id,
  source:
    extraction.status === 'done' ? ('photo' as const) : ('manual' as const),
});
