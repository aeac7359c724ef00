import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import type {Batch} from '../../../domain/api/statements';
import {Badge} from '../../components/Badge';
import {FloatingButton} from '../../components/FloatingButton';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {RecordRow} from '../../components/RecordRow';
import {EmptyState} from '../../components/states/EmptyState';
import {useListBatchesInfiniteQuery} from '../../network/statementsApi';
import {useAppNavigation} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {joinDetails} from '../../shared/utils/joinDetails';
import {ROUTES} from '../../shared/utils/routes';

const STATUS_TONES = {
  preview: 'warning',
  applied: 'success',
  discarded: 'neutral',
} as const;

export const CheckScreen = () => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const navigation = useAppNavigation();
  const query = useListBatchesInfiniteQuery();

  const renderRow = (batch: Batch) => (
    <RecordRow
      title={batch.agreementName}
      details={joinDetails(
        batch.fileName,
        batch.paidOn && formatShortDate(batch.paidOn),
      )}
      amount={batch.totals.paid}
      status={
        <Badge
          tone={STATUS_TONES[batch.status]}
          label={t(`check.statuses.${batch.status}`)}
        />
      }
      onPress={() =>
        navigation.navigate(batch.paidOn ? ROUTES.Batch : ROUTES.MapColumns, {
          batchId: batch.id,
        })
      }
    />
  );

  return (
    <Screen title={t('tabs.check')} isRoot>
      <PagedList
        query={query}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('check.emptyTitle')}
            message={t('check.emptyMessage')}
          />
        }
      />
      <FloatingButton
        icon={FileUp}
        label={t('check.start')}
        onPress={() => navigation.navigate(ROUTES.NewCheck)}
      />
    </Screen>
  );
};
