import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/overlay/useConfirm';
import {signOut} from '../../shared/redux/authThunks';
import {useAppDispatch} from '../../shared/redux/hooks';

/** Returns a function that asks for confirmation and then signs out. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    if (
      await confirm({
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      })
    ) {
      await dispatch(signOut());
    }
  };
};
