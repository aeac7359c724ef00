import {useRef, useState} from 'react';
import {useErrorMessage} from '../shared/hooks/useErrorMessage';
import {useToast} from './overlay/ToastProvider';

/** Ignores presses while `onPress`'s promise is pending, and shows a toast when it throws or rejects. */
export const useAsyncPress = (onPress: () => unknown) => {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two taps in the same frame through.
  const isPending = useRef(false);

  const handlePress = async () => {
    if (isPending.current) {
      return;
    }
    try {
      const result = onPress();
      if (result instanceof Promise) {
        isPending.current = true;
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isPending.current = false;
      setIsBusy(false);
    }
  };
  return {isBusy, handlePress};
};
