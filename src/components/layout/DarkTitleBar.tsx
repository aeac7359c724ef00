import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

const EXIT_ICONS = {back: ArrowLeft, close: X};

interface DarkTitleBarProps {
  title: string;
  /** How the button that leaves the screen is drawn and labeled. */
  exitKind: keyof typeof EXIT_ICONS;
  /** Shown at the end of the bar. */
  actions?: ReactNode;
}

/** A title bar on the header color. */
export const DarkTitleBar = ({title, exitKind, actions}: DarkTitleBarProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.titleBar]}>
      <IconButton
        icon={EXIT_ICONS[exitKind]}
        label={t(`common.${exitKind}`)}
        color={colors.onHeader}
        onPress={navigation.goBack}
      />
      <AppText
        variant="heading"
        role="heading"
        color={colors.onHeader}
        numberOfLines={2}
        style={layout.fill}>
        {title}
      </AppText>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  titleBar: {minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.xs},
});
