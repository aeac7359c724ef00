import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {PatientSuggestion} from '../../../../domain/api/suggestions';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';
import {RegistryField} from '../../registry/RegistryField';
import type {GuideFormValues} from './guideFormValues';
import {PatientSuggestions} from './PatientSuggestions';
import type {FieldWarnings} from './useExtraction';

/** Guide and card numbers are mostly digits but may hold letters. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  keyboardType: 'numbers-and-punctuation',
} as const;

interface GuideFieldsProps {
  form: UseFormReturn<GuideFormValues>;
  warnings: FieldWarnings;
  onSelectPatient: (patient: PatientSuggestion) => void;
}

/** The patient comes before the fields that a suggestion fills, which keeps the suggestions above the keyboard. */
export const GuideFields = ({
  form,
  warnings,
  onSelectPatient,
}: GuideFieldsProps) => {
  const {t} = useTranslation();
  const {control, getValues, setFocus} = form;
  const [isSuggesting, setIsSuggesting] = useState(false);

  const handleSelectPatient = (patient: PatientSuggestion) => {
    setIsSuggesting(false);
    Keyboard.dismiss();
    onSelectPatient(patient);
  };

  return (
    <Card>
      <FieldRow>
        <TextField
          control={control}
          name="number"
          warning={warnings.number}
          label={t('guides.fields.number')}
          autoFocus={!getValues('number') && !getValues('attachmentId')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('patientName')}
          {...IDENTIFIER_INPUT_PROPS}
        />
        <DateField
          control={control}
          name="serviceDate"
          warning={warnings.serviceDate}
          label={t('guides.fields.serviceDate')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="patientName"
        warning={warnings.patientName}
        label={t('guides.fields.patientName')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={() => setIsSuggesting(true)}
        onSubmitEditing={() => setFocus('patientCard')}
      />
      {isSuggesting && (
        <PatientSuggestions control={control} onSelect={handleSelectPatient} />
      )}
      <TextField
        control={control}
        name="patientCard"
        warning={warnings.patientCard}
        label={t('guides.fields.patientCard')}
        onChange={() => setIsSuggesting(false)}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <FieldRow>
        <RegistryField
          control={control}
          name="agreementId"
          warning={warnings.agreementId}
          kind="agreements"
        />
        <RegistryField
          control={control}
          name="companyId"
          kind="companies"
          nullLabel={t('guideEdit.doctorsCompany')}
        />
      </FieldRow>
      <RegistryField
        control={control}
        name="doctorId"
        warning={warnings.doctorId}
        kind="doctors"
      />
    </Card>
  );
};
