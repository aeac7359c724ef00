import {createSelector} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  containsTerms,
  MAX_PATIENT_SUGGESTION_COUNT,
  splitSearchTerms,
  type PatientSuggestion,
} from '../../../../domain/api/suggestions';
import {useSuggestPatientsQuery} from '../../../network/guidesApi';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {useIsOffline} from '../../../shared/hooks/useIsOffline';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectListedGuides} from '../useListedGuide';

const MIN_SEARCH_LENGTH = 2;

const selectListedPatients = createSelector([selectListedGuides], guides => {
  const patients = new Map<string, PatientSuggestion>();
  for (const guide of guides) {
    const key = [
      guide.patientName,
      guide.agreementId,
      guide.patientCard,
    ].join();
    if (!patients.has(key)) {
      patients.set(key, {...guide, guideId: guide.id, procedureCodes: []});
    }
  }
  return [...patients.values()];
});

/** Searches the server or, offline, the cached guide lists. */
export const usePatientSuggestions = (
  agreementId: string,
  searchText: string,
): PatientSuggestion[] => {
  const isOffline = useIsOffline();
  const q = useDebouncedValue(searchText.trim());
  const isSearchable = q.length >= MIN_SEARCH_LENGTH;
  const {data} = useSuggestPatientsQuery(
    isSearchable && !isOffline
      ? {q, agreementId: agreementId || undefined}
      : skipToken,
  );
  const patients = useAppSelector(state =>
    isOffline ? selectListedPatients(state) : data?.items,
  );
  if (!isSearchable || !patients) {
    return [];
  }
  // The server's result lags behind the input, so it too is narrowed to the current text.
  const terms = splitSearchTerms(searchText);
  return patients
    .filter(patient => containsTerms(patient.patientName, terms))
    .slice(0, MAX_PATIENT_SUGGESTION_COUNT);
};
