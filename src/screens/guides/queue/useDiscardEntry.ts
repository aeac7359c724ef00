import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {useAppDispatch} from '../../../shared/redux/hooks';
import {
  entryDiscarded,
  isNewDraft,
  type QueueEntry,
} from '../../../shared/redux/queueSlice';

const getDialogName = (entry: QueueEntry) => {
  if (entry.kind === 'note') {
    return 'note';
  }
  return isNewDraft(entry) ? 'draft' : 'edit';
};

/** Returns a function that asks before discarding a queue entry, and resolves to whether it did. */
export const useDiscardEntry = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async (entry: QueueEntry): Promise<boolean> => {
    const dialogName = getDialogName(entry);
    const isConfirmed = await confirm({
      title: t(`offline.discard.${dialogName}.title`),
      message: t(`offline.discard.${dialogName}.message`),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(entryDiscarded(entry));
    }
    return isConfirmed;
  };
};
