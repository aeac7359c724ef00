import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BatchLine} from '../../../../domain/api/statements';
import {findTissCode} from '../../../../domain/tissReasons';
import {AppText} from '../../../components/AppText';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {colors, spacing} from '../../../styles/theme';
import {useLineText} from './useLineText';

/** One line as the file prints it. */
export const LineDetails = ({line}: {line: BatchLine}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {describeAmounts, describeReasons, describeDecisions} = useLineText();
  const reason = joinDetails(
    line.reasonCode,
    line.reasonText ??
      (findTissCode(line.reasonCode) && describeReasons([line])),
  );
  return (
    <View style={styles.line}>
      <AppText variant="label">
        {describeAmounts({
          paid: line.paidAmount,
          rejected: line.rejectedAmount,
        })}
      </AppText>
      <AppText variant="caption">
        {joinDetails(
          t('check.row', {row: line.rowNumber}),
          line.procedureCode,
          line.paidOn && formatShortDate(line.paidOn),
          describeDecisions([line]),
        )}
      </AppText>
      {reason !== '' && (
        <AppText variant="caption" color={colors.danger}>
          {reason}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {paddingVertical: spacing.md},
});
