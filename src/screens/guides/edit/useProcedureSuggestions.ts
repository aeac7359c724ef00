import {skipToken} from '@reduxjs/toolkit/query';
import {
  filterProcedures,
  MAX_PROCEDURE_SUGGESTION_COUNT,
  type ProcedureSuggestion,
} from '../../../../domain/api/suggestions';
import {useSuggestProceduresQuery} from '../../../network/guidesApi';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';

/** Filters the recent procedures on the device, and searches the server only when there are more. */
export const useProcedureSuggestions = (
  selectedAgreementId: string,
  searchText = '',
): ProcedureSuggestion[] => {
  const agreementId = selectedAgreementId || undefined;
  const q = useDebouncedValue(searchText.trim());
  const recent = useSuggestProceduresQuery({agreementId}).currentData;
  const isTruncated = recent?.items.length === MAX_PROCEDURE_SUGGESTION_COUNT;
  const searched = useSuggestProceduresQuery(
    isTruncated && q ? {agreementId, q} : skipToken,
  ).currentData;
  return filterProcedures((searched ?? recent)?.items ?? [], searchText);
};
