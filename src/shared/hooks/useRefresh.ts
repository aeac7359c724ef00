import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Refetches when the screen comes back into view, and returns the props of a RefreshControl. */
export const useRefresh = (refetch: () => unknown) => {
  const navigation = useNavigation();
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    const removeFocusListener = navigation.addListener('focus', () =>
      refetch(),
    );
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active' && navigation.isFocused()) {
        refetch();
      }
    });
    return () => {
      removeFocusListener();
      appStateSubscription.remove();
    };
  }, [navigation, refetch]);

  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return {refreshing, onRefresh};
};
