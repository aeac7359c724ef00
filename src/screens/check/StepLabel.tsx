import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';

export const StepLabel = ({step}: {step: 1 | 2 | 3}) => {
  const {t} = useTranslation();
  return <AppText variant="caption">{t('check.step', {step})}</AppText>;
};
