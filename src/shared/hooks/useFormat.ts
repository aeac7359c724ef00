import {createSelector} from '@reduxjs/toolkit';
import {useAppSelector} from '../redux/hooks';
import {selectLanguage} from '../redux/preferencesSlice';
import {selectCurrency, selectTimeZone} from '../redux/sessionSlice';
import {createDateFormatters} from '../utils/dateFormat';
import {createNumberFormatters} from '../utils/numberFormat';

const selectFormatters = createSelector(
  [selectLanguage, selectCurrency, selectTimeZone],
  (language, currency, timeZone) => ({
    ...createNumberFormatters(language, currency),
    ...createDateFormatters(language, timeZone),
  }),
);

/** Formatters for the user's language and the organization's currency and time zone. */
export const useFormat = () => useAppSelector(selectFormatters);
