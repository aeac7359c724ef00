import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/form/DateField';
import type {BoundFieldProps} from '../../components/form/Field';

export const SubmissionDateField = <Values extends FieldValues>(
  props: Pick<BoundFieldProps<Values>, 'control' | 'name'>,
) => {
  const {t} = useTranslation();
  return (
    <DateField
      {...props}
      label={t('guides.fields.submittedOn')}
      hint={t('guides.submittedOnHint')}
    />
  );
};
