import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_FILTERS, type GuideFilter} from '../../../../domain/api/lists';
import {ListFilters} from '../../../components/filters/ListFilters';
import {SelectFilter} from '../../../components/filters/SelectFilter';
import {FloatingButton} from '../../../components/FloatingButton';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ListSummary} from '../../../components/ListSummary';
import {SearchField} from '../../../components/SearchField';
import {EmptyState} from '../../../components/states/EmptyState';
import {useListGuidesInfiniteQuery} from '../../../network/listsApi';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useListFilter} from '../../../shared/hooks/useListFilter';
import {useAddGuide} from '../useAddGuide';
import {GuideRow} from './GuideRow';

interface GuideBrowserProps {
  title: string;
  isRoot?: boolean;
  initialFilter: GuideFilter;
}

/** The searchable, filterable guide list: the Guides tab, and the list behind a dashboard figure. */
export const GuideBrowser = ({
  title,
  isRoot,
  initialFilter,
}: GuideBrowserProps) => {
  const {t} = useTranslation();
  const addGuide = useAddGuide();
  const [searchText, setSearchText] = useState('');
  const [filter, updateFilter] = useListFilter(initialFilter);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListGuidesInfiniteQuery({...filter, q, total: 'optional'});

  const isFiltered = q !== undefined || Object.values(filter).some(Boolean);

  const statusChip = (
    <SelectFilter
      key="status"
      title={t('guides.status')}
      allLabel={t('guides.allStatuses')}
      options={STATUS_FILTERS.map(value => ({
        value,
        label: t(`statuses.${value}`),
      }))}
      value={filter.status}
      onChange={status => updateFilter({status})}
    />
  );
  const toolbar = (
    <>
      <SearchField
        value={searchText}
        placeholder={t('guides.searchPlaceholder')}
        onChange={setSearchText}
      />
      <ListFilters
        filter={filter}
        onChange={updateFilter}
        extraChips={[statusChip]}
      />
    </>
  );
  return (
    <Screen title={title} isRoot={isRoot} toolbar={toolbar}>
      <PagedList
        query={query}
        renderRow={guide => <GuideRow guide={guide} />}
        header={
          <ListSummary
            total={query.currentData?.pages[0].total}
            unit="guides"
            basis={filter.basis ?? 'billed'}
          />
        }
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('guides.noMatchesTitle')}
              message={t('guides.noMatchesMessage')}
            />
          ) : (
            <EmptyState
              icon={FileText}
              title={t('guides.emptyTitle')}
              message={t('guides.emptyMessage')}
            />
          )
        }
      />
      {isRoot && (
        <FloatingButton
          icon={Plus}
          label={t('guides.add')}
          onPress={addGuide}
        />
      )}
    </Screen>
  );
};
