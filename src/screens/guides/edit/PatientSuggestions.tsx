import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PatientSuggestion} from '../../../../domain/api/suggestions';
import {ListRow} from '../../../components/ListRow';
import {joinDetails} from '../../../shared/utils/joinDetails';
import type {GuideFormValues} from './guideFormValues';
import {SuggestionList} from './SuggestionList';
import {usePatientSuggestions} from './usePatientSuggestions';

interface PatientSuggestionsProps {
  control: Control<GuideFormValues>;
  onSelect: (patient: PatientSuggestion) => void;
}

export const PatientSuggestions = ({
  control,
  onSelect,
}: PatientSuggestionsProps) => {
  const {t} = useTranslation();
  const [patientName, agreementId] = useWatch({
    control,
    name: ['patientName', 'agreementId'],
  });
  const patients = usePatientSuggestions(agreementId, patientName);

  return (
    <SuggestionList label={t('guideEdit.patientSuggestions')}>
      {patients.map(patient => (
        <ListRow
          key={patient.guideId}
          title={patient.patientName}
          subtitle={joinDetails(patient.agreementName, patient.patientCard)}
          accessoryIcon={ArrowUpLeft}
          onPress={() => onSelect(patient)}
        />
      ))}
    </SuggestionList>
  );
};
