import {useEffect, useState, type ReactNode} from 'react';
import {Animated, Easing, Platform, StyleSheet, View} from 'react-native';
import {createRequiredContext} from '../../shared/utils/createRequiredContext';

const TRANSITION_DURATION_MS = 180;

/** Provides the overlay's transition: 0 when hidden, 1 when fully shown. */
export const [TransitionContext, useOverlayTransition] =
  createRequiredContext<Animated.Value>('TransitionContext');

interface OverlayLayerProps {
  id: number;
  isTop: boolean;
  isClosing: boolean;
  onClosed: (id: number) => void;
  children: ReactNode;
}

export const OverlayLayer = ({
  id,
  isTop,
  isClosing,
  onClosed,
  children,
}: OverlayLayerProps) => {
  const [transition] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(transition, {
      toValue: isClosing ? 0 : 1,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => isClosing && onClosed(id));
  }, [id, isClosing, onClosed, transition]);

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        !isTop && styles.inactive,
      ]}>
      <TransitionContext value={transition}>{children}</TransitionContext>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {overflow: 'hidden'},
  // A closing layer absorbs touches, so that a double tap reaches neither it nor the screen below.
  inactive: {pointerEvents: 'box-only'},
});
