import Columns3 from 'lucide-react-native/icons/columns-3';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {Batch} from '../../../../domain/api/statements';
import type {IsoDate} from '../../../../domain/dates';
import type {MenuAction} from '../../../components/overlay/MenuSheet';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {
  useApplyBatchMutation,
  useDiscardBatchMutation,
  useUndoBatchMutation,
} from '../../../network/statementsApi';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {ROUTES} from '../../../shared/utils/routes';

/** Apply, Undo and Discard, each with its confirmation and toast. */
export const useBatchActions = () => {
  const {t} = useTranslation();
  const {formatMoney, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [applyBatch, applyState] = useApplyBatchMutation();
  const [undoBatch, undoState] = useUndoBatchMutation();
  const [discardBatch] = useDiscardBatchMutation();

  const describeEntryCounts = ({paymentCount, rejectionCount}: Batch) => ({
    payments: t('counts.payments', {count: paymentCount}),
    rejections: t('counts.rejections', {count: rejectionCount}),
  });

  const handleApply = async (batch: Batch, paidOn: IsoDate) => {
    const effect = t(
      batch.datedRowCount > 0
        ? 'check.review.applyOnFileDates'
        : 'check.review.applyOnDate',
      {
        amount: formatMoney(batch.balance.posted),
        date: formatDate(paidOn),
      },
    );
    const isConfirmed = await confirm({
      title: t('check.review.applyTitle'),
      message:
        batch.held.count > 0
          ? `${effect} ${t('check.review.applyHeldHint')}`
          : effect,
      confirmLabel: t('check.review.apply'),
    });
    if (isConfirmed && (await applyBatch({batchId: batch.id, paidOn})).data) {
      showToast(t('check.review.applied'));
    }
  };

  const handleUndo = async (batch: Batch) => {
    const isConfirmed = await confirm({
      title: t('check.review.undoTitle'),
      message: t('check.review.undoMessage', describeEntryCounts(batch)),
      confirmLabel: t('check.review.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoBatch({
        batchId: batch.id,
        reason: t('check.review.undone'),
      }).unwrap();
      showToast(t('check.review.undone'));
    }
  };

  const handleDiscard = async (batch: Batch) => {
    const isConfirmed = await confirm({
      title: t('check.review.discardTitle'),
      message: t('check.review.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardBatch({batchId: batch.id}).unwrap();
      showToast(t('check.review.discarded'));
      navigation.goBack();
    }
  };

  const getMenuActions = (batch: Batch): MenuAction[] =>
    batch.status === 'applied'
      ? [
          {
            label: t('check.review.undo'),
            icon: Undo2,
            isDestructive: true,
            onPress: () => handleUndo(batch),
          },
        ]
      : [
          {
            label: t('check.review.changeColumns'),
            description: t('check.review.changeColumnsHint'),
            icon: Columns3,
            onPress: () =>
              navigation.replace(ROUTES.MapColumns, {batchId: batch.id}),
          },
          {
            label: t('check.review.discard'),
            icon: Trash,
            isDestructive: true,
            onPress: () => handleDiscard(batch),
          },
        ];

  return {
    applyState,
    isUndoing: undoState.isLoading,
    describeEntryCounts,
    handleApply,
    getMenuActions,
  };
};
