import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import type {Invite} from '../../../../domain/api/organizations';
import {getDateInZone} from '../../../../domain/dates';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {useRevokeInviteMutation} from '../../../network/membersApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {useOrganization} from '../../organizations/useOrganization';
import {useSendInvite} from './useSendInvite';

export const InviteRow = ({invite}: {invite: Invite}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {timeZone} = useOrganization();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const showToast = useToast();
  const {sendInvite, isSending} = useSendInvite();
  const [revokeInvite] = useRevokeInviteMutation();
  const {id, email, role} = invite;

  const handleRevoke = async () => {
    const isConfirmed = await confirm({
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage', {email}),
      confirmLabel: t('invites.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite(id).unwrap();
      showToast(t('invites.revoked'));
    }
  };

  const actions = [
    {
      label: t('invites.resend'),
      description: t('invites.resendHint'),
      icon: Send,
      onPress: () => sendInvite({email, role}),
    },
    {
      label: t('invites.revoke'),
      icon: MailX,
      isDestructive: true,
      onPress: handleRevoke,
    },
  ];
  const openMenu = () =>
    openOverlay(close => (
      <MenuSheet title={email} actions={actions} onClose={close} />
    ));

  const expiresAt = new Date(invite.expiresAt);
  const isExpired = expiresAt <= new Date();
  const expiry = t(isExpired ? 'invites.expired' : 'invites.expires', {
    date: formatShortDate(getDateInZone(expiresAt, timeZone)),
  });
  return (
    <ListRow
      leading={
        <IconBadge icon={Mail} tone={isExpired ? 'warning' : 'action'} />
      }
      title={email}
      subtitle={joinDetails(
        t(`organizations.roles.${role}`),
        isSending ? t('invites.sending') : expiry,
      )}
      accessoryIcon={EllipsisVertical}
      onPress={isSending ? undefined : openMenu}
    />
  );
};
