import {useTranslation} from 'react-i18next';
import type {InviteRequest} from '../../../../domain/api/organizations';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useSendInviteMutation} from '../../../network/membersApi';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectLanguage} from '../../../shared/redux/preferencesSlice';

/** Mails an invite in the user's language. It replaces the address's pending invite, if any. */
export const useSendInvite = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const language = useAppSelector(selectLanguage);
  const [createInvite, {isLoading: isSending}] = useSendInviteMutation();

  const sendInvite = async (request: InviteRequest) => {
    const {email} = await createInvite({...request, language}).unwrap();
    showToast(t('invites.sent', {email}));
  };
  return {sendInvite, isSending};
};
