import {useTranslation} from 'react-i18next';
import {getTrendPeriod} from '../../../../domain/periods';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';

export const PayerTermsCard = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatPeriod, formatRate, formatDate} = useFormat();
  const payer = dashboard.payers.at(0);
  if (!payer) {
    return null;
  }
  return (
    <Card
      title={t('payers.ownBehavior')}
      subtitle={formatPeriod(getTrendPeriod(query))}>
      <RowGroup>
        <DetailRow
          label={t('payers.timeToPay')}
          value={
            payer.daysToPay === null
              ? '—'
              : t('counts.days', {count: payer.daysToPay})
          }
        />
        <DetailRow
          label={t('payers.agreedTerm')}
          value={t('counts.days', {count: payer.paymentTermDays})}
        />
        <DetailRow
          label={t('dashboard.rejectionRate')}
          value={formatRate(payer.rejectionRate)}
        />
        <DetailRow
          label={t('payers.lastStatement')}
          value={
            payer.lastStatementOn ? formatDate(payer.lastStatementOn) : '—'
          }
        />
      </RowGroup>
    </Card>
  );
};
