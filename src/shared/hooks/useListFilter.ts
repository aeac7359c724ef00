import {useState} from 'react';
import {selectCompanyId} from '../redux/filtersSlice';
import {useAppSelector} from '../redux/hooks';

/** A list's own filter state, combined with the app-wide company filter. */
export const useListFilter = <Filter extends {companyId?: string}>(
  initialFilter: Filter,
) => {
  const companyId = useAppSelector(selectCompanyId);
  const [ownFilter, setOwnFilter] = useState(initialFilter);
  const updateFilter = (changes: Partial<Filter>) =>
    setOwnFilter(current => ({...current, ...changes}));
  const filter: Filter = {...ownFilter, companyId};
  return [filter, updateFilter] as const;
};
