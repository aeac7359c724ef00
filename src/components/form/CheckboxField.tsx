import {useController, type FieldValues} from 'react-hook-form';
import {AppText} from '../AppText';
import {Checkbox} from '../Checkbox';
import {FieldMessage, type BoundFieldProps} from './Field';

export const CheckboxField = <Values extends FieldValues>({
  control,
  name,
  label,
  ...messages
}: BoundFieldProps<Values>) => {
  const {field} = useController({control, name});
  return (
    <Checkbox isChecked={Boolean(field.value)} onChange={field.onChange}>
      <AppText variant="label">{label}</AppText>
      <FieldMessage {...messages} />
    </Checkbox>
  );
};
