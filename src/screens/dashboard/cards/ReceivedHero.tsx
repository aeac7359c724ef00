import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {calculateRate, toCents, type Cents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {MoneyText} from '../../../components/MoneyText';
import {Touchable} from '../../../components/Touchable';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';
import {layout} from '../../../styles/layout';
import {colors, sizes, spacing} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

const TRENDS = {
  more: {Icon: TrendingUp, color: colors.onHeaderPositive},
  less: {Icon: TrendingDown, color: colors.onHeaderNegative},
  same: {Icon: Minus, color: colors.onHeaderSecondary},
  noBaseline: {Icon: Minus, color: colors.onHeaderSecondary},
};

const getTrend = (current: Cents, previous: Cents): keyof typeof TRENDS => {
  if (previous === 0) {
    return 'noBaseline';
  }
  if (current === previous) {
    return 'same';
  }
  return current > previous ? 'more' : 'less';
};

export const ReceivedHero = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatInlinePeriod, formatRate} = useFormat();
  const {openPayments} = useDrillDown(query);
  const isCompact = useIsCompact();

  const {received: previousReceived, ...previousPeriod} = dashboard.previous;
  const current = toCents(dashboard.received);
  const previous = toCents(previousReceived);
  const trend = getTrend(current, previous);
  const {Icon, color} = TRENDS[trend];

  return (
    <View style={[layout.column, styles.container]}>
      <Touchable testID="figure-received" onPress={() => openPayments({})}>
        <AppText color={colors.onHeaderSecondary}>
          {t('dashboard.receivedIn', {period: formatInlinePeriod(query)})}
        </AppText>
        <MoneyText
          variant="display"
          align="left"
          color={colors.onHeader}
          amount={dashboard.received}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={isCompact && styles.compactAmount}
        />
      </Touchable>
      <Touchable
        onPress={() => openPayments(previousPeriod)}
        style={[layout.row, styles.comparison]}>
        <Icon size={16} color={color} />
        <AppText color={color} style={layout.fill}>
          {t(`dashboard.trend.${trend}`, {
            change: formatRate(
              calculateRate(Math.abs(current - previous), previous),
            ),
            period: formatInlinePeriod(previousPeriod),
          })}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
  compactAmount: {fontSize: 32},
  comparison: {minHeight: sizes.touchTarget, marginTop: -spacing.sm},
});
