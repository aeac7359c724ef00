import {useTranslation} from 'react-i18next';
import {
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  type OrganizationRequest,
} from '../../../domain/api/organizations';

export const getDeviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Asia/Hong_Kong" becomes "Hong Kong". */
const getCityName = (timeZone: string) =>
  timeZone.replace(/.*\//, '').replace(/_/g, ' ');

/**
 * The labels of the selectable currencies and time zones. They come from the catalogs, because Hermes
 * has no `Intl.supportedValuesOf`, and always include the given values and the device's time zone.
 */
export const useRegionalLabels = ({
  currency = DEFAULT_CURRENCY,
  timeZone = DEFAULT_TIME_ZONE,
}: Partial<OrganizationRequest>) => {
  const {t} = useTranslation();
  const currencies: Record<string, string> = {
    ...t('currencies', {returnObjects: true}),
  };
  const timeZones: Record<string, string> = {
    ...t('timeZones', {returnObjects: true}),
  };
  currencies[currency] ??= currency;
  for (const zone of [timeZone, getDeviceTimeZone()]) {
    timeZones[zone] ??= getCityName(zone);
  }
  return {currencies, timeZones};
};
