import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  AnyRegistryEntry,
  RegistryKind,
} from '../../../domain/api/registry';
import type {Option} from '../../components/overlay/SelectSheet';
import {useListRegistryQuery} from '../../network/registryApi';
import {joinDetails} from '../utils/joinDetails';

export interface RegistryOption extends Option {
  entry: AnyRegistryEntry;
}

const toOption = (entry: AnyRegistryEntry, t: TFunction): RegistryOption => {
  const option = {entry, value: entry.id};
  if ('payerName' in entry) {
    return {
      ...option,
      label: entry.payerName,
      description: joinDetails(
        entry.payerCode,
        t('registry.paysWithin', {count: entry.paymentTermDays}),
      ),
    };
  }
  if ('registryNumber' in entry) {
    return {
      ...option,
      label: entry.name,
      description: joinDetails(entry.registryNumber, entry.specialty),
    };
  }
  return {...option, label: entry.name, description: entry.taxId ?? undefined};
};

/** Returns the value to preselect when `options` leaves no choice. */
export const getOnlyValue = (options: Option[]): string | undefined =>
  options.length === 1 ? options[0].value : undefined;

/** The organization's agreements, doctors or companies, sorted by name. */
export const useRegistryOptions = (kind: RegistryKind): RegistryOption[] => {
  const {t} = useTranslation();
  const {currentData: entries} = useListRegistryQuery(kind);
  return useMemo(
    () =>
      (entries ?? [])
        .map(entry => toOption(entry, t))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [entries, t],
  );
};
