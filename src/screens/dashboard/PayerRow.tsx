import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PayerBehavior} from '../../../domain/api/dashboard';
import {AppText} from '../../components/AppText';
import {RateBadge} from '../../components/RateBadge';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {ROUTES} from '../../shared/utils/routes';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';

export const PayerRow = ({payer}: {payer: PayerBehavior}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const navigation = useAppNavigation();
  const {
    agreementId,
    payerName,
    daysToPay,
    paymentTermDays: term,
    lastStatementOn,
  } = payer;

  const speed =
    daysToPay === null
      ? t('payers.notPaidYet', {term})
      : t('payers.paysIn', {count: daysToPay, term});
  const statement = lastStatementOn
    ? t('payers.lastStatementOn', {date: formatShortDate(lastStatementOn)})
    : t('payers.noStatement');
  // A rate of 0% means nothing until the payer has paid or rejected something.
  const hasResponded = daysToPay !== null || Boolean(payer.rejectionRate);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTES.Payer, {agreementId, payerName})
      }
      style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="label" numberOfLines={2} style={layout.fill}>
            {payerName}
          </AppText>
          {hasResponded && <RateBadge rate={payer.rejectionRate} />}
        </View>
        <AppText variant="caption">{speed}</AppText>
        <AppText variant="caption">{statement}</AppText>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
