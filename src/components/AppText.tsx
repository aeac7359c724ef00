import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography} from '../styles/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: AppTextProps) => (
  <Text
    maxFontSizeMultiplier={1.6}
    {...props}
    style={[
      styles.text,
      typography[variant],
      {textAlign: align},
      color !== undefined && {color},
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  text: {color: colors.text},
});
