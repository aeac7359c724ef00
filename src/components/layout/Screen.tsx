import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {OfflineBanner} from '../states/OfflineBanner';
import {FocusedStatusBar} from './FocusedStatusBar';

interface ScreenProps {
  title: string;
  /** A root screen, such as a tab, has a large title and no back button. */
  isRoot?: boolean;
  /** Shown at the end of the title bar. */
  actions?: ReactNode;
  /** Fixed under the title bar: search and filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  title,
  isRoot = false,
  actions,
  toolbar,
  footer,
  children,
}: ScreenProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's safe-area padding.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}>
      <FocusedStatusBar barStyle="dark-content" />
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View
          style={[
            layout.column,
            layout.row,
            styles.titleBar,
            !isRoot && styles.withBackButton,
          ]}>
          {!isRoot && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <AppText
            variant={isRoot ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            style={layout.fill}>
            {title}
          </AppText>
          {actions}
        </View>
        {toolbar && (
          <View style={[layout.column, styles.toolbar]}>{toolbar}</View>
        )}
      </View>
      <OfflineBanner />
      <View style={layout.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
          <View style={[layout.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titleBar: {minHeight: 56, paddingHorizontal: spacing.lg},
  withBackButton: {gap: spacing.xs, paddingLeft: spacing.xs},
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
