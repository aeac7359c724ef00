import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Batch} from '../../../../domain/api/statements';
import {toCents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {MoneyText} from '../../../components/MoneyText';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/theme';

/** Shows that the file's paid total is what was posted, held and ignored. */
export const BalanceCard = ({
  batch: {balance, totals, status},
}: {
  batch: Batch;
}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const parts = [
    {
      label: t(
        status === 'preview' ? 'check.balance.toPost' : 'check.balance.posted',
      ),
      amount: balance.posted,
    },
    {label: t('check.balance.held'), amount: balance.held},
    {label: t('check.balance.ignored'), amount: balance.ignored},
  ];
  return (
    <Card title={t('check.balance.title')}>
      {parts.map(({label, amount}) => (
        <View key={label} accessible style={layout.spacedRow}>
          <AppText color={colors.textSecondary}>{label}</AppText>
          <MoneyText amount={amount} />
        </View>
      ))}
      <View style={layout.topDivider} />
      <View accessible style={layout.spacedRow}>
        <AppText variant="label" style={layout.shrink}>
          {t('check.balance.total')}
        </AppText>
        <MoneyText variant="subheading" amount={totals.paid} />
      </View>
      {toCents(balance.reclassified) !== 0 && (
        <AppText variant="caption">
          {t('check.balance.reclassified', {
            amount: formatMoney(balance.reclassified),
          })}
        </AppText>
      )}
    </Card>
  );
};
