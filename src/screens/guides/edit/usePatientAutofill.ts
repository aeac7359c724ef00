import {useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import type {PatientSuggestion} from '../../../../domain/api/suggestions';
import {useSelectableOptions} from '../../registry/useSelectableOptions';
import type {GuideFormValues} from './guideFormValues';

const REGISTRY_FIELDS = ['agreementId', 'doctorId'] as const;

type FilledField =
  (typeof REGISTRY_FIELDS)[number] | 'patientName' | 'patientCard';

/** Fills the form from a suggested patient's latest guide. It keeps an agreement or doctor that the user chose. */
export const usePatientAutofill = ({
  getValues,
  setValue,
}: UseFormReturn<GuideFormValues>) => {
  const [patient, setPatient] = useState<PatientSuggestion>();
  const filledValues = useRef<Partial<Record<FilledField, string>>>({});
  const activeOptions = {
    agreementId: useSelectableOptions('agreements', null),
    doctorId: useSelectableOptions('doctors', null),
  };

  const fillField = (name: FilledField, value: string) => {
    filledValues.current[name] = value;
    setValue(name, value, {shouldDirty: true, shouldValidate: true});
  };
  const isReplaceable = (name: FilledField) =>
    !getValues(name) || getValues(name) === filledValues.current[name];

  const applyPatient = (suggestion: PatientSuggestion) => {
    setPatient(suggestion);
    fillField('patientName', suggestion.patientName);
    for (const name of REGISTRY_FIELDS) {
      const isActive = activeOptions[name].some(
        ({value}) => value === suggestion[name],
      );
      if (isActive && isReplaceable(name)) {
        fillField(name, suggestion[name]);
      }
    }
    // A card number is valid only under the agreement that issued it.
    const card =
      getValues('agreementId') === suggestion.agreementId
        ? suggestion.patientCard
        : null;
    if (card !== null || isReplaceable('patientCard')) {
      fillField('patientCard', card ?? '');
    }
  };

  return {patient, applyPatient};
};
