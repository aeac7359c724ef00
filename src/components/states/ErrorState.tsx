import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../network/apiError';
import {useErrorMessage} from '../../shared/hooks/useErrorMessage';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export const ErrorState = ({error, onRetry}: ErrorStateProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isNetworkError = hasErrorCode(error, 'network');
  return (
    <EmptyState
      icon={isNetworkError ? WifiOff : CircleAlert}
      tone={isNetworkError ? 'neutral' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
};
