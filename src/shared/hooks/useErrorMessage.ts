import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {isApiError} from '../../network/apiError';
import {useAppSelector} from '../redux/hooks';
import {selectCurrency} from '../redux/sessionSlice';

/** Returns a function that describes any thrown value or field error in the user's language. */
export const useErrorMessage = () => {
  const {t} = useTranslation();
  const currency = useAppSelector(selectCurrency);
  return useCallback(
    (error: unknown): string =>
      isApiError(error)
        ? t(`errors.${error.code}`, {
            ...error.params,
            currency,
            defaultValue: error.message,
          })
        : t('errors.unexpected'),
    [t, currency],
  );
};
