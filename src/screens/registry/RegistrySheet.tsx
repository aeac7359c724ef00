import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {
  agreementSchema,
  companySchema,
  doctorSchema,
  type AnyRegistryEntry,
  type RegistryKind,
  type RegistryRequest,
} from '../../../domain/api/registry';
import {Button} from '../../components/Button';
import {CheckboxField} from '../../components/form/CheckboxField';
import {FormSheet} from '../../components/overlay/FormSheet';
import {useToast} from '../../components/overlay/ToastProvider';
import {useConfirm} from '../../components/overlay/useConfirm';
import {
  useDeleteRegistryEntryMutation,
  useSaveRegistryEntryMutation,
} from '../../network/registryApi';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {
  companySelected,
  selectCompanyId,
} from '../../shared/redux/filtersSlice';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {FIELDS_BY_KIND} from './RegistryFormFields';

const SCHEMAS = {
  companies: companySchema,
  doctors: doctorSchema,
  agreements: agreementSchema,
};

const createNewEntry = (kind: RegistryKind, name: string): RegistryRequest => {
  const fieldsByKind = {
    companies: {name, taxId: ''},
    doctors: {name, registryNumber: '', specialty: '', companyId: null},
    agreements: {
      payerName: name,
      payerCode: '',
      paymentTermDays: 30,
      disputeTermDays: 30,
    },
  };
  return {id: createUuid(), ...fieldsByKind[kind]};
};

interface RegistrySheetProps {
  kind: RegistryKind;
  /** The entry to edit. Without one the sheet adds an entry named `initialName`. */
  entry?: AnyRegistryEntry;
  initialName?: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export const RegistrySheet = ({
  kind,
  entry,
  initialName = '',
  onSaved,
  onClose,
}: RegistrySheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirm = useConfirm();
  const filteredCompanyId = useAppSelector(selectCompanyId);
  const [saveEntry] = useSaveRegistryEntryMutation();
  const [deleteEntry] = useDeleteRegistryEntryMutation();
  const {control, createSubmitHandler} = useSchemaForm<RegistryRequest>(
    SCHEMAS[kind],
    entry ?? createNewEntry(kind, initialName),
  );
  const Fields = FIELDS_BY_KIND[kind];

  const handleSubmit = createSubmitHandler(async data => {
    const {id} = await saveEntry({kind, isNew: !entry, data}).unwrap();
    showToast(t(`registry.${kind}.saved`));
    onSaved?.(id);
    onClose();
  });

  const handleDelete = async (id: string) => {
    if (
      await confirm({
        title: t(`registry.${kind}.deleteTitle`),
        message: t('common.cannotUndo'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await deleteEntry({kind, id}).unwrap();
      if (id === filteredCompanyId) {
        dispatch(companySelected(undefined));
      }
      showToast(t(`registry.${kind}.deleted`));
      onClose();
    }
  };

  return (
    <FormSheet
      title={t(`registry.${kind}.${entry ? 'edit' : 'add'}`)}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
      secondaryAction={
        entry &&
        !entry.inUse && (
          <Button
            variant="secondaryDestructive"
            label={t('common.delete')}
            onPress={() => handleDelete(entry.id)}
          />
        )
      }>
      <Fields control={control} />
      {entry && (
        <CheckboxField
          control={control}
          name="active"
          label={t('registry.active')}
          hint={t(entry.inUse ? 'registry.inUseHint' : 'registry.activeHint')}
        />
      )}
    </FormSheet>
  );
};
