import Plus from 'lucide-react-native/icons/plus';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GuideItemRequest} from '../../../../domain/api/guides';
import {AppText} from '../../../components/AppText';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';
import type {GuideFormValues} from './guideFormValues';
import {ProcedureSuggestions} from './ProcedureSuggestions';
import {useProcedureSuggestions} from './useProcedureSuggestions';

interface QuickItemsProps {
  control: Control<GuideFormValues>;
  /** The procedure codes of the patient's previous guide. */
  previousCodes: string[];
  onAdd: (item: GuideItemRequest) => void;
}

/** Items that one tap adds: the patient's previous ones or, on an empty guide, the agreement's latest. */
export const QuickItems = ({
  control,
  previousCodes,
  onAdd,
}: QuickItemsProps) => {
  const {t} = useTranslation();
  const [agreementId, items] = useWatch({
    control,
    name: ['agreementId', 'items'],
  });
  const addedCodes = items.map(item => item.procedureCode);
  const pricedItems = useProcedureSuggestions(agreementId).flatMap(
    ({procedureCode, description, unitPrice}) =>
      unitPrice === null || addedCodes.includes(procedureCode)
        ? []
        : {procedureCode, description, unitPrice, quantity: 1},
  );
  const previousItems = pricedItems.filter(item =>
    previousCodes.includes(item.procedureCode),
  );
  const hasPreviousItems = previousItems.length > 0;

  if (items.length > 0 && !hasPreviousItems) {
    return null;
  }
  if (pricedItems.length === 0) {
    return <AppText variant="caption">{t('guideEdit.noItems')}</AppText>;
  }
  return (
    <View style={[layout.tightStack, items.length > 0 && styles.belowItems]}>
      <AppText variant="caption">
        {t(
          hasPreviousItems
            ? 'guideEdit.previousItems'
            : 'guideEdit.recentItems',
        )}
      </AppText>
      <ProcedureSuggestions
        procedures={hasPreviousItems ? previousItems : pricedItems}
        icon={Plus}
        onSelect={onAdd}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  belowItems: {marginTop: spacing.xs},
});
