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
    // The first focus needs no refetch, because mounting has just fetched.
    let hasBlurred = !navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => {
      hasBlurred = true;
      clearTimeout(timer);
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasBlurred) {
        timer = setTimeout(() => refetch(), FOCUS_REFETCH_DELAY_MS);
      }
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active' && navigation.isFocused()) {
        refetch();
      }
    });
    return () => {
      clearTimeout(timer);
      removeBlurListener();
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
