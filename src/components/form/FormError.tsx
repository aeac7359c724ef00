import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice';

interface FormErrorProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Offered beside a `stale_version` error. */
  onReload?: () => unknown;
}

/** Shows the error of a failed save that belongs to no field. */
export const FormError = <Values extends FieldValues>({
  control,
  onReload,
}: FormErrorProps<Values>) => {
  const {t} = useTranslation();
  const error = useFormState({control}).errors.root;
  if (!error?.message) {
    return null;
  }
  const canReload = error.type === 'stale_version' && onReload !== undefined;
  return (
    <Notice
      message={error.message}
      action={
        canReload ? {label: t('common.reload'), onPress: onReload} : undefined
      }
    />
  );
};
