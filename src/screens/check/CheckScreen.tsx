import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import type {Batch, BatchFilter} from '../../../domain/api/statements';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {CompanyFilter} from '../../components/filters/CompanyFilter';
import {FilterBar} from '../../components/filters/FilterBar';
import {RegistryFilter} from '../../components/filters/RegistryFilter';
import {SelectFilter} from '../../components/filters/SelectFilter';
import {FloatingButton} from '../../components/FloatingButton';
import {IconBadge} from '../../components/IconBadge';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {RecordRow} from '../../components/RecordRow';
import {RowGroup} from '../../components/RowGroup';
import {EmptyState} from '../../components/states/EmptyState';
import {useListBatchesInfiniteQuery} from '../../network/statementsApi';
import {useAppNavigation} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {useListFilter} from '../../shared/hooks/useListFilter';
import {joinDetails} from '../../shared/utils/joinDetails';
import {ROUTES} from '../../shared/utils/routes';
import {BatchStatusBadge} from './BatchStatusBadge';
import {ConnectionNotice} from './ConnectionNotice';

const STATUS_OPTIONS = ['preview', 'held', 'applied', 'discarded'] as const;

const BatchRow = ({batch}: {batch: Batch}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const navigation = useAppNavigation();
  const {id: batchId, status, paidOn, held} = batch;
  const needsMapping = status === 'preview' && paidOn === null;
  const openBatch = () =>
    navigation.navigate(needsMapping ? ROUTES.MapColumns : ROUTES.Batch, {
      batchId,
    });

  if (paidOn === null) {
    return (
      <ListRow
        title={batch.agreementName}
        subtitle={batch.fileName}
        trailing={<BatchStatusBadge status={status} />}
        accessoryIcon={null}
        onPress={openBatch}
      />
    );
  }
  return (
    <RecordRow
      title={batch.agreementName}
      details={joinDetails(formatShortDate(paidOn), batch.fileName)}
      amount={batch.totals.paid}
      status={
        <>
          {status === 'applied' && held.count > 0 && (
            <Badge
              tone="info"
              label={t('check.list.held', {count: held.count})}
            />
          )}
          <BatchStatusBadge status={status} />
        </>
      }
      onPress={openBatch}
    />
  );
};

export const CheckScreen = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [filter, updateFilter] = useListFilter<BatchFilter>({});
  const query = useListBatchesInfiniteQuery(filter);
  const held = query.currentData?.pages[0].total;
  const isFiltered = Object.values(filter).some(Boolean);

  const toolbar = (
    <FilterBar>
      <SelectFilter
        title={t('common.status')}
        allLabel={t('common.allStatuses')}
        options={STATUS_OPTIONS.map(value => ({
          value,
          label: t(`check.statuses.${value}`),
        }))}
        value={filter.status}
        onChange={status => updateFilter({status})}
      />
      <RegistryFilter
        kind="agreements"
        value={filter.agreementId}
        onChange={agreementId => updateFilter({agreementId})}
      />
      <CompanyFilter />
    </FilterBar>
  );

  const header = (
    <>
      <ConnectionNotice />
      {held && held.count > 0 && (
        <Card testID="held-total">
          <RowGroup fillsCard>
            <ListRow
              leading={<IconBadge icon={ListChecks} tone="info" />}
              title={t('check.list.heldTitle')}
              subtitle={t('check.list.heldHint', {count: held.count})}
              trailing={<MoneyText amount={held.amount} />}
              onPress={
                filter.status === 'held'
                  ? undefined
                  : () => updateFilter({status: 'held'})
              }
            />
          </RowGroup>
        </Card>
      )}
    </>
  );

  return (
    <Screen title={t('tabs.check')} isRoot toolbar={toolbar}>
      <PagedList
        query={query}
        header={header}
        renderRow={batch => <BatchRow batch={batch} />}
        emptyState={
          <EmptyState
            icon={isFiltered ? SearchX : ListChecks}
            title={t(
              isFiltered ? 'check.list.noMatchTitle' : 'check.list.emptyTitle',
            )}
            message={t(
              isFiltered
                ? 'check.list.noMatchMessage'
                : 'check.list.emptyMessage',
            )}
          />
        }
      />
      <FloatingButton
        icon={FileUp}
        label={t('check.start')}
        onPress={() =>
          navigation.navigate(ROUTES.NewCheck, {
            agreementId: filter.agreementId,
          })
        }
      />
    </Screen>
  );
};
