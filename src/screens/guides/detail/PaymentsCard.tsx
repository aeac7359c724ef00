import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {toCents} from '../../../../domain/money';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {EntryRow} from './EntryRow';

export const PaymentsCard = ({guide}: {guide: Guide}) => {
  const {payments, status} = guide;
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  if (status === 'draft' && payments.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('guideDetail.payments')}
      subtitle={
        payments.length === 0 ? t('guideDetail.noPayments') : undefined
      }>
      <RowGroup>
        {payments.map(payment => (
          <EntryRow
            key={payment.id}
            guide={guide}
            entry={payment}
            title={formatDate(payment.paidOn)}
            details={joinDetails(
              t(
                payment.importBatchId
                  ? 'guideDetail.fromStatement'
                  : 'guideDetail.enteredManually',
              ),
              payment.reference,
              toCents(payment.recoveryAmount) > 0
                ? t('totals.recovered', {
                    amount: formatMoney(payment.recoveryAmount),
                  })
                : null,
            )}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
