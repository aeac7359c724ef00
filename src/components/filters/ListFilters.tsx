import type {ReactElement} from 'react';
import type {ListFilter} from '../../../domain/api/lists';
import {CompanyFilter} from './CompanyFilter';
import {FilterBar} from './FilterBar';
import {PeriodFilter} from './PeriodFilter';
import {RegistryFilter} from './RegistryFilter';

interface ListFiltersProps {
  filter: ListFilter & Record<string, unknown>;
  onChange: (changes: ListFilter) => void;
  /** The list's own chips. Each one's key names its property in `filter`. */
  extraChips?: ReactElement[];
}

/** A list's filter chips, with those in use first so that none is hidden off screen. */
export const ListFilters = ({
  filter,
  onChange,
  extraChips = [],
}: ListFiltersProps) => {
  const chips = [
    ...extraChips,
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
  const activeChips = chips.filter(
    chip => filter[String(chip.key)] !== undefined,
  );
  const inactiveChips = chips.filter(chip => !activeChips.includes(chip));
  // The key scrolls the bar back to its start when a filter is set or cleared.
  return (
    <FilterBar key={activeChips.length}>
      {[...activeChips, ...inactiveChips]}
    </FilterBar>
  );
};
