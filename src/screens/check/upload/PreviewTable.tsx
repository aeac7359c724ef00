import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  ColumnMap,
  PrintedLine,
  Reading,
} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';

const PREVIEW_COLUMNS = [
  'guideNumber',
  'procedureCode',
  'paidAmount',
  'rejectedAmount',
] as const;
type PreviewColumn = (typeof PREVIEW_COLUMNS)[number];

const isAmountColumn = (column: PreviewColumn) =>
  column === 'paidAmount' || column === 'rejectedAmount';

interface PreviewTableProps {
  content: NonNullable<Reading['content']>;
  columnMap: Partial<ColumnMap>;
}

export const PreviewTable = ({
  content: {firstLines, totals},
  columnMap,
}: PreviewTableProps) => {
  const {t} = useTranslation();
  const {formatAmount, formatMoney, formatDate} = useFormat();
  const isCompact = useIsCompact();
  const columns = PREVIEW_COLUMNS.filter(
    column => columnMap[column] && !(isCompact && column === 'procedureCode'),
  );

  const renderCells = (
    variant: 'caption' | 'body',
    getText: (column: PreviewColumn) => string,
  ) => (
    <View style={layout.row}>
      {columns.map(column => (
        <AppText
          key={column}
          variant={variant}
          align={isAmountColumn(column) ? 'right' : 'left'}
          style={layout.fill}>
          {getText(column)}
        </AppText>
      ))}
    </View>
  );

  const renderLine = (line: PrintedLine) => {
    const details = joinDetails(
      isCompact && line.procedureCode,
      line.patientName,
      line.paidOn && formatDate(line.paidOn),
      line.reasonCode,
      line.reasonText,
    );
    return (
      <View key={line.rowNumber} accessible style={styles.line}>
        {renderCells('body', column =>
          isAmountColumn(column)
            ? formatAmount(line[column])
            : line[column] || '—',
        )}
        {details !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <Card
      title={t('check.mapping.preview')}
      subtitle={t('check.mapping.previewTotals', {
        paid: formatMoney(totals.paid),
        rejected: formatMoney(totals.rejected),
      })}>
      <View style={layout.tightStack}>
        {renderCells('caption', column =>
          t(`check.mapping.headings.${column}`),
        )}
        <RowGroup>{firstLines.map(renderLine)}</RowGroup>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {paddingVertical: spacing.sm},
});
