import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  guideItemSchema,
  type GuideItemRequest,
} from '../../../../domain/api/guides';
import type {ProcedureSuggestion} from '../../../../domain/api/suggestions';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/form/FieldRow';
import {MoneyField} from '../../../components/form/MoneyField';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {IDENTIFIER_INPUT_PROPS} from './GuideFields';
import type {ItemField} from './guideFormValues';
import {ProcedureSuggestions} from './ProcedureSuggestions';
import {useProcedureSuggestions} from './useProcedureSuggestions';

const EMPTY_ITEM: GuideItemRequest = {
  procedureCode: '',
  description: '',
  quantity: 1,
  unitPrice: '',
};

interface ItemSheetProps {
  /** The item to edit; undefined adds one. */
  item?: GuideItemRequest;
  /** Highlighted until their values change. */
  uncertainFields?: ItemField[];
  /** Selects the prices of the suggestions. Empty when the guide has no agreement yet. */
  agreementId: string;
  onSave: (item: GuideItemRequest) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export const ItemSheet = ({
  item,
  uncertainFields = [],
  agreementId,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps) => {
  const {t} = useTranslation();
  const {control, createSubmitHandler, getValues, reset} = useSchemaForm(
    guideItemSchema,
    item ?? EMPTY_ITEM,
  );
  const [searchField, setSearchField] = useState<
    'procedureCode' | 'description'
  >();
  const typedValues = useWatch({control});
  const searchText = (searchField && typedValues[searchField]?.trim()) ?? '';
  const procedures = useProcedureSuggestions(agreementId, searchText);

  const applyProcedure = (procedure: ProcedureSuggestion) => {
    const unitPrice = procedure.unitPrice ?? getValues('unitPrice');
    reset({...getValues(), ...procedure, unitPrice}, {keepDefaultValues: true});
    setSearchField(undefined);
  };
  const suggestions = searchText !== '' && (
    <ProcedureSuggestions
      procedures={procedures}
      icon={ArrowUpLeft}
      onSelect={applyProcedure}
    />
  );

  const getWarning = (name: ItemField) => {
    if (uncertainFields.includes(name) && typedValues[name] === item?.[name]) {
      return t(
        typedValues[name] === '' ? 'photo.unread' : 'photo.lowConfidence',
      );
    }
  };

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
        warning={getWarning('procedureCode')}
        label={t('guides.fields.procedureCode')}
        onChange={() => setSearchField('procedureCode')}
        {...IDENTIFIER_INPUT_PROPS}
      />
      {searchField === 'procedureCode' && suggestions}
      <TextField
        control={control}
        name="description"
        warning={getWarning('description')}
        label={t('guides.fields.description')}
        onChange={() => setSearchField('description')}
      />
      {searchField === 'description' && suggestions}
      <FieldRow>
        <TextField
          control={control}
          name="quantity"
          warning={getWarning('quantity')}
          label={t('guides.fields.quantity')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <MoneyField
          control={control}
          name="unitPrice"
          warning={getWarning('unitPrice')}
          label={t('guides.fields.unitPrice')}
        />
      </FieldRow>
    </FormSheet>
  );
};
