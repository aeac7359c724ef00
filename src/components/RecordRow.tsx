import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Money} from '../../domain/money';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {MoneyText} from './MoneyText';
import {Touchable} from './Touchable';

interface RecordRowProps {
  title: string;
  details: string;
  amount: Money;
  /** Shown under the amount. */
  status?: ReactNode;
  onPress?: () => void;
}

/** A two-line row of a PagedList: title and amount, then details and status. */
export const RecordRow = ({
  title,
  details,
  amount,
  status,
  onPress,
}: RecordRowProps) => {
  const content = (
    <>
      <View style={layout.row}>
        <AppText variant="subheading" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        <MoneyText variant="subheading" amount={amount} />
      </View>
      <View style={[layout.wrappingRow, styles.secondLine]}>
        <AppText variant="caption" numberOfLines={2} style={styles.details}>
          {details}
        </AppText>
        <View style={layout.row}>{status}</View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.md},
  secondLine: {justifyContent: 'flex-end', rowGap: spacing.xs},
  details: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});
