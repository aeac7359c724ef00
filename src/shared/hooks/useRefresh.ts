import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Lets the screen appear before the refetch renders it again. */
const FOCUS_REFETCH_DELAY_MS = 100;

/** Refetches when the screen comes back into view, and returns the props of a RefreshControl. */
export const useRefresh = (refetch: () => unknown) => {
  const navigation = useNavigation();
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeFocusListener = navigation.addListener('focus', () => {
      clearTimeout(timer);
      timer = setTimeout(() => refetch(), FOCUS_REFETCH_DELAY_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active' && navigation.isFocused()) {
        refetch();
      }
    });
    return () => {
      clearTimeout(timer);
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
