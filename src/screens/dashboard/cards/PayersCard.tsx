import {useTranslation} from 'react-i18next';
import {getTrendPeriod} from '../../../../domain/periods';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {ROUTES} from '../../../shared/utils/routes';
import {PayerRow} from '../PayerRow';

const VISIBLE_PAYER_COUNT = 5;

export const PayersCard = ({dashboard: {payers}, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const navigation = useAppNavigation();
  if (payers.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('payers.behavior')}
      subtitle={formatPeriod(getTrendPeriod(query))}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate(ROUTES.Payers, {view: 'behavior'}),
      }}>
      <RowGroup>
        {payers.slice(0, VISIBLE_PAYER_COUNT).map(payer => (
          <PayerRow key={payer.agreementId} payer={payer} />
        ))}
      </RowGroup>
    </Card>
  );
};
