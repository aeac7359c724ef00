import {useTranslation} from 'react-i18next';
import {
  STATUS_FILTERS,
  type GuideFilter,
} from '../../../../domain/api/guideList';
import {CompanyFilter} from '../../../components/filters/CompanyFilter';
import {
  FilterBar,
  sortActiveFirst,
} from '../../../components/filters/FilterBar';
import {PeriodFilter} from '../../../components/filters/PeriodFilter';
import {RegistryFilter} from '../../../components/filters/RegistryFilter';
import {SelectFilter} from '../../../components/filters/SelectFilter';

interface GuideFiltersProps {
  filter: GuideFilter;
  onChange: (changes: GuideFilter) => void;
}

export const GuideFilters = ({filter, onChange}: GuideFiltersProps) => {
  const {t} = useTranslation();
  const statusOptions = STATUS_FILTERS.map(status => ({
    value: status,
    label: t(`statuses.${status}`),
  }));
  const chips = [
    <SelectFilter
      key="status"
      title={t('guides.status')}
      allLabel={t('guides.allStatuses')}
      options={statusOptions}
      value={filter.status}
      onChange={status => onChange({status})}
    />,
    <RegistryFilter
      key="agreementId"
      kind="agreements"
      value={filter.agreementId}
      onChange={agreementId => onChange({agreementId})}
    />,
    <RegistryFilter
      key="doctorId"
      kind="doctors"
      value={filter.doctorId}
      onChange={doctorId => onChange({doctorId})}
    />,
    <CompanyFilter key="companyId" />,
    <PeriodFilter key="to" value={filter} onChange={onChange} />,
  ];
  return <FilterBar>{sortActiveFirst(chips, filter)}</FilterBar>;
};
