import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {colors, sizes} from '../styles/theme';
import type {Icon} from './icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export const IconButton = ({
  icon: ButtonIcon,
  label,
  onPress,
  color = colors.text,
  disabled,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[layout.centered, styles.button]}>
    <ButtonIcon size={22} color={disabled ? colors.border : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {width: sizes.touchTarget, height: sizes.touchTarget},
});
