import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {GuideItemRequest} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {FieldMessage} from '../../../components/form/Field';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {RowGroup} from '../../../components/RowGroup';
import {EditableItem} from './EditableItem';
import {
  ITEM_FIELDS,
  type GuideFormItem,
  type GuideFormValues,
} from './guideFormValues';
import {ItemSheet} from './ItemSheet';
import {QuickItems} from './QuickItems';

interface ItemsEditorProps {
  control: Control<GuideFormValues>;
  /** The procedure codes of the patient's previous guide. */
  previousCodes?: string[];
}

export const ItemsEditor = ({
  control,
  previousCodes = [],
}: ItemsEditorProps) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const {fields, append, update, remove} = useFieldArray({
    control,
    name: 'items',
    keyName: 'key',
  });
  const errors = useFormState({control, name: 'items'}).errors.items;
  const agreementId = useWatch({control, name: 'agreementId'});

  /** An item's row shows no field labels, so its error names the field. */
  const getItemError = (index: number) => {
    const itemErrors = errors?.[index];
    const name = ITEM_FIELDS.find(field => itemErrors?.[field]);
    return (
      name && `${t(`guides.fields.${name}`)}: ${itemErrors?.[name]?.message}`
    );
  };

  const appendItem = (item: GuideItemRequest) =>
    append(item, {shouldFocus: false});
  const addItem = () =>
    openOverlay(close => (
      <ItemSheet
        agreementId={agreementId}
        onSave={appendItem}
        onClose={close}
      />
    ));
  const editItem = ({uncertainFields, ...item}: GuideFormItem, index: number) =>
    openOverlay(close => (
      <ItemSheet
        item={item}
        uncertainFields={uncertainFields}
        agreementId={agreementId}
        onSave={edited => update(index, edited)}
        onRemove={() => remove(index)}
        onClose={close}
      />
    ));

  return (
    <Card
      title={t('guides.items')}
      action={{label: t('guideEdit.addItem'), onPress: addItem}}>
      <FieldMessage error={errors?.message} />
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({key, ...item}, index) => (
            <EditableItem
              key={key}
              item={item}
              error={getItemError(index)}
              onPress={() => editItem(item, index)}
            />
          ))}
        </RowGroup>
      )}
      <QuickItems
        control={control}
        previousCodes={previousCodes}
        onAdd={appendItem}
      />
    </Card>
  );
};
