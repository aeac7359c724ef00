import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toCents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {MoneyText} from '../../../components/MoneyText';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {colors, spacing} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

/** Open, Billed and Rejected. */
export const FigureCards = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatMoney, formatRate, formatShortDate} = useFormat();
  const {openGuides, openRejections} = useDrillDown(query);

  const getOpenLabel = () => {
    const count = dashboard.openCount;
    if (query.to < dashboard.today) {
      return t('dashboard.openUpTo', {
        guides: t('counts.guides', {count}),
        date: formatShortDate(query.to),
      });
    }
    return count === 0
      ? t('figures.open')
      : t('dashboard.openAllMonths', {count});
  };

  return (
    <>
      <Card
        testID="figure-open"
        onPress={() => openGuides({basis: 'open'}, t('figures.open'))}
        style={layout.row}>
        <View style={[layout.fill, layout.tightStack]}>
          <AppText variant="caption">{getOpenLabel()}</AppText>
          <View style={[layout.wrappingRow, styles.openAmounts]}>
            <MoneyText variant="title" amount={dashboard.open} />
            {toCents(dashboard.late) > 0 && (
              <Badge
                tone="warning"
                label={t('dashboard.late', {
                  amount: formatMoney(dashboard.late),
                })}
              />
            )}
          </View>
        </View>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Card>

      <View style={styles.pair}>
        <Card
          testID="figure-billed"
          onPress={() => openGuides({basis: 'billed'}, t('figures.billed'))}
          style={styles.half}>
          <AppText variant="caption">{t('figures.billed')}</AppText>
          <MoneyText variant="heading" align="left" amount={dashboard.billed} />
          <AppText variant="caption">
            {t('dashboard.guidesSubmitted', {count: dashboard.billedCount})}
          </AppText>
        </Card>
        <Card
          testID="figure-rejected"
          onPress={() => openRejections({})}
          style={styles.half}>
          <AppText variant="caption">{t('figures.rejected')}</AppText>
          <MoneyText
            variant="heading"
            align="left"
            amount={dashboard.rejected}
          />
          <AppText variant="caption">
            <AppText
              variant="captionStrong"
              color={dashboard.rejectionRate ? colors.danger : colors.text}>
              {formatRate(dashboard.rejectionRate)}
            </AppText>{' '}
            {t('dashboard.rateSuffix')}
          </AppText>
        </Card>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  openAmounts: {justifyContent: 'space-between', rowGap: spacing.xs},
  // The cards stack when an amount is too long for half of the row.
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  half: {flexGrow: 1, minWidth: '47%', gap: spacing.xs},
});
