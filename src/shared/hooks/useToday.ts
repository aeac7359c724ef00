import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getDateInZone, type IsoDate} from '../../../domain/dates';
import {useAppSelector} from '../redux/hooks';
import {selectTimeZone} from '../redux/sessionSlice';

const subscribeToAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Today in the organization's time zone. It updates when the app returns to the foreground. */
export const useToday = (): IsoDate => {
  const timeZone = useAppSelector(selectTimeZone);
  return useSyncExternalStore(subscribeToAppState, () =>
    getDateInZone(new Date(), timeZone),
  );
};
