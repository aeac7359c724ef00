import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';

interface DarkScreenProps {
  title: string;
  /** Shown at the end of the title bar. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A full-screen surround for the camera or a photo. */
export const DarkScreen = ({title, actions, children}: DarkScreenProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <FocusedStatusBar barStyle="light-content" />
      <View style={[layout.row, styles.titleBar]}>
        <IconButton
          icon={X}
          label={t('common.close')}
          color={colors.onHeader}
          onPress={navigation.goBack}
        />
        <AppText
          variant="heading"
          role="heading"
          color={colors.onHeader}
          style={layout.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.header},
  titleBar: {minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.xs},
});
