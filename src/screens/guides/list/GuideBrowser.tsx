import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuideFilter} from '../../../../domain/api/guideList';
import {FloatingButton} from '../../../components/FloatingButton';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ListSummary} from '../../../components/ListSummary';
import {SearchField} from '../../../components/SearchField';
import {EmptyState} from '../../../components/states/EmptyState';
import {useListGuidesInfiniteQuery} from '../../../network/reportsApi';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useListFilter} from '../../../shared/hooks/useListFilter';
import {useAddGuide} from '../useAddGuide';
import {GuideFilters} from './GuideFilters';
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
  const {formatMoney} = useFormat();
  const addGuide = useAddGuide();
  const [searchText, setSearchText] = useState('');
  const [filter, updateFilter] = useListFilter(initialFilter);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListGuidesInfiniteQuery({...filter, q});

  const total = query.currentData?.pages[0].total;
  const isFiltered = q !== undefined || Object.values(filter).some(Boolean);

  const toolbar = (
    <>
      <SearchField
        value={searchText}
        placeholder={t('guides.searchPlaceholder')}
        onChange={setSearchText}
      />
      <GuideFilters filter={filter} onChange={updateFilter} />
    </>
  );
  return (
    <Screen title={title} isRoot={isRoot} toolbar={toolbar}>
      <PagedList
        query={query}
        renderRow={guide => <GuideRow guide={guide} />}
        header={
          total &&
          total.count > 0 && (
            <ListSummary
              countText={t('counts.guides', {count: total.count})}
              totalText={t(`totals.${filter.basis ?? 'billed'}`, {
                amount: formatMoney(total.amount),
              })}
            />
          )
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
