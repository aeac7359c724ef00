import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** A screen's scrolling column of cards. */
export const ScrollContent = ({
  contentContainerStyle,
  ...props
}: ScrollViewProps) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        layout.column,
        styles.content,
        {paddingBottom: insets.bottom + spacing.xl},
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
