import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {
  useListOrganizationsQuery,
  useOrganizationsPrefetch,
} from '../../network/organizationsApi';

const MAX_LIST_AGE_SECONDS = 10;

/**
 * Keeps the organization list fresh, and through it the selected organization's name, role, currency
 * and time zone. It refetches on navigation and when the app returns to the foreground.
 */
export const MembershipSync = () => {
  const navigation = useNavigation();
  useListOrganizationsQuery();
  const refreshList = useOrganizationsPrefetch('listOrganizations', {
    ifOlderThan: MAX_LIST_AGE_SECONDS,
  });

  useEffect(
    () => navigation.addListener('state', () => refreshList()),
    [navigation, refreshList],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshList();
      }
    });
    return () => subscription.remove();
  }, [refreshList]);

  return null;
};
