import {useTranslation} from 'react-i18next';
import type {GuideItemRequest} from '../../../domain/api/guides';
import {toCents, toMoney, type Cents} from '../../../domain/money';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useFormat} from '../../shared/hooks/useFormat';
import {joinDetails} from '../../shared/utils/joinDetails';

/** Stands for a value that was not read from a photo. */
const MISSING_VALUE = '?';

export const calculateItemTotal = (item: GuideItemRequest): Cents =>
  Number(item.quantity) * toCents(item.unitPrice);

export const ItemRow = ({
  item,
  onPress,
}: {
  item: GuideItemRequest;
  onPress?: () => void;
}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {description, procedureCode, quantity, unitPrice} = item;
  return (
    <ListRow
      title={description || procedureCode || t('guides.unknownProcedure')}
      subtitle={joinDetails(
        description && (procedureCode || MISSING_VALUE),
        `${quantity || MISSING_VALUE} × ${unitPrice ? formatMoney(unitPrice) : MISSING_VALUE}`,
      )}
      trailing={
        quantity !== '' &&
        unitPrice !== '' && (
          <MoneyText amount={toMoney(calculateItemTotal(item))} />
        )
      }
      onPress={onPress}
    />
  );
};
