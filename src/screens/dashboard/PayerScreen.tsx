import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {ScreenProps} from '../../routes/stack';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {DashboardLayout} from './DashboardLayout';

/** The dashboard of one agreement. */
export const PayerScreen = ({route, navigation}: ScreenProps<'Payer'>) => {
  const {t} = useTranslation();
  const {agreementId, payerName} = route.params;
  const titleBar = (
    <View style={[layout.row, styles.titleBar]}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        color={colors.onHeader}
        onPress={navigation.goBack}
      />
      <AppText
        variant="heading"
        role="heading"
        color={colors.onHeader}
        numberOfLines={2}
        style={layout.fill}>
        {payerName}
      </AppText>
    </View>
  );
  return <DashboardLayout titleBar={titleBar} agreementId={agreementId} />;
};

const styles = StyleSheet.create({
  titleBar: {
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
