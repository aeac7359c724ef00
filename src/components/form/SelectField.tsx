import {useController, type FieldValues} from 'react-hook-form';
import {useOverlay} from '../overlay/OverlayProvider';
import {SelectSheet, type SelectSheetProps} from '../overlay/SelectSheet';
import type {BoundFieldProps} from './Field';
import {PickerField} from './PickerField';

type SelectFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Pick<SelectSheetProps<string | null>, 'options' | 'addAction'>;

export const SelectField = <Values extends FieldValues>({
  control,
  name,
  options,
  addAction,
  ...props
}: SelectFieldProps<Values>) => {
  const openOverlay = useOverlay();
  const {field, fieldState} = useController({control, name});
  const openSheet = () =>
    openOverlay(close => (
      <SelectSheet
        title={props.label}
        options={options}
        addAction={addAction}
        value={field.value}
        onSelect={field.onChange}
        onClose={close}
      />
    ));
  return (
    <PickerField
      {...props}
      valueText={options.find(option => option.value === field.value)?.label}
      error={fieldState.error?.message}
      onPress={openSheet}
    />
  );
};
