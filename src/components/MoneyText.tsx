import type {Money} from '../../domain/money';
import {useFormat} from '../shared/hooks/useFormat';
import {AppText, type AppTextProps} from './AppText';

interface MoneyTextProps extends AppTextProps {
  amount: Money;
}

export const MoneyText = ({amount, ...props}: MoneyTextProps) => {
  const {formatMoney} = useFormat();
  return (
    <AppText variant="label" align="right" {...props}>
      {formatMoney(amount)}
    </AppText>
  );
};
