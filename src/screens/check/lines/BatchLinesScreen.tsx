import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Batch} from '../../../../domain/api/statements';
import {DECISION_KINDS, LINE_RESULTS} from '../../../../domain/matching/types';
import {Button} from '../../../components/Button';
import {FilterBar} from '../../../components/filters/FilterBar';
import {SelectFilter} from '../../../components/filters/SelectFilter';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {SearchField} from '../../../components/SearchField';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {useListLineGroupsInfiniteQuery} from '../../../network/statementsApi';
import type {ScreenProps} from '../../../routes/stack';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useBatch} from '../useBatch';
import {GroupRow} from './GroupRow';
import {useKindMenu} from './useKindMenu';

const DecideAllButton = ({
  batch,
  lines,
}: {
  batch: Batch;
  lines: Batch['undecided'][number];
}) => {
  const {t} = useTranslation();
  const openKindMenu = useKindMenu(batch);
  return (
    <Button
      label={t('check.bulk.open', {count: lines.count})}
      onPress={() => openKindMenu(lines)}
    />
  );
};

export const BatchLinesScreen = ({route}: ScreenProps<'BatchLines'>) => {
  const {batchId, filter: initialFilter = {}} = route.params;
  const {t} = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const batchQuery = useBatch(batchId);
  const groupsQuery = useListLineGroupsInfiniteQuery({batchId, ...filter, q});
  const batch = batchQuery.currentData;

  // The button decides every line of the kind, so it shows only while the list shows them all.
  const listedKind =
    batch?.status !== 'discarded' &&
    !q &&
    !filter.result &&
    batch?.undecided.find(({kind}) => kind === filter.kind);

  const showAllLines = () => {
    setFilter({});
    setSearchText('');
  };

  const toolbar = (
    <>
      <SearchField
        value={searchText}
        placeholder={t('check.lines.search')}
        onChange={setSearchText}
      />
      <FilterBar>
        <SelectFilter
          title={t('check.lines.result')}
          allLabel={t('check.lines.allResults')}
          options={LINE_RESULTS.map(value => ({
            value,
            label: t(`check.results.${value}`),
          }))}
          value={filter.result}
          onChange={result => setFilter({...filter, result})}
        />
        <SelectFilter
          title={t('check.lines.kind')}
          allLabel={t('check.lines.allKinds')}
          options={DECISION_KINDS.filter(
            value =>
              value === filter.kind ||
              batch?.undecided.some(({kind}) => kind === value),
          ).map(value => ({value, label: t(`check.kinds.${value}`)}))}
          value={filter.kind}
          onChange={kind => setFilter({...filter, kind})}
        />
      </FilterBar>
    </>
  );

  return (
    <Screen
      title={t('check.lines.title')}
      toolbar={toolbar}
      footer={
        batch &&
        listedKind && <DecideAllButton batch={batch} lines={listedKind} />
      }>
      {batch ? (
        <PagedList
          query={groupsQuery}
          renderRow={group => <GroupRow batch={batch} group={group} />}
          emptyState={
            <EmptyState
              icon={SearchX}
              title={t('check.lines.emptyTitle')}
              message={t('check.lines.emptyMessage')}
              action={{
                label: t('check.lines.showAll'),
                variant: 'secondary',
                onPress: showAllLines,
              }}
            />
          }
        />
      ) : (
        <ScrollContent>
          <QueryStatus query={batchQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
};
