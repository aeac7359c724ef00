import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';

interface RowGroupProps {
  /** Set in a card without a title: it removes the first divider and the card's top padding. */
  fillsCard?: boolean;
  children: ReactNode;
}

/** The last child of a Card: rows separated by dividers. */
export const RowGroup = ({fillsCard = false, children}: RowGroupProps) => (
  <View style={[styles.group, fillsCard && styles.filling]}>
    {Children.map(Children.toArray(children), (row, index) => (
      <View style={(index > 0 || !fillsCard) && layout.topDivider}>{row}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {marginBottom: -spacing.md},
  filling: {marginTop: -spacing.md},
});
