import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii, sizes, spacing, tones} from '../styles/theme';
import {AppText} from './AppText';
import type {Icon} from './icon';
import {Touchable} from './Touchable';
import {useAsyncPress} from './useAsyncPress';

const VARIANTS = {
  primary: {background: colors.action, foreground: colors.onAction},
  secondary: tones.action,
  destructive: {background: colors.danger, foreground: colors.onAction},
  secondaryDestructive: tones.danger,
  surface: {background: colors.surface, foreground: colors.text},
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon: LeadingIcon,
  disabled,
  style,
}: ButtonProps) => {
  const {isBusy, handlePress} = useAsyncPress(onPress);
  const {background, foreground} = disabled ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[layout.row, styles.button, {backgroundColor: background}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {!isBusy && LeadingIcon && <LeadingIcon size={20} color={foreground} />}
      <AppText
        variant="subheading"
        align="center"
        color={foreground}
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
