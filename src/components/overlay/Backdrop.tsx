import {useEffect, useEffectEvent} from 'react';
import {
  Animated,
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';
import {useOverlayTransition} from './OverlayLayer';

/** Dims the screen. A tap on it, or Android's back button, calls `onDismiss`. */
export const Backdrop = ({onDismiss}: {onDismiss: () => void}) => {
  const opacity = useOverlayTransition();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // Subscribed once: the newest subscription runs first, and it must be the top overlay's.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdrop, {opacity}]}>
      <Pressable tabIndex={-1} onPress={onDismiss} style={layout.fill} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.scrim},
});
