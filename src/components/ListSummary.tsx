import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ListTotal} from '../../domain/api/common';
import type {Basis} from '../../domain/api/lists';
import {useFormat} from '../shared/hooks/useFormat';
import {layout} from '../styles/layout';
import {AppText} from './AppText';

interface ListSummaryProps {
  /** Null when a search matches too many guides to add up. */
  total: ListTotal | null | undefined;
  unit: 'guides' | 'payments' | 'rejections';
  basis: Basis;
}

/** The row count and the total above a list. */
export const ListSummary = ({total, unit, basis}: ListSummaryProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  if (total === null) {
    return (
      <AppText variant="caption" testID="list-summary">
        {t('guides.manyMatches')}
      </AppText>
    );
  }
  if (!total?.count) {
    return null;
  }
  return (
    <View accessible testID="list-summary" style={layout.spacedRow}>
      <AppText variant="caption">
        {t(`counts.${unit}`, {count: total.count})}
      </AppText>
      <AppText variant="captionStrong" align="right" style={layout.shrink}>
        {t(`totals.${basis}`, {amount: formatMoney(total.amount)})}
      </AppText>
    </View>
  );
};
