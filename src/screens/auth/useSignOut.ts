import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/overlay/useConfirm';
import {signOut} from '../../shared/redux/authThunks';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {selectQueue} from '../../shared/redux/queueSlice';

/** Returns a function that asks for confirmation and then signs out. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsyncedCount = useAppSelector(selectQueue).length;
  const hasUnsyncedWork = unsyncedCount > 0;
  return async () => {
    if (
      await confirm({
        title: t('signOut.title'),
        message: hasUnsyncedWork
          ? t('signOut.unsyncedMessage', {count: unsyncedCount})
          : t('signOut.message'),
        confirmLabel: t('signOut.action'),
        isDestructive: hasUnsyncedWork,
      })
    ) {
      await dispatch(signOut());
    }
  };
};
