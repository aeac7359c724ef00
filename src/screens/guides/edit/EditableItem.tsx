import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldMessage, getControlStyle} from '../../../components/form/Field';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';
import {ItemRow} from '../ItemRow';
import type {GuideFormItem} from './guideFormValues';

interface EditableItemProps {
  item: GuideFormItem;
  error?: string;
  onPress: () => void;
}

/** An item's row in the guide form, highlighted while it has an error or values from a photo to review. */
export const EditableItem = ({item, error, onPress}: EditableItemProps) => {
  const {t} = useTranslation();
  const {uncertainFields = []} = item;
  const isUncertain = uncertainFields.length > 0;
  const isIncomplete = uncertainFields.some(name => item[name] === '');
  const warning = isUncertain
    ? t(isIncomplete ? 'photo.incompleteItem' : 'photo.lowConfidence')
    : undefined;
  const hasMessage = isUncertain || error !== undefined;
  return (
    <View style={hasMessage && [layout.tightStack, styles.highlighted]}>
      <View style={hasMessage && getControlStyle({error, warning})}>
        <ItemRow item={item} onPress={onPress} />
      </View>
      <FieldMessage error={error} warning={warning} />
    </View>
  );
};

const styles = StyleSheet.create({
  highlighted: {paddingVertical: spacing.sm},
});
