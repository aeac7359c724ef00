import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';
import {AppText} from '../AppText';
import type {Icon} from '../icon';
import {Touchable} from '../Touchable';
import {Field, getControlStyle, type FieldMessages} from './Field';

interface PickerFieldProps extends FieldMessages {
  label: string;
  valueText: string | undefined;
  icon?: Icon;
  onPress: () => void;
}

/** A field that shows its value and opens a sheet to change it. */
export const PickerField = ({
  label,
  valueText,
  icon: TrailingIcon = ChevronDown,
  onPress,
  ...messages
}: PickerFieldProps) => {
  const {t} = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Field label={label} {...messages}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[layout.row, getControlStyle(messages)]}>
        <AppText
          variant="large"
          numberOfLines={1}
          color={valueText ? colors.text : colors.textSecondary}
          style={layout.fill}>
          {text}
        </AppText>
        <TrailingIcon size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
};
