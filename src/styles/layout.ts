import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stack: {gap: spacing.md},
  tightStack: {gap: spacing.xs},
  column: {width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  /** Icon buttons that end a title bar: the last icon lines up with the content's edge. */
  trailingIcons: {flexDirection: 'row', marginRight: -spacing.md},
  topDivider: {borderTopWidth: 1, borderTopColor: colors.divider},
});
