import {useState} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectOrganization} from '../redux/sessionSlice';

/** The id of the organization that was selected when the calling screen mounted. */
export const useOrganizationId = (): string => {
  const [organization] = useState(useAppSelector(selectOrganization));
  if (!organization) {
    throw new Error('useOrganizationId requires a selected organization.');
  }
  return organization.id;
};
