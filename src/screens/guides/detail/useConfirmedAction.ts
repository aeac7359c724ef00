import type {ConfirmOptions} from '../../../components/overlay/ConfirmDialog';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {api} from '../../../network/api';
import {hasErrorCode} from '../../../network/apiError';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useAppDispatch} from '../../../shared/redux/hooks';
import {useOnlineAction} from '../useOnlineAction';

interface ConfirmedAction extends ConfirmOptions {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a factory of press handlers that ask first, then write to a guide and report the result. */
export const useConfirmedAction = () => {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const requireConnection = useOnlineAction();

  return ({sendRequest, successMessage, ...dialog}: ConfirmedAction) =>
    requireConnection(async () => {
      if (!(await confirm(dialog))) {
        return;
      }
      try {
        await sendRequest();
        showToast(successMessage);
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        if (hasErrorCode(error, 'stale_version')) {
          dispatch(api.util.invalidateTags(['Ledger']));
        }
      }
    });
};
