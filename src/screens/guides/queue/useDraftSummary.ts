import type {RegistryKind} from '../../../../domain/api/registry';
import {sumBy, toMoney} from '../../../../domain/money';
import {useRegistryOptions} from '../../../shared/hooks/useRegistryOptions';
import type {QueuedDraft} from '../../../shared/redux/queueSlice';
import {calculateItemTotal} from '../ItemRow';

const useRegistryName = (kind: RegistryKind, id: string | null | undefined) =>
  useRegistryOptions(kind).find(option => option.value === id)?.label;

/** A queued draft's fields, with the names and the total that the server derives for a saved guide. */
export const useDraftSummary = ({fields}: QueuedDraft) => ({
  ...fields,
  agreementName: useRegistryName('agreements', fields.agreementId),
  doctorName: useRegistryName('doctors', fields.doctorId),
  companyName: useRegistryName('companies', fields.companyId),
  billedTotal: toMoney(sumBy(fields.items, calculateItemTotal)),
});
