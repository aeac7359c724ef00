import {useTranslation} from 'react-i18next';
import {ConfirmDialog, type ConfirmOptions} from './ConfirmDialog';
import {useOverlay} from './OverlayProvider';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export const useConfirm = () => {
  const openOverlay = useOverlay();
  return (options: ConfirmOptions) =>
    new Promise<boolean>(resolve =>
      openOverlay(close => (
        <ConfirmDialog
          {...options}
          onAnswer={isConfirmed => {
            close();
            resolve(isConfirmed);
          }}
        />
      )),
    );
};

export const useConfirmDiscard = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
};
