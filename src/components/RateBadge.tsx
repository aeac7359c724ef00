import {useTranslation} from 'react-i18next';
import {useFormat} from '../shared/hooks/useFormat';
import type {Tone} from '../styles/theme';
import {Badge} from './Badge';

const ELEVATED_RATE = 5;
const HIGH_RATE = 8;

const getRateTone = (rate: number): Tone => {
  if (rate >= HIGH_RATE) {
    return 'danger';
  }
  return rate >= ELEVATED_RATE ? 'warning' : 'success';
};

/** A rejection rate in percent; null means that nothing was billed. */
export const RateBadge = ({rate}: {rate: number | null}) => {
  const {t} = useTranslation();
  const {formatRate} = useFormat();
  if (rate === null) {
    return <Badge tone="neutral" label={formatRate(rate)} />;
  }
  return (
    <Badge
      tone={getRateTone(rate)}
      label={t('totals.rejected', {amount: formatRate(rate)})}
    />
  );
};
