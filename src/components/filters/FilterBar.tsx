import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../styles/theme';

/** Moves the chips in use to the start of the row. Each chip's key names its property in `filter`. */
export const sortActiveFirst = (
  chips: ReactElement[],
  filter: Record<string, unknown>,
): ReactElement[] => {
  const isActive = (chip: ReactElement) =>
    filter[String(chip.key)] !== undefined;
  return [...chips.filter(isActive), ...chips.filter(chip => !isActive(chip))];
};

/** A horizontally scrolling row of chips. It extends over its parent's side padding. */
export const FilterBar = ({children}: {children: ReactNode}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
