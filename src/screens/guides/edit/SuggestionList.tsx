import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../styles/layout';
import {colors, radii, spacing} from '../../../styles/theme';

interface SuggestionListProps {
  label: string;
  children: ReactNode[];
}

/** A tinted group of rows that each fill the form. It renders nothing without rows. */
export const SuggestionList = ({label, children}: SuggestionListProps) =>
  children.length > 0 && (
    <View role="group" aria-label={label} style={styles.list}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && layout.topDivider}>{row}</View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
});
