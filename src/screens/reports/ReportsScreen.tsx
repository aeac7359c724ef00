import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FiguresRow} from '../../components/FiguresRow';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/states/EmptyState';
import {
  REPORT_GROUPINGS,
  useGetReportQuery,
  type ReportGrouping,
} from '../../network/reportsApi';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {layout} from '../../styles/layout';
import {figureColors, spacing} from '../../styles/theme';
import {useDrillDown} from '../dashboard/useDrillDown';
import {ExportButton} from './ExportButton';
import {
  getFigureValue,
  sortRows,
  toReportRow,
  type ReportRow,
  type SortOrder,
} from './reportRows';
import {SortControl} from './SortControl';
import {TotalsCard} from './TotalsCard';

const BAR_COLORS = {...figureColors, rejectionRate: figureColors.rejected};

export const ReportsScreen = () => {
  const {t} = useTranslation();
  const [grouping, setGrouping] = useState<ReportGrouping>('agreement');
  const [order, setOrder] = useState<SortOrder>({
    key: 'billed',
    isDescending: true,
  });
  const reportQuery = useReportQuery();
  const {openGuides} = useDrillDown(reportQuery);
  const query = useGetReportQuery({...reportQuery, grouping});
  const {currentData} = query;
  const rows = useMemo(
    () => sortRows(currentData?.rows.map(toReportRow) ?? [], order),
    [currentData, order],
  );
  const totals = rows.length > 0 ? currentData?.totals : undefined;

  const barFigure = order.key === 'name' ? 'billed' : order.key;
  const getBarValue = (row: ReportRow) =>
    getFigureValue(row.figures, barFigure);
  const maxBarValue = Math.max(...rows.map(getBarValue));

  const renderRow = (row: ReportRow) => (
    <FiguresRow
      title={row.name}
      subtitle={row.name === row.id ? undefined : row.filter.procedureCode}
      figures={row.figures}
      bar={{
        value: getBarValue(row),
        maxValue: maxBarValue,
        color: BAR_COLORS[barFigure],
      }}
      onSelect={basis => openGuides({basis, ...row.filter}, row.name)}
    />
  );

  const toolbar = (
    <>
      <ReportFilters />
      <SegmentedControl
        options={REPORT_GROUPINGS.map(value => ({
          value,
          label: t(`reports.groupings.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
    </>
  );
  const header = totals && (
    <>
      <TotalsCard totals={totals} onSelect={basis => openGuides({basis})} />
      <View style={[layout.wrappingRow, styles.sortBar]}>
        <AppText variant="caption">
          {t(`reports.rowCounts.${grouping}`, {count: rows.length})}
        </AppText>
        <SortControl order={order} onChange={setOrder} />
      </View>
    </>
  );
  return (
    <Screen title={t('tabs.reports')} isRoot toolbar={toolbar}>
      <PagedList
        // A new key resets the scroll position.
        key={grouping}
        // A report arrives whole, as a single page.
        query={{
          ...query,
          currentData: currentData && {
            pages: [{items: rows, nextCursor: null}],
          },
          hasNextPage: false,
          fetchNextPage: () => {},
        }}
        renderRow={renderRow}
        header={header}
        emptyState={
          <EmptyState
            icon={ChartColumn}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
      />
      {totals && <ExportButton report={{rows, totals}} grouping={grouping} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The touch targets overlap the gaps above and below.
  sortBar: {marginVertical: -spacing.sm},
});
