import {useTranslation} from 'react-i18next';
import type {ProcedureSuggestion} from '../../../../domain/api/suggestions';
import type {Icon} from '../../../components/icon';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {SuggestionList} from './SuggestionList';

const MAX_ROW_COUNT = 3;

interface ProcedureSuggestionsProps<Procedure> {
  procedures: Procedure[];
  icon: Icon;
  onSelect: (procedure: Procedure) => void;
}

export const ProcedureSuggestions = <Procedure extends ProcedureSuggestion>({
  procedures,
  icon,
  onSelect,
}: ProcedureSuggestionsProps<Procedure>) => {
  const {t} = useTranslation();
  return (
    <SuggestionList label={t('guideEdit.procedureSuggestions')}>
      {procedures.slice(0, MAX_ROW_COUNT).map(procedure => {
        const {procedureCode, description, unitPrice} = procedure;
        return (
          <ListRow
            key={procedureCode}
            title={description || procedureCode}
            subtitle={description && procedureCode}
            trailing={unitPrice !== null && <MoneyText amount={unitPrice} />}
            accessoryIcon={icon}
            onPress={() => onSelect(procedure)}
          />
        );
      })}
    </SuggestionList>
  );
};
