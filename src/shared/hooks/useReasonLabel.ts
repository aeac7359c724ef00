import {useTranslation} from 'react-i18next';
import {
  ROUNDING_REASON,
  SHORT_PAYMENT_REASON,
  type Reason,
} from '../../../domain/reasons';
import {findTissCode} from '../../../domain/tissReasons';

/** Returns a function that gives a rejection reason's display text. */
export const useReasonLabel = () => {
  const {t} = useTranslation();
  return ({reasonCode, reasonText}: Reason): string => {
    const tissCode = findTissCode(reasonCode);
    if (tissCode) {
      return t(`reasons.tiss.${tissCode}`);
    }
    if (reasonText === ROUNDING_REASON) {
      return t('reasons.rounding');
    }
    if (reasonText === SHORT_PAYMENT_REASON) {
      return t('reasons.shortPayment');
    }
    return (
      reasonText ||
      (reasonCode ? t('reasons.code', {code: reasonCode}) : t('reasons.none'))
    );
  };
};
