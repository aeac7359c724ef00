import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../domain/languages';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {SelectSheet} from '../../components/overlay/SelectSheet';
import {DEVICE_LANGUAGE} from '../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  languageSelected,
  selectLanguageSetting,
} from '../../shared/redux/preferencesSlice';

export const LanguageRow = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openOverlay = useOverlay();
  const setting = useAppSelector(selectLanguageSetting);

  const options = [
    {
      value: null,
      label: t('more.deviceLanguage'),
      description: t('more.languageName', {lng: DEVICE_LANGUAGE}),
    },
    ...LANGUAGES.map(lng => ({
      value: lng,
      label: t('more.languageName', {lng}),
    })),
  ];
  const openSheet = () =>
    openOverlay(close => (
      <SelectSheet
        title={t('more.language')}
        options={options}
        value={setting}
        onSelect={language => dispatch(languageSelected(language))}
        onClose={close}
      />
    ));

  return (
    <ListRow
      leading={<IconBadge icon={Languages} />}
      title={t('more.language')}
      subtitle={t('more.languageName')}
      onPress={openSheet}
    />
  );
};
