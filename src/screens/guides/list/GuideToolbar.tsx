import {useTranslation} from 'react-i18next';
import {STATUS_FILTERS, type GuideFilter} from '../../../../domain/api/lists';
import {ListFilters} from '../../../components/filters/ListFilters';
import {SelectFilter} from '../../../components/filters/SelectFilter';
import {SearchField} from '../../../components/SearchField';

interface GuideToolbarProps {
  searchText: string;
  filter: GuideFilter;
  hasStatusFilter: boolean;
  onSearchChange: (text: string) => void;
  onFilterChange: (changes: Partial<GuideFilter>) => void;
}

export const GuideToolbar = ({
  searchText,
  filter,
  hasStatusFilter,
  onSearchChange,
  onFilterChange,
}: GuideToolbarProps) => {
  const {t} = useTranslation();
  const statusChip = (
    <SelectFilter
      key="status"
      title={t('common.status')}
      allLabel={t('common.allStatuses')}
      options={STATUS_FILTERS.map(value => ({
        value,
        label: t(`statuses.${value}`),
      }))}
      value={filter.status}
      onChange={status => onFilterChange({status})}
    />
  );
  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t('guides.searchPlaceholder')}
        onChange={onSearchChange}
      />
      <ListFilters
        filter={filter}
        onChange={onFilterChange}
        extraChips={hasStatusFilter ? [statusChip] : []}
      />
    </>
  );
};
