import Banknote from 'lucide-react-native/icons/banknote';
import {useTranslation} from 'react-i18next';
import type {PaymentListItem} from '../../../domain/api/lists';
import {AppText} from '../../components/AppText';
import {ListFilters} from '../../components/filters/ListFilters';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {ListSummary} from '../../components/ListSummary';
import {RecordRow} from '../../components/RecordRow';
import {EmptyState} from '../../components/states/EmptyState';
import {useListPaymentsInfiniteQuery} from '../../network/listsApi';
import type {ScreenProps} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {useListFilter} from '../../shared/hooks/useListFilter';
import {joinDetails} from '../../shared/utils/joinDetails';
import {ROUTES} from '../../shared/utils/routes';

export const PaymentsScreen = ({
  route,
  navigation,
}: ScreenProps<'Payments'>) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const [filter, updateFilter] = useListFilter(route.params.filter);
  const query = useListPaymentsInfiniteQuery(filter);

  const renderRow = (payment: PaymentListItem) => (
    <RecordRow
      title={payment.patientName}
      details={joinDetails(
        payment.guideNumber,
        payment.agreementName,
        payment.reference,
      )}
      maxLineCount={2}
      amount={payment.amount}
      status={
        <AppText variant="caption">
          {t('entries.paidOn', {date: formatShortDate(payment.paidOn)})}
        </AppText>
      }
      onPress={() =>
        navigation.navigate(ROUTES.GuideDetail, {guideId: payment.guideId})
      }
    />
  );

  return (
    <Screen
      title={t('entries.payments')}
      toolbar={<ListFilters filter={filter} onChange={updateFilter} />}>
      <PagedList
        query={query}
        renderRow={renderRow}
        header={
          <ListSummary
            total={query.currentData?.pages[0].total}
            unit="payments"
            basis="received"
          />
        }
        emptyState={
          <EmptyState
            icon={Banknote}
            title={t('entries.noPayments')}
            message={t('entries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
