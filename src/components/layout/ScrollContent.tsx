import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** A screen's scrolling column of cards. */
export const ScrollContent = ({
  contentContainerStyle,
  ...props
}: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[
      layout.column,
      styles.content,
      contentContainerStyle,
    ]}
  />
);

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 40,
  },
});
