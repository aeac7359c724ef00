import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';

/** A read-only label and value, for a RowGroup. */
export const DetailRow = ({label, value}: {label: string; value: string}) => (
  <View accessible style={[layout.wrappingRow, styles.row]}>
    <AppText color={colors.textSecondary}>{label}</AppText>
    <AppText variant="label" align="right" selectable style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  value: {flexGrow: 1, flexShrink: 1},
});
