import {createInstance} from 'i18next';
import {createNumberFormatters} from '../utils/numberFormat';
import {en} from './en';
import {pt} from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEVICE_LANGUAGE: Language = Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.startsWith('pt')
  ? 'pt-BR'
  : 'en';

export const createI18n = (language: Language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, 'pt-BR': {translation: pt}},
    initAsync: false,
    // React renders strings as text, so they need no HTML escaping.
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter?.add('money', (amount, _language, {currency}) =>
    createNumberFormatters(language, currency).formatMoney(amount),
  );
  return i18n;
};
