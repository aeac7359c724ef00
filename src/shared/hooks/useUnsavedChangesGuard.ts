import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from '../../components/overlay/useConfirm';

/** Asks before leaving a screen while `isDirty`. Call the returned function before leaving after a save. */
export const useUnsavedChangesGuard = (isDirty: boolean): (() => void) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
};
