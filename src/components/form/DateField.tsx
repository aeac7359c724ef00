import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useController, type FieldValues} from 'react-hook-form';
import {useFormat} from '../../shared/hooks/useFormat';
import {DateSheet} from '../overlay/DateSheet';
import {useOverlay} from '../overlay/OverlayProvider';
import type {BoundFieldProps} from './Field';
import {PickerField} from './PickerField';

export const DateField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundFieldProps<Values>) => {
  const openOverlay = useOverlay();
  const {formatDate} = useFormat();
  const {field, fieldState} = useController({control, name});
  const date: string | undefined = field.value || undefined;
  const openSheet = () =>
    openOverlay(close => (
      <DateSheet
        title={props.label}
        value={date}
        onSelect={field.onChange}
        onClose={close}
      />
    ));
  return (
    <PickerField
      {...props}
      icon={CalendarIcon}
      valueText={date && formatDate(date)}
      error={fieldState.error?.message}
      onPress={openSheet}
    />
  );
};
