import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  INVITE_LIFETIME_DAYS,
  inviteSchema,
  ROLES,
} from '../../../../domain/api/organizations';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useSendInvite} from './useSendInvite';

export const InviteSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const {sendInvite} = useSendInvite();
  const {control, createSubmitHandler} = useSchemaForm(inviteSchema, {
    email: '',
    role: 'staff',
  });
  const selectedRole = useWatch({control, name: 'role'});

  const handleSubmit = createSubmitHandler(async values => {
    await sendInvite(values);
    onClose();
  });

  return (
    <FormSheet
      title={t('invites.invite')}
      control={control}
      submitLabel={t('invites.send')}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <TextField
        control={control}
        name="email"
        label={t('invites.email')}
        hint={t('invites.emailHint', {days: INVITE_LIFETIME_DAYS})}
        inputMode="email"
        autoCapitalize="none"
      />
      <SelectField
        control={control}
        name="role"
        label={t('invites.role')}
        hint={t(`organizations.roleDescriptions.${selectedRole}`)}
        options={ROLES.map(role => ({
          value: role,
          label: t(`organizations.roles.${role}`),
          description: t(`organizations.roleDescriptions.${role}`),
        }))}
      />
    </FormSheet>
  );
};
