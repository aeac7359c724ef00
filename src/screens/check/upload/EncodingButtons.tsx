import {useTranslation} from 'react-i18next';
import {ENCODINGS, type Encoding} from '../../../../domain/api/statements';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/layout/ButtonRow';

export const ENCODING_NAMES: Record<Encoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows-1252',
  'utf-16': 'UTF-16',
};

interface EncodingButtonsProps {
  failedEncoding: string | undefined;
  onSelect: (encoding: Encoding) => unknown;
}

/** Offers the encodings other than the one that failed. */
export const EncodingButtons = ({
  failedEncoding,
  onSelect,
}: EncodingButtonsProps) => {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      {ENCODINGS.filter(encoding => encoding !== failedEncoding).map(
        encoding => (
          <Button
            key={encoding}
            variant="secondary"
            label={t('check.mapping.readAs', {
              encoding: ENCODING_NAMES[encoding],
            })}
            onPress={() => onSelect(encoding)}
          />
        ),
      )}
    </ButtonRow>
  );
};
