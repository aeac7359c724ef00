import {createInstance} from 'i18next';
import type {Language} from '../../../domain/languages';
import {createNumberFormatters} from '../utils/numberFormat';
import {en} from './en';
import {pt} from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const DEVICE_LANGUAGE: Language = Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.startsWith('pt')
  ? 'pt-BR'
  : 'en';

interface Catalog {
  [key: string]: string | Catalog;
}

/** CLDR makes 0 singular in Portuguese ("0 guia"), but Brazilians write the plural. */
const addZeroForms = (catalog: Catalog): Catalog => {
  const result: Catalog = {};
  for (const [key, value] of Object.entries(catalog)) {
    result[key] = typeof value === 'string' ? value : addZeroForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_zero')] = value;
    }
  }
  return result;
};

export const createI18n = (language: Language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      'pt-BR': {translation: addZeroForms(pt)},
    },
    initAsync: false,
    // React renders strings as text, so they need no HTML escaping.
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter?.add('money', (amount, _language, {currency}) =>
    createNumberFormatters(language, currency).formatMoney(amount),
  );
  i18n.services.formatter?.add('uppercase', text => text.toUpperCase());
  return i18n;
};
