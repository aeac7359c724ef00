import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../styles/theme';

const CORNERS = [
  {top: 0, left: 0},
  {top: 0, right: 0},
  {bottom: 0, right: 0},
  {bottom: 0, left: 0},
];

export const FramingGuide = () => (
  <View style={[StyleSheet.absoluteFill, styles.frame]}>
    {CORNERS.map((position, index) => (
      <View
        key={index}
        style={[
          styles.corner,
          position,
          {transform: [{rotate: `${index * 90}deg`}]},
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    margin: spacing.lg,
    borderRadius: radii.card,
    // The spread dims the preview outside the frame.
    boxShadow: `0 0 0 ${2 * spacing.lg}px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    margin: -2,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card + 2,
    borderColor: colors.onHeaderPositive,
  },
});
