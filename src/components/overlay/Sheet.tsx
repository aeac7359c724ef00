import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Backdrop} from './Backdrop';
import {useOverlayTransition} from './OverlayLayer';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Open it with useOverlay. */
export const Sheet = ({
  title,
  subtitle,
  onClose,
  header,
  footer,
  children,
}: SheetProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const translateY = useOverlayTransition().interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the sheet's safe-area padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, {paddingTop: insets.top + spacing.xl}]}>
      <Backdrop onDismiss={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          layout.column,
          styles.sheet,
          {paddingBottom: insets.bottom, transform: [{translateY}]},
        ]}>
        <View style={[layout.row, styles.titleBar]}>
          <View style={layout.fill}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption">{subtitle}</AppText>
            )}
          </View>
          <IconButton
            icon={X}
            label={t('common.close')}
            color={colors.textSecondary}
            onPress={onClose}
          />
        </View>
        {header && <View style={styles.section}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer && <View style={styles.section}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  titleBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
