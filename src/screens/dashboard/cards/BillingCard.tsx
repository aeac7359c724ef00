import {useTranslation} from 'react-i18next';
import type {Basis} from '../../../../domain/api/lists';
import {Card} from '../../../components/Card';
import {MoneyBar, type MoneySegment} from '../../../components/MoneyBar';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useDrillDown} from '../useDrillDown';

const BASIS_BY_SEGMENT: Record<MoneySegment, Basis> = {
  received: 'settled',
  open: 'outstanding',
  rejected: 'rejected',
};

export const BillingCard = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatMoney, formatInlinePeriod} = useFormat();
  const {openGuides} = useDrillDown(query);
  if (dashboard.billedCount === 0) {
    return null;
  }
  return (
    <Card
      title={t('dashboard.billingStands')}
      subtitle={t('dashboard.billedIn', {
        amount: formatMoney(dashboard.billed),
        period: formatInlinePeriod(query),
      })}>
      <MoneyBar
        amounts={dashboard.billing}
        onSelect={segment => openGuides({basis: BASIS_BY_SEGMENT[segment]})}
      />
    </Card>
  );
};
