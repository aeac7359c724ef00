import type {Organization} from '../../../domain/api/organizations';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOrganization} from '../../shared/redux/sessionSlice';

/** The selected organization, for the screens that RootNavigator mounts only while there is one. */
export const useOrganization = (): Organization => {
  const organization = useAppSelector(selectOrganization);
  if (!organization) {
    throw new Error('useOrganization requires a selected organization');
  }
  return organization;
};
