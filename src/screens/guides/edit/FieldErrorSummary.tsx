import {useFormState, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import type {GuideFormValues} from './guideFormValues';

/** Each field's name and label key, in display order. */
const FIELD_LABELS = [
  ['number', 'guides.fields.number'],
  ['serviceDate', 'guides.fields.serviceDate'],
  ['patientName', 'guides.fields.patientName'],
  ['patientCard', 'guides.fields.patientCard'],
  ['agreementId', 'registry.agreements.one'],
  ['companyId', 'registry.companies.one'],
  ['doctorId', 'registry.doctors.one'],
  ['items', 'guides.items'],
  ['payerNumber', 'guides.fields.payerNumber'],
  ['submittedOn', 'guides.fields.submittedOn'],
  ['attachmentId', 'guides.fields.photo'],
] as const;

/** Repeats the field errors in the footer, because their fields can be scrolled out of view. */
export const FieldErrorSummary = ({
  control,
}: {
  control: Control<GuideFormValues>;
}) => {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const invalidFields = FIELD_LABELS.filter(([name]) => errors[name]).map(
    ([name, labelKey]) => ({
      label: t(labelKey),
      message: errors[name]?.message,
    }),
  );
  if (invalidFields.length === 0) {
    return null;
  }
  const [{label, message}] = invalidFields;
  const labels = invalidFields.map(field => field.label).join(', ');
  return (
    <Notice
      message={
        invalidFields.length === 1 && message
          ? `${label}: ${message}`
          : t('guideEdit.checkFields', {labels})
      }
    />
  );
};
