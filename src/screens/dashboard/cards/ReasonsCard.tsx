import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getMonthPeriod, isSamePeriod} from '../../../../domain/dates';
import {toCents} from '../../../../domain/money';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {periodSelected} from '../../../shared/redux/filtersSlice';
import {useAppDispatch} from '../../../shared/redux/hooks';
import {useDrillDown} from '../useDrillDown';
import {RankedRow} from './RankedRow';

export const ReasonsCard = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getReasonLabel = useReasonLabel();
  const {openGuides, openRejections} = useDrillDown(query);
  const period = useFormat().formatInlinePeriod(query);
  const {topReasons} = dashboard;

  if (topReasons.length === 0) {
    const last12Months = getMonthPeriod(dashboard.today, 12);
    const hasEarlierRejections = dashboard.monthly.some(
      month => toCents(month.rejected) > 0,
    );
    return (
      <Card
        title={t('dashboard.topReasons')}
        subtitle={t('dashboard.noRejections', {period})}>
        {hasEarlierRejections && !isSamePeriod(query, last12Months) && (
          <Button
            variant="secondary"
            label={t('dashboard.showLast12Months')}
            onPress={() => dispatch(periodSelected(last12Months))}
          />
        )}
      </Card>
    );
  }
  return (
    <Card
      title={t('dashboard.topReasons')}
      subtitle={t('dashboard.onGuidesSubmittedIn', {period})}>
      <View>
        {topReasons.map(({reasonKey, amount, ...reason}) => (
          <RankedRow
            key={reasonKey}
            label={getReasonLabel(reason)}
            amount={amount}
            maxAmount={topReasons[0].amount}
            onPress={() => openRejections({reasonKey})}
          />
        ))}
      </View>
      <RowGroup>
        {(['recovered', 'netLoss'] as const).map(basis => (
          <ListRow
            key={basis}
            title={t(`figures.${basis}`)}
            trailing={<MoneyText amount={dashboard[basis]} />}
            onPress={() => openGuides({basis}, t(`figures.${basis}`))}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
