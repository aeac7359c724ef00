import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {colors, sizes} from '../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {useAsyncPress} from './useAsyncPress';

export interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  /** For a label that is ambiguous out of context, such as "Add". */
  accessibilityLabel?: string;
  color?: string;
}

export const TextButton = ({
  label,
  onPress,
  accessibilityLabel,
  color = colors.action,
}: TextButtonProps) => {
  const {isBusy, handlePress} = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[layout.row, styles.button]}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      <AppText variant="label" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'flex-end',
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
