import type {GuideItemRequest} from '../../../domain/api/guides';
import {toCents, toMoney, type Cents} from '../../../domain/money';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useFormat} from '../../shared/hooks/useFormat';
import {joinDetails} from '../../shared/utils/joinDetails';

export const calculateItemTotal = (item: GuideItemRequest): Cents =>
  Number(item.quantity) * toCents(item.unitPrice);

export const ItemRow = ({
  item,
  onPress,
}: {
  item: GuideItemRequest;
  onPress?: () => void;
}) => {
  const {formatMoney} = useFormat();
  const {description, procedureCode, quantity, unitPrice} = item;
  return (
    <ListRow
      title={description || procedureCode}
      subtitle={joinDetails(
        description && procedureCode,
        `${quantity} × ${formatMoney(unitPrice)}`,
      )}
      trailing={<MoneyText amount={toMoney(calculateItemTotal(item))} />}
      onPress={onPress}
    />
  );
};
