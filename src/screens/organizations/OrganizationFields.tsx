import {useFormState, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {OrganizationRequest} from '../../../domain/api/organizations';
import {AppText} from '../../components/AppText';
import {Field} from '../../components/form/Field';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {TaxIdField} from '../registry/TaxIdField';
import {useRegionalLabels} from './useRegionalLabels';

interface OrganizationFieldsProps {
  control: Control<OrganizationRequest>;
  /** Shown as text in place of the currency picker. */
  fixedCurrency?: string;
}

const toOptions = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({value, label}));

export const OrganizationFields = ({
  control,
  fixedCurrency,
}: OrganizationFieldsProps) => {
  const {t} = useTranslation();
  const {defaultValues = {}} = useFormState({control});
  const {currencies, timeZones} = useRegionalLabels(defaultValues);
  const currencyProps = {
    label: t('organizations.currency'),
    hint: t('organizations.currencyHint'),
  };
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('organizations.name')}
        autoCapitalize="words"
      />
      <TaxIdField control={control} name="taxId" />
      {fixedCurrency ? (
        <Field {...currencyProps}>
          <AppText variant="large">{currencies[fixedCurrency]}</AppText>
        </Field>
      ) : (
        <SelectField
          {...currencyProps}
          control={control}
          name="currency"
          options={toOptions(currencies)}
        />
      )}
      <SelectField
        control={control}
        name="timeZone"
        label={t('organizations.timeZone')}
        hint={t('organizations.timeZoneHint')}
        options={toOptions(timeZones)}
      />
    </>
  );
};
