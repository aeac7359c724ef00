import {useFieldArray, useFormState, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {GuideItemRequest} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {FieldMessage} from '../../../components/form/Field';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {RowGroup} from '../../../components/RowGroup';
import {ItemRow} from '../ItemRow';
import type {GuideFormValues} from './guideFormValues';
import {ItemSheet} from './ItemSheet';

export const ItemsEditor = ({control}: {control: Control<GuideFormValues>}) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const {fields, append, update, remove} = useFieldArray({
    control,
    name: 'items',
    keyName: 'key',
  });
  const errors = useFormState({control, name: 'items'}).errors.items;

  const addItem = () =>
    openOverlay(close => (
      <ItemSheet
        onSave={item => append(item, {shouldFocus: false})}
        onClose={close}
      />
    ));
  const editItem = (item: GuideItemRequest, index: number) =>
    openOverlay(close => (
      <ItemSheet
        item={item}
        onSave={edited => update(index, edited)}
        onRemove={() => remove(index)}
        onClose={close}
      />
    ));

  return (
    <Card
      title={t('guides.items')}
      action={{label: t('guideEdit.addItem'), onPress: addItem}}>
      <FieldMessage
        error={errors?.message}
        hint={fields.length === 0 ? t('guideEdit.noItems') : undefined}
      />
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({key, ...item}, index) => {
            const {procedureCode, description, quantity, unitPrice} =
              errors?.[index] ?? {};
            return (
              <View key={key}>
                <ItemRow item={item} onPress={() => editItem(item, index)} />
                <FieldMessage
                  error={
                    (procedureCode ?? description ?? quantity ?? unitPrice)
                      ?.message
                  }
                />
              </View>
            );
          })}
        </RowGroup>
      )}
    </Card>
  );
};
