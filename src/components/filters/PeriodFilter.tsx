import {useTranslation} from 'react-i18next';
import type {Period} from '../../../domain/dates';
import {useFormat} from '../../shared/hooks/useFormat';
import {useOverlay} from '../overlay/OverlayProvider';
import {FilterChip} from './FilterChip';
import {PeriodSheet} from './PeriodSheet';

interface PeriodFilterProps {
  value: Partial<Period>;
  /** Clearing the filter passes both ends as undefined. */
  onChange: (period: Partial<Period>) => void;
}

/** A list's optional date range. */
export const PeriodFilter = ({
  value: {from, to},
  onChange,
}: PeriodFilterProps) => {
  const {t} = useTranslation();
  const {formatPeriod, formatShortDate} = useFormat();
  const openOverlay = useOverlay();
  const period = from && to ? {from, to} : undefined;
  const openSheet = () =>
    openOverlay(close => (
      <PeriodSheet value={period} onSelect={onChange} onClose={close} />
    ));

  if (!to) {
    return <FilterChip label={t('period.dates')} onPress={openSheet} />;
  }
  const label = period
    ? formatPeriod(period)
    : t('period.until', {date: formatShortDate(to)});
  return (
    <FilterChip
      label={label}
      appearance="selected"
      onPress={openSheet}
      onClear={() => onChange({from: undefined, to: undefined})}
    />
  );
};
