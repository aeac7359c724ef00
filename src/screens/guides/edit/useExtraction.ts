import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {GuidePhoto} from '../../capture/guidePhoto';
import {
  EXTRACTED_FIELDS,
  hasLowConfidence,
  toExtractedValues,
  type ExtractedField,
} from './extractedValues';
import {mergeFormValues, type GuideFormValues} from './guideFormValues';

export type FieldWarnings = Partial<Record<ExtractedField, string>>;

/** Lists the fields that the user has set, including to the value that they already had. */
const useEditedFields = ({watch}: UseFormReturn<GuideFormValues>) => {
  const [editedFields, setEditedFields] = useState<ExtractedField[]>([]);
  useEffect(() => {
    const subscription = watch((_values, {name, type}) => {
      const field = EXTRACTED_FIELDS.find(candidate => candidate === name);
      if (field && type === 'change') {
        setEditedFields(current =>
          current.includes(field) ? current : [...current, field],
        );
      }
    });
    return subscription.unsubscribe;
  }, [watch]);
  return editedFields;
};

/**
 * Fills the form from each new `photo`, keeping whatever the user has entered. Returns a warning
 * for each field that still needs review.
 */
export const useExtraction = (
  form: UseFormReturn<GuideFormValues>,
  photo: GuidePhoto | undefined,
): FieldWarnings => {
  const {t} = useTranslation();
  const {control, getValues, reset} = form;
  const editedFields = useEditedFields(form);
  const currentValues = useWatch({
    control,
    name: EXTRACTED_FIELDS,
    disabled: !photo,
  });
  // The values that the form would hold had the user entered nothing.
  const baseValues = useRef(getValues());

  const applyPhoto = useEffectEvent((newPhoto: GuidePhoto) => {
    const photoValues = {...baseValues.current, ...toExtractedValues(newPhoto)};
    const editedEntries = editedFields
      .map(name => [name, getValues(name)])
      .filter(([, value]) => value);
    reset(
      {
        ...mergeFormValues(baseValues.current, getValues(), photoValues),
        ...Object.fromEntries(editedEntries),
      },
      {keepDefaultValues: true},
    );
    baseValues.current = photoValues;
  });
  useEffect(() => photo && applyPhoto(photo), [photo]);

  if (!photo) {
    return {};
  }
  const {fields} = photo.extraction;
  const printedNames: FieldWarnings = {
    agreementId: fields.payerName,
    doctorId: fields.doctorName,
  };
  const warnings: FieldWarnings = {};
  EXTRACTED_FIELDS.forEach((name, index) => {
    const value = currentValues[index];
    const isUnreviewed = value === fields[name] && !editedFields.includes(name);
    if (isUnreviewed && hasLowConfidence(photo.extraction, name)) {
      warnings[name] = t('photo.lowConfidence');
    } else if (!value && printedNames[name]) {
      warnings[name] = t('photo.unrecognized', {name: printedNames[name]});
    }
  });
  return warnings;
};
