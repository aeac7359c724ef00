import {useTranslation} from 'react-i18next';
import {createDeletionSchema} from '../../../domain/api/organizations';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {FormSheet} from '../../components/overlay/FormSheet';
import {useDeleteOrganizationMutation} from '../../network/organizationsApi';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {membershipEnded} from '../../shared/redux/sessionSlice';
import {useOrganization} from './useOrganization';

export const DeleteOrganizationSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, name} = useOrganization();
  const [deleteOrganization] = useDeleteOrganizationMutation();
  const {control, createSubmitHandler} = useSchemaForm(
    createDeletionSchema(name),
    {confirmName: ''},
  );

  const handleSubmit = createSubmitHandler(async ({confirmName}) => {
    await deleteOrganization({id, confirmName}).unwrap();
    dispatch(membershipEnded(id));
  });

  return (
    <FormSheet
      title={t('organizations.deleteTitle', {name})}
      control={control}
      submitLabel={t('organizations.confirmDelete')}
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}>
      <Notice message={t('organizations.deleteWarning')} />
      <TextField
        control={control}
        name="confirmName"
        label={t('organizations.confirmName')}
      />
    </FormSheet>
  );
};
