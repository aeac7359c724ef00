import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii, shadows, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {TextButton, type TextButtonProps} from './TextButton';
import {Touchable} from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  action?: TextButtonProps;
  /** Makes the whole card a button. */
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Card = ({
  title,
  subtitle,
  action,
  onPress,
  testID,
  style,
  children,
}: CardProps) => {
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={[layout.fill, styles.heading]}>
            <AppText variant="subheading" role="heading">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption">{subtitle}</AppText>
            )}
          </View>
          {action && <TextButton {...action} />}
        </View>
      )}
      {children}
    </>
  );
  if (onPress) {
    return (
      <Touchable testID={testID} onPress={onPress} style={[styles.card, style]}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      testID={testID}
      role="group"
      aria-label={title}
      style={[styles.card, style]}>
      {content}
    </View>
  );
};

// The header overlaps the card's padding, so that its action is a full touch target.
const HEADER_OVERLAP = 11;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginVertical: -HEADER_OVERLAP,
  },
  heading: {paddingVertical: HEADER_OVERLAP},
});
