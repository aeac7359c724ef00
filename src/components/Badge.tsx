import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export const Badge = ({label, tone}: BadgeProps) => (
  <View style={[styles.badge, {backgroundColor: tones[tone].background}]}>
    <AppText variant="captionStrong" color={tones[tone].foreground}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
