import {useTranslation} from 'react-i18next';
import {GuideBrowser} from './GuideBrowser';

export const GuidesScreen = () => {
  const {t} = useTranslation();
  return <GuideBrowser title={t('tabs.guides')} isRoot initialFilter={{}} />;
};
