import {useTranslation} from 'react-i18next';
import type {RegistryKind} from '../../../domain/api/registry';
import {useRegistryOptions} from '../../shared/hooks/useRegistryOptions';
import type {ChipAppearance} from './FilterChip';
import {SelectFilter} from './SelectFilter';

export interface RegistryFilterProps {
  kind: RegistryKind;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
  placeholder?: string;
  appearance?: ChipAppearance;
}

/** Filters by an agreement, doctor or company. Deactivated entries stay available. */
export const RegistryFilter = ({kind, ...props}: RegistryFilterProps) => {
  const {t} = useTranslation();
  return (
    <SelectFilter
      {...props}
      title={t(`registry.${kind}.one`)}
      allLabel={t(`registry.${kind}.all`)}
      options={useRegistryOptions(kind)}
    />
  );
};
