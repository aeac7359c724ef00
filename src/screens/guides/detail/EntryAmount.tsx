import {StyleSheet} from 'react-native';
import type {PostedEntry} from '../../../../domain/api/ledger';
import {MoneyText} from '../../../components/MoneyText';
import {colors} from '../../../styles/theme';

/** A payment's or rejection's amount, struck through once it is voided. */
export const EntryAmount = ({
  entry,
  color,
}: {
  entry: PostedEntry;
  color?: string;
}) => (
  <MoneyText
    amount={entry.amount}
    color={color}
    style={entry.voidedAt !== null && styles.voided}
  />
);

const styles = StyleSheet.create({
  voided: {color: colors.textSecondary, textDecorationLine: 'line-through'},
});
