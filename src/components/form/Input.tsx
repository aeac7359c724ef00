import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, fonts, spacing} from '../../styles/theme';
import {Field, getControlStyle, type FieldMessages} from './Field';

interface InputProps extends TextInputProps, FieldMessages {
  label: string;
  ref?: Ref<TextInput>;
}

/** A labelled text input that is not bound to a form. */
export const Input = ({
  label,
  error,
  warning,
  hint,
  onFocus,
  onBlur,
  ...props
}: InputProps) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} warning={warning} hint={hint}>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? warning ?? hint}
          autoCorrect={Boolean(props.multiline)}
          placeholderTextColor={colors.textSecondary}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            getControlStyle({error, warning}, isFocused),
            styles.input,
            props.multiline && styles.multiline,
            Boolean(warning) && styles.withIcon,
            props.style,
          ]}
        />
        {warning ? (
          <View style={styles.icon}>
            <TriangleAlert size={18} color={colors.warning} />
          </View>
        ) : null}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: fonts.regular, fontSize: 16, color: colors.text},
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  withIcon: {paddingRight: 38},
  icon: {
    position: 'absolute',
    top: 15,
    right: spacing.md,
    pointerEvents: 'none',
  },
});
