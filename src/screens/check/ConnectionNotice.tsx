import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useIsOffline} from '../../shared/hooks/useIsOffline';

export const ConnectionNotice = () => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return isOffline ? (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={t('check.needsConnection')}
    />
  ) : null;
};
