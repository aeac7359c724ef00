import {useTranslation} from 'react-i18next';
import {countDaysBetween, type IsoDate} from '../../../domain/dates';
import {toCents, type Money} from '../../../domain/money';
import {AppText} from '../../components/AppText';
import {useToday} from '../../shared/hooks/useToday';
import {colors} from '../../styles/theme';

interface OverdueLabelProps {
  dueDate: IsoDate;
  openTotal: Money;
}

export const OverdueLabel = ({dueDate, openTotal}: OverdueLabelProps) => {
  const {t} = useTranslation();
  const count = countDaysBetween(dueDate, useToday());
  return (
    <AppText variant="caption" color={colors.warning}>
      {toCents(openTotal) > 0
        ? t('guides.daysLate', {count})
        : t('guides.rejectionUnsettled')}
    </AppText>
  );
};
