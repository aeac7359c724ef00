import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Figures} from '../../../domain/api/reports';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MONEY_COLUMNS, type MoneyColumn} from '../../components/FiguresRow';
import {MoneyText} from '../../components/MoneyText';
import {RateBadge} from '../../components/RateBadge';
import {RowGroup} from '../../components/RowGroup';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

interface TotalsCardProps {
  totals: Figures;
  onSelect: (column: MoneyColumn) => void;
}

/** A report's totals, each with the dates that it counts by. */
export const TotalsCard = ({totals, onSelect}: TotalsCardProps) => {
  const {t} = useTranslation();
  return (
    <Card testID="report-totals">
      <View style={layout.spacedRow}>
        <AppText variant="subheading" role="heading">
          {t('common.total')}
        </AppText>
        <RateBadge rate={totals.rejectionRate} />
      </View>
      <RowGroup>
        {MONEY_COLUMNS.map(column => (
          <Touchable
            key={column}
            onPress={() => onSelect(column)}
            style={[layout.wrappingRow, styles.row]}>
            <View>
              <AppText variant="label">{t(`figures.${column}`)}</AppText>
              <AppText variant="caption">
                {t(`reports.bases.${column}`)}
              </AppText>
            </View>
            <MoneyText
              variant="heading"
              amount={totals[column]}
              style={styles.amount}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  amount: {flexGrow: 1},
});
