import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useIsCompact} from '../../shared/hooks/useIsCompact';

/** A compact window leaves the whole title bar to the title. */
export const StepLabel = ({step}: {step: 1 | 2 | 3}) => {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  return (
    !isCompact && <AppText variant="caption">{t('check.step', {step})}</AppText>
  );
};
