import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';
import {RegistryField} from '../../registry/RegistryField';
import type {GuideFormValues} from './guideFormValues';

/** Guide and card numbers are mostly digits but may hold letters. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  keyboardType: 'numbers-and-punctuation',
} as const;

export const GuideFields = ({control}: {control: Control<GuideFormValues>}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <FieldRow>
        <TextField
          control={control}
          name="number"
          label={t('guides.fields.number')}
          {...IDENTIFIER_INPUT_PROPS}
        />
        <DateField
          control={control}
          name="serviceDate"
          label={t('guides.fields.serviceDate')}
        />
      </FieldRow>
      <FieldRow>
        <RegistryField control={control} name="agreementId" kind="agreements" />
        <RegistryField
          control={control}
          name="companyId"
          kind="companies"
          nullLabel={t('guideEdit.doctorsCompany')}
        />
      </FieldRow>
      <RegistryField control={control} name="doctorId" kind="doctors" />
      <TextField
        control={control}
        name="patientName"
        label={t('guides.fields.patientName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="patientCard"
        label={t('guides.fields.patientCard')}
        {...IDENTIFIER_INPUT_PROPS}
      />
    </Card>
  );
};
