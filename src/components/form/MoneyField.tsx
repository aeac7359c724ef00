import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../shared/hooks/useFormat';
import {normalizeTypedAmount} from '../../shared/utils/typedAmount';
import type {BoundFieldProps} from './Field';
import {Input} from './Input';

/** Accepts a comma or a point, and stores the amount in the API's format. */
export const MoneyField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundFieldProps<Values>) => {
  const {decimalMark, formatAmount} = useFormat();
  const {field, fieldState} = useController({control, name});
  const [typedText, setTypedText] = useState('');

  const value = String(field.value ?? '');
  const wasTyped = normalizeTypedAmount(typedText) === value;
  const handleChangeText = (text: string) => {
    setTypedText(text);
    field.onChange(normalizeTypedAmount(text));
  };

  return (
    <Input
      {...props}
      ref={field.ref}
      inputMode="decimal"
      selectTextOnFocus
      placeholder={formatAmount('0')}
      value={wasTyped ? typedText : value.replace('.', decimalMark)}
      onChangeText={handleChangeText}
      error={fieldState.error?.message}
      style={styles.input}
    />
  );
};

const styles = StyleSheet.create({
  input: {textAlign: 'right'},
});
