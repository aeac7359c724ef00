import {StyleSheet, View} from 'react-native';
import {calculateRate, toCents, type Money} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {MoneyText} from '../../../components/MoneyText';
import {Touchable} from '../../../components/Touchable';
import {layout} from '../../../styles/layout';
import {figureColors, radii, sizes, spacing} from '../../../styles/theme';

interface RankedRowProps {
  label: string;
  amount: Money;
  /** The first row's amount, which gets a full-width bar. */
  maxAmount: Money;
  onPress: () => void;
}

/** One row of a ranking by rejected money. */
export const RankedRow = ({
  label,
  amount,
  maxAmount,
  onPress,
}: RankedRowProps) => (
  <Touchable onPress={onPress} style={styles.row}>
    <View style={layout.row}>
      <AppText numberOfLines={2} style={layout.fill}>
        {label}
      </AppText>
      <MoneyText amount={amount} />
    </View>
    <View
      style={[
        styles.bar,
        {width: `${calculateRate(toCents(amount), toCents(maxAmount)) ?? 0}%`},
      ]}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  bar: {
    minWidth: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: figureColors.rejected,
  },
});
