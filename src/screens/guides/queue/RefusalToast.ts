import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectOrganizationQueue} from '../../../shared/redux/queueSlice';

/** Announces refused queue entries on any screen, at launch and whenever their number grows. */
export const RefusalToast = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const count = useAppSelector(selectOrganizationQueue).filter(
    entry => entry.error,
  ).length;
  const previousCount = useRef(0);

  useEffect(() => {
    if (count > previousCount.current) {
      showToast(t('offline.refused', {count}), 'error');
    }
    previousCount.current = count;
  }, [count, showToast, t]);
  return null;
};
