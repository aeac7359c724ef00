import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {useAsyncPress} from '../../components/useAsyncPress';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';

interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => unknown;
}

export const ShutterButton = ({disabled, onPress}: ShutterButtonProps) => {
  const {t} = useTranslation();
  const {isBusy, handlePress} = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={t('capture.takePhoto')}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.ring, disabled && styles.disabled]}>
      <View style={[layout.centered, styles.disc]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.action} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onHeader,
    borderRadius: radii.pill,
  },
  disc: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.onHeader},
  disabled: {opacity: 0.4},
});
