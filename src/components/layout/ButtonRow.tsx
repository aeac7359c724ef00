import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';

/** Buttons that share a row, and wrap onto more rows when their labels do not fit. */
export const ButtonRow = ({children}: {children: ReactNode}) => (
  <View style={styles.row}>
    {Children.map(Children.toArray(children), button => (
      <View style={styles.cell}>{button}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: 112, maxWidth: '100%'},
});
