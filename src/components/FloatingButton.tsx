import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {radii, shadows, spacing} from '../styles/theme';
import {Button, type ButtonProps} from './Button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = 88;

export const FloatingButton = (props: ButtonProps) => (
  <View style={[layout.column, styles.container]}>
    <Button {...props} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {minHeight: 52, borderRadius: radii.pill, boxShadow: shadows.raised},
});
