import {
  companySelected,
  selectCompanyId,
} from '../../shared/redux/filtersSlice';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {RegistryFilter, type RegistryFilterProps} from './RegistryFilter';

/** Selects the company that every list and report is filtered by. */
export const CompanyFilter = (
  props: Pick<RegistryFilterProps, 'placeholder' | 'appearance'>,
) => {
  const dispatch = useAppDispatch();
  return (
    <RegistryFilter
      {...props}
      kind="companies"
      value={useAppSelector(selectCompanyId)}
      onChange={companyId => dispatch(companySelected(companyId))}
    />
  );
};
