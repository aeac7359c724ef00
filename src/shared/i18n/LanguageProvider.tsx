import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '.';
import {useAppSelector} from '../redux/hooks';
import {selectLanguage} from '../redux/preferencesSlice';

export const LanguageProvider = ({children}: {children: ReactNode}) => {
  const language = useAppSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
