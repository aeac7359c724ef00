import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {inviteCodeSchema} from '../../../domain/api/organizations';
import {Card} from '../../components/Card';
import {TextField} from '../../components/form/TextField';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {FormSheet} from '../../components/overlay/FormSheet';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {useToast} from '../../components/overlay/ToastProvider';
import {RowGroup} from '../../components/RowGroup';
import {useJoinOrganizationMutation} from '../../network/organizationsApi';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  organizationSelected,
  selectUser,
} from '../../shared/redux/sessionSlice';

const JoinSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const [joinOrganization] = useJoinOrganizationMutation();
  const {control, createSubmitHandler} = useSchemaForm(inviteCodeSchema, {
    code: '',
  });

  const handleSubmit = createSubmitHandler(async values => {
    const organization = await joinOrganization(values).unwrap();
    onClose();
    dispatch(organizationSelected(organization));
    showToast(t('invites.joined', {name: organization.name}));
  });

  return (
    <FormSheet
      title={t('invites.joinWithCode')}
      control={control}
      submitLabel={t('invites.join')}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <TextField
        control={control}
        name="code"
        label={t('invites.code')}
        hint={t('invites.codeHint', {email: user?.email})}
        autoCapitalize="characters"
        autoComplete="one-time-code"
      />
    </FormSheet>
  );
};

export const JoinCard = () => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  return (
    <Card>
      <RowGroup fillsCard>
        <ListRow
          leading={<IconBadge icon={KeyRound} />}
          title={t('invites.joinWithCode')}
          subtitle={t('invites.joinHint')}
          onPress={() => openOverlay(close => <JoinSheet onClose={close} />)}
        />
      </RowGroup>
    </Card>
  );
};
