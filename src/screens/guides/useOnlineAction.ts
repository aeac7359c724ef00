import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/overlay/ToastProvider';
import {useIsOffline} from '../../shared/hooks/useIsOffline';

/** Returns a wrapper for press handlers that need a connection. Offline, the handler says so instead. */
export const useOnlineAction = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  return (action: () => unknown) => () =>
    isOffline ? showToast(t('errors.network'), 'error') : action();
};
