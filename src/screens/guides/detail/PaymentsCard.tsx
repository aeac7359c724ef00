import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {EntryAmount} from './EntryAmount';

export const PaymentsCard = ({guide: {payments, status}}: {guide: Guide}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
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
          <ListRow
            key={payment.id}
            title={formatDate(payment.paidOn)}
            subtitle={joinDetails(
              t(
                payment.importBatchId
                  ? 'guideDetail.fromStatement'
                  : 'guideDetail.enteredManually',
              ),
              payment.reference,
              payment.voidedAt && t('guideDetail.voided'),
            )}
            trailing={<EntryAmount entry={payment} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
