import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../routes/stack';
import {GuideBrowser} from './GuideBrowser';

export const FilteredGuidesScreen = ({
  route,
}: ScreenProps<'FilteredGuides'>) => {
  const {t} = useTranslation();
  const {title = t('tabs.guides'), filter} = route.params;
  return <GuideBrowser title={title} initialFilter={filter} />;
};
