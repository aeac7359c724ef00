import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../../domain/api/organizations';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {
  useChangeRoleMutation,
  useRemoveMemberMutation,
} from '../../../network/membersApi';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
  canManage: boolean;
}

export const MemberRow = ({
  member: {userId, name, email, role},
  isCurrentUser,
  canManage,
}: MemberRowProps) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const showToast = useToast();
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const isCompact = useIsCompact();
  const roleLabel = t(`organizations.roles.${role}`);
  const newRole = role === 'owner' ? 'staff' : 'owner';

  const handleRoleChange = async () => {
    const isConfirmed = await confirm({
      title: t(`members.roleChanges.${newRole}.title`, {name}),
      message: t(`organizations.roleDescriptions.${newRole}`),
      confirmLabel: t(`members.roleChanges.${newRole}.action`),
    });
    if (isConfirmed) {
      await changeRole({userId, role: newRole}).unwrap();
      showToast(t('members.roleChanged'));
    }
  };

  const handleRemove = async () => {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', {name}),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(userId).unwrap();
      showToast(t('members.removed'));
    }
  };

  const roleAction = {
    label: t(`members.roleChanges.${newRole}.action`),
    icon: newRole === 'owner' ? ShieldCheck : User,
    onPress: handleRoleChange,
  };
  const removeAction = {
    label: t('members.remove'),
    icon: UserMinus,
    isDestructive: true,
    onPress: handleRemove,
  };
  const openMenu = () =>
    openOverlay(close => (
      <MenuSheet
        title={name}
        subtitle={email}
        actions={isCurrentUser ? [roleAction] : [roleAction, removeAction]}
        onClose={close}
      />
    ));

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? t('members.currentUser', {name}) : name}
      subtitle={isCompact ? `${email}\n${roleLabel}` : email}
      trailing={
        !isCompact && (
          <Badge
            tone={role === 'owner' ? 'action' : 'neutral'}
            label={roleLabel}
          />
        )
      }
      accessoryIcon={EllipsisVertical}
      onPress={canManage ? openMenu : undefined}
    />
  );
};
