import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import type {MenuAction} from '../../../components/overlay/MenuSheet';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useDeleteGuideMutation} from '../../../network/guidesApi';
import {useUnsubmitGuideMutation} from '../../../network/ledgerApi';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';
import {useOnlineAction} from '../useOnlineAction';
import {GuideHeaderActions} from './GuideHeaderActions';
import {useConfirmedAction} from './useConfirmedAction';

export const GuideMenu = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const requireConnection = useOnlineAction();
  const createConfirmedAction = useConfirmedAction();
  const [deleteGuide] = useDeleteGuideMutation();
  const [unsubmitGuide] = useUnsubmitGuideMutation();
  const {id: guideId, version} = guide;
  const isDraft = guide.status === 'draft';
  const hasMoney = [...guide.payments, ...guide.rejections].some(
    entry => entry.voidedAt === null,
  );

  const deleteAction: MenuAction = {
    label: t('guideDetail.deleteDraft'),
    icon: Trash,
    isDestructive: true,
    onPress: createConfirmedAction({
      title: t('guideDetail.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      sendRequest: async () => {
        await deleteGuide({guideId, version}).unwrap();
        navigation.goBack();
      },
      successMessage: t('guideDetail.deleted'),
    }),
  };

  const handleUnsubmit = createConfirmedAction({
    title: t('guideDetail.unsubmitTitle'),
    message: t('guideDetail.unsubmitMessage'),
    confirmLabel: t('guideDetail.unsubmit'),
    sendRequest: () => unsubmitGuide({guideId, version}).unwrap(),
    successMessage: t('guideDetail.events.unsubmitted'),
  });
  const unsubmitAction: MenuAction = {
    label: t('guideDetail.unsubmit'),
    description: t(
      hasMoney ? 'errors.guide_has_money' : 'guideDetail.unsubmitHint',
    ),
    icon: Undo2,
    onPress: hasMoney
      ? () => showToast(t('errors.guide_has_money'), 'error')
      : handleUnsubmit,
  };

  const openEditor = () => navigation.navigate(ROUTES.GuideEdit, {guideId});
  return (
    <GuideHeaderActions
      guideNumber={guide.number}
      menuActions={[isDraft ? deleteAction : unsubmitAction]}
      onEdit={isDraft ? openEditor : requireConnection(openEditor)}
    />
  );
};
