import {useTranslation} from 'react-i18next';
import {
  guideItemSchema,
  type GuideItemRequest,
} from '../../../../domain/api/guides';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/form/FieldRow';
import {MoneyField} from '../../../components/form/MoneyField';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {IDENTIFIER_INPUT_PROPS} from './GuideFields';

const EMPTY_ITEM: GuideItemRequest = {
  procedureCode: '',
  description: '',
  quantity: 1,
  unitPrice: '',
};

interface ItemSheetProps {
  /** The item to edit; undefined adds one. */
  item?: GuideItemRequest;
  onSave: (item: GuideItemRequest) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export const ItemSheet = ({
  item,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps) => {
  const {t} = useTranslation();
  const {control, createSubmitHandler} = useSchemaForm(
    guideItemSchema,
    item ?? EMPTY_ITEM,
  );

  const handleSubmit = createSubmitHandler(values => {
    onSave(values);
    onClose();
  });
  const handleRemove = () => {
    onRemove?.();
    onClose();
  };

  return (
    <FormSheet
      title={t(item ? 'guideEdit.editItem' : 'guideEdit.addItem')}
      control={control}
      submitLabel={t('common.done')}
      onSubmit={handleSubmit}
      onClose={onClose}
      secondaryAction={
        onRemove && (
          <Button
            variant="secondaryDestructive"
            label={t('common.remove')}
            onPress={handleRemove}
          />
        )
      }>
      <TextField
        control={control}
        name="procedureCode"
        label={t('guides.fields.procedureCode')}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="description"
        label={t('guides.fields.description')}
      />
      <FieldRow>
        <TextField
          control={control}
          name="quantity"
          label={t('guides.fields.quantity')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <MoneyField
          control={control}
          name="unitPrice"
          label={t('guides.fields.unitPrice')}
        />
      </FieldRow>
    </FormSheet>
  );
};
