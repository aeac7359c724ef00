import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../styles/theme';
import {AppText} from './AppText';

export const LegendLabel = ({color, label}: {color: string; label: string}) => (
  <View style={styles.container}>
    <View style={[styles.marker, {backgroundColor: color}]} />
    <AppText variant="caption">{label}</AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  marker: {width: 8, height: 8, borderRadius: radii.pill},
});
