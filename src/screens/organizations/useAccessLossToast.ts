import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/overlay/ToastProvider';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOrganization, selectUser} from '../../shared/redux/sessionSlice';

/** Explains why the app left an organization whose membership ended. */
export const useAccessLossToast = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const isSignedIn = useAppSelector(selectUser) !== null;
  const name = useAppSelector(selectOrganization)?.name;
  const previousName = useRef(name);

  useEffect(() => {
    if (isSignedIn && previousName.current && !name) {
      showToast(t('organizations.accessEnded', {name: previousName.current}));
    }
    previousName.current = name;
  }, [isSignedIn, name, showToast, t]);
};
