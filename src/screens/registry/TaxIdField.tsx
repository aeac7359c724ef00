import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BoundFieldProps} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';

export const TaxIdField = <Values extends FieldValues>(
  props: Pick<BoundFieldProps<Values>, 'control' | 'name'>,
) => {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('common.taxId')}
      hint={t('common.taxIdHint')}
      autoCapitalize="characters"
    />
  );
};
