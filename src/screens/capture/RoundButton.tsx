import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Icon} from '../../components/icon';
import {Touchable} from '../../components/Touchable';
import {useAsyncPress} from '../../components/useAsyncPress';
import {layout} from '../../styles/layout';
import {colors, radii, sizes} from '../../styles/theme';

interface RoundButtonProps {
  icon: Icon;
  label: string;
  onPress: () => unknown;
}

/** A captioned icon button for a DarkScreen. */
export const RoundButton = ({
  icon: ButtonIcon,
  label,
  onPress,
}: RoundButtonProps) => {
  const {handlePress} = useAsyncPress(onPress);
  return (
    <Touchable
      onPress={handlePress}
      style={[layout.centered, layout.tightStack, styles.button]}>
      <View style={[layout.centered, styles.circle]}>
        <ButtonIcon size={22} color={colors.onHeader} />
      </View>
      <AppText variant="captionStrong" color={colors.onHeader}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {minWidth: 72},
  circle: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
});
