import {useListRegistryQuery} from '../../network/registryApi';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOrganization} from '../../shared/redux/sessionSlice';
import {useGuideList} from './list/useGuideList';

const OrganizationQueries = () => {
  useListRegistryQuery('agreements');
  useListRegistryQuery('companies');
  useListRegistryQuery('doctors');
  useGuideList({});
  return null;
};

/** Keeps the guide list and the guide form's pickers cached, even if the user has not opened them yet. */
export const OfflinePrefetch = () => {
  const organization = useAppSelector(selectOrganization);
  return organization && <OrganizationQueries key={organization.id} />;
};
