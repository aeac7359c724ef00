import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {RegistryKind, RegistryRequest} from '../../../domain/api/registry';
import {FieldRow} from '../../components/form/FieldRow';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {TaxIdField} from './TaxIdField';
import {useSelectableOptions} from './useSelectableOptions';

interface FieldsProps {
  control: Control<RegistryRequest>;
}

const CompanyFields = ({control}: FieldsProps) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('registry.name')}
        autoCapitalize="words"
      />
      <TaxIdField control={control} name="taxId" />
    </>
  );
};

const DoctorFields = ({control}: FieldsProps) => {
  const {t} = useTranslation();
  const companies = useSelectableOptions(
    'companies',
    useWatch({control, name: 'companyId'}),
  );
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('registry.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="registryNumber"
        label={t('registry.registryNumber')}
        hint={t('registry.registryNumberHint')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="specialty"
        label={t('registry.specialty')}
      />
      {companies.length > 0 && (
        <SelectField
          control={control}
          name="companyId"
          label={t('registry.companies.one')}
          hint={t('registry.doctorCompanyHint')}
          options={[{value: null, label: t('common.none')}, ...companies]}
        />
      )}
    </>
  );
};

const AgreementFields = ({control}: FieldsProps) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="payerName"
        label={t('registry.payerName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="payerCode"
        label={t('registry.payerCode')}
        hint={t('registry.payerCodeHint')}
        autoCapitalize="characters"
      />
      <FieldRow>
        <TextField
          control={control}
          name="paymentTermDays"
          label={t('registry.paymentTerm')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="disputeTermDays"
          label={t('registry.disputeTerm')}
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
};

export const FIELDS_BY_KIND = {
  companies: CompanyFields,
  doctors: DoctorFields,
  agreements: AgreementFields,
} satisfies Record<RegistryKind, unknown>;
