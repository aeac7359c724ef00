import type {RegistryKind} from '../../../domain/api/registry';
import {
  useRegistryOptions,
  type RegistryOption,
} from '../../shared/hooks/useRegistryOptions';

/** The active entries, and the entry `selectedId` even when it is deactivated. */
export const useSelectableOptions = (
  kind: RegistryKind,
  selectedId: string | null | undefined,
): RegistryOption[] =>
  useRegistryOptions(kind).filter(
    ({entry}) => entry.active || entry.id === selectedId,
  );
