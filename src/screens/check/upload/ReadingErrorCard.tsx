import {useTranslation} from 'react-i18next';
import {DECIMAL_MARKS} from '../../../../domain/api/statements';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ButtonRow} from '../../../components/layout/ButtonRow';
import {Notice} from '../../../components/Notice';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {EncodingButtons} from './EncodingButtons';
import {DECIMAL_MARK_NAMES, type MappingProps} from './MappingCards';

/** Says why the file cannot be read with `columnMap`, and offers each remedy at one tap. */
export const ReadingErrorCard = ({
  reading: {error, guessedMap},
  columnMap,
  onChange,
}: MappingProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  const {encoding, decimalMark} = columnMap;
  const isColumnMissing = error.code === 'column_not_found';
  // Only a name with characters outside ASCII can be lost to an encoding that decodes without error.
  const mayBeEncoding =
    error.params?.encoding !== undefined ||
    (isColumnMissing && /[^ -~]/.test(String(error.params?.column)));

  return (
    <Card>
      <Notice message={getErrorMessage(error)} />
      {isColumnMissing && (
        <Button
          variant="secondary"
          label={t('check.mapping.useGuess')}
          onPress={() => onChange({...guessedMap, encoding, decimalMark})}
        />
      )}
      {mayBeEncoding && (
        <EncodingButtons
          failedEncoding={encoding}
          onSelect={value => onChange({...columnMap, encoding: value})}
        />
      )}
      {error.code === 'ambiguous_decimal_mark' && (
        <ButtonRow>
          {DECIMAL_MARKS.map(mark => (
            <Button
              key={mark}
              variant="secondary"
              label={t(`check.mapping.${DECIMAL_MARK_NAMES[mark]}`)}
              onPress={() => onChange({...columnMap, decimalMark: mark})}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
};
