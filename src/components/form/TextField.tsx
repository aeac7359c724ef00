import {useController, type FieldValues} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import type {BoundFieldProps} from './Field';
import {Input} from './Input';

export const TextField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundFieldProps<Values> & TextInputProps) => {
  const {field, fieldState} = useController({control, name});
  return (
    <Input
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
};
