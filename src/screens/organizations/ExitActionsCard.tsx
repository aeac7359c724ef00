import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {useConfirm} from '../../components/overlay/useConfirm';
import {RowGroup} from '../../components/RowGroup';
import {useAsyncPress} from '../../components/useAsyncPress';
import {useLeaveOrganizationMutation} from '../../network/organizationsApi';
import {useAppDispatch} from '../../shared/redux/hooks';
import {membershipEnded} from '../../shared/redux/sessionSlice';
import {colors} from '../../styles/theme';
import {DeleteOrganizationSheet} from './DeleteOrganizationSheet';
import {useOrganization} from './useOrganization';

/** Leave organization, and Delete organization for an owner. */
export const ExitActionsCard = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const {id, name, role} = useOrganization();
  const [leaveOrganization] = useLeaveOrganizationMutation();

  const {handlePress: handleLeave} = useAsyncPress(async () => {
    const isConfirmed = await confirm({
      title: t('organizations.leaveTitle', {name}),
      message: t('organizations.leaveMessage'),
      confirmLabel: t('organizations.confirmLeave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveOrganization().unwrap();
      dispatch(membershipEnded(id));
    }
  });

  return (
    <Card>
      <RowGroup fillsCard>
        <ListRow
          leading={<IconBadge icon={DoorOpen} tone="neutral" />}
          title={t('organizations.leave')}
          accessoryIcon={null}
          onPress={handleLeave}
        />
        {role === 'owner' && (
          <ListRow
            leading={<IconBadge icon={Trash} tone="danger" />}
            title={t('organizations.delete')}
            titleColor={colors.danger}
            accessoryIcon={null}
            onPress={() =>
              openOverlay(close => <DeleteOrganizationSheet onClose={close} />)
            }
          />
        )}
      </RowGroup>
    </Card>
  );
};
