import type {ReactNode} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii, sizes, spacing, tones} from '../../styles/theme';
import {AppText} from '../AppText';

export interface FieldMessages {
  error?: string;
  /** Highlights a value that is accepted but worth checking. */
  warning?: string;
  hint?: string;
}

/** The props of every field that is bound to a form. */
export interface BoundFieldProps<Values extends FieldValues> extends Omit<
  FieldMessages,
  'error'
> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

interface FieldProps extends FieldMessages {
  label: string;
  children: ReactNode;
}

export const FieldMessage = ({error, warning, hint}: FieldMessages) => {
  if (error) {
    return (
      <AppText
        variant="caption"
        role="alert"
        aria-live="polite"
        color={colors.danger}>
        {error}
      </AppText>
    );
  }
  if (warning) {
    return (
      <AppText variant="caption" color={colors.warning}>
        {warning}
      </AppText>
    );
  }
  return hint ? <AppText variant="caption">{hint}</AppText> : null;
};

/** Lays out a control between its label and its message. The control carries the accessible name. */
export const Field = ({label, children, ...messages}: FieldProps) => (
  <View style={layout.tightStack}>
    <AppText variant="caption" aria-hidden>
      {label}
    </AppText>
    {children}
    <FieldMessage {...messages} />
  </View>
);

export const getControlStyle = (
  {error, warning}: FieldMessages,
  isFocused = false,
) => [
  styles.control,
  Boolean(warning) && styles.warning,
  isFocused && styles.focused,
  Boolean(error) && styles.invalid,
];

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.actionTint,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  warning: {
    borderColor: colors.warning,
    backgroundColor: `${tones.warning.background}80`,
  },
  invalid: {borderColor: colors.danger},
});
