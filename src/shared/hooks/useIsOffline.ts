import {selectIsOffline} from '../redux/connectionSlice';
import {useAppSelector} from '../redux/hooks';

/** True when the device has no network or the server does not answer. */
export const useIsOffline = (): boolean => useAppSelector(selectIsOffline);
