import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, sizes, spacing} from '../styles/theme';
import {Touchable} from './Touchable';

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

export const Checkbox = ({isChecked, onChange, children}: CheckboxProps) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={[layout.row, styles.container]}>
    {isChecked ? (
      <SquareCheck size={24} color={colors.action} />
    ) : (
      <Square size={24} color={colors.textSecondary} />
    )}
    <View style={layout.fill}>{children}</View>
  </Touchable>
);

const styles = StyleSheet.create({
  container: {gap: spacing.md, minHeight: sizes.touchTarget},
});
