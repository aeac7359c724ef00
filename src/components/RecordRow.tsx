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
  /** A full-width line between the title and the details. */
  subtitle?: string;
  details: string;
  /** Follows `details`, and stays whole when they are truncated. */
  dateText?: string;
  /** The lines that `title` and `details` may each take. */
  maxLineCount?: number;
  amount: Money;
  /** Shown under the amount. */
  status?: ReactNode;
  onPress?: () => void;
}

/** A row of a PagedList: title and amount, then details and status. */
export const RecordRow = ({
  title,
  subtitle,
  details,
  dateText,
  maxLineCount = 1,
  amount,
  status,
  onPress,
}: RecordRowProps) => {
  const content = (
    <>
      <View style={layout.row}>
        <AppText
          variant="subheading"
          numberOfLines={maxLineCount}
          style={layout.fill}>
          {title}
        </AppText>
        <MoneyText variant="subheading" amount={amount} />
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      <View style={[layout.wrappingRow, styles.secondLine]}>
        <View style={styles.details}>
          <AppText
            variant="caption"
            numberOfLines={maxLineCount}
            style={layout.shrink}>
            {details}
          </AppText>
          {dateText !== undefined && (
            <AppText variant="caption">· {dateText}</AppText>
          )}
        </View>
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
  details: {
    flexDirection: 'row',
    gap: 3,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
  },
});
