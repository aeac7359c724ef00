import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {RegistryKind} from '../../../domain/api/registry';
import type {BoundFieldProps} from '../../components/form/Field';
import {SelectField} from '../../components/form/SelectField';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {RegistrySheet} from './RegistrySheet';
import {useSelectableOptions} from './useSelectableOptions';

interface RegistryFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  kind: RegistryKind;
  /** Makes the field optional, and names the option that sets it to null. */
  nullLabel?: string;
}

/** Selects an agreement, doctor or company, and can add a missing one without leaving the form. */
export const RegistryField = <Values extends FieldValues>({
  kind,
  nullLabel,
  ...props
}: RegistryFieldProps<Values>) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const {field} = useController(props);
  const options = useSelectableOptions(kind, field.value);

  const openAddSheet = (initialName: string) =>
    openOverlay(close => (
      <RegistrySheet
        kind={kind}
        initialName={initialName}
        onSaved={field.onChange}
        onClose={close}
      />
    ));

  return (
    <SelectField
      {...props}
      label={t(`registry.${kind}.one`)}
      options={
        nullLabel ? [{value: null, label: nullLabel}, ...options] : options
      }
      addAction={{label: t(`registry.${kind}.add`), onPress: openAddSheet}}
    />
  );
};
