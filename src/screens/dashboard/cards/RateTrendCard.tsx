import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import type {MonthFigures} from '../../../../domain/api/dashboard';
import {getMonthPeriod} from '../../../../domain/dates';
import {Card} from '../../../components/Card';
import {getAxisMaximum} from '../../../components/charts/axisScale';
import {
  MONTH_PLOT_HEIGHT,
  MonthChart,
} from '../../../components/charts/MonthChart';
import {BARE_CHART_PROPS, HEADROOM} from '../../../components/charts/Plot';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {colors, figureColors, radii} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

const POINT_SIZE = 8;

/** The line has a gap beside a month with no billing, and is dashed into a provisional month. */
const getLineSegments = (months: MonthFigures[]) =>
  months.slice(1).map((month, startIndex) => ({
    startIndex,
    endIndex: startIndex + 1,
    color:
      month.rejectionRate === null || months[startIndex].rejectionRate === null
        ? 'transparent'
        : figureColors.rejected,
    strokeDashArray: month.awaitingStatements ? [3, 4] : undefined,
  }));

export const RateTrendCard = ({
  dashboard: {monthly},
  query,
}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatRate, formatMonth} = useFormat();
  const {openRejections} = useDrillDown(query);
  if (monthly.every(month => month.rejectionRate === null)) {
    return null;
  }
  const axisMaximum = getAxisMaximum(
    monthly.map(month => month.rejectionRate ?? 0),
  );

  const renderPlot = (columnWidth: number) => (
    <>
      <LineChart
        {...BARE_CHART_PROPS}
        data={monthly.map(month => ({value: month.rejectionRate ?? 0}))}
        lineSegments={getLineSegments(monthly)}
        color={figureColors.rejected}
        thickness={2}
        hideDataPoints
        width={columnWidth * monthly.length}
        height={MONTH_PLOT_HEIGHT}
        maxValue={axisMaximum}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
      />
      {/* The library clips its own points at 0%. */}
      {monthly.map(
        ({month, rejectionRate, awaitingStatements}, index) =>
          rejectionRate !== null && (
            <View
              key={month}
              style={[
                styles.point,
                awaitingStatements && styles.provisional,
                {
                  left: (index + 0.5) * columnWidth,
                  top:
                    HEADROOM +
                    MONTH_PLOT_HEIGHT * (1 - rejectionRate / axisMaximum),
                },
              ]}
            />
          ),
      )}
    </>
  );

  const renderMonthDetails = (month: MonthFigures) => (
    <RowGroup>
      <ListRow
        title={
          month.rejectionRate === null
            ? t('dashboard.nothingBilled')
            : t('totals.rejected', {amount: formatRate(month.rejectionRate)})
        }
        subtitle={
          month.awaitingStatements
            ? t('dashboard.awaitingStatements')
            : undefined
        }
        trailing={<MoneyText amount={month.rejected} />}
        onPress={() => openRejections(getMonthPeriod(month.month))}
      />
    </RowGroup>
  );

  return (
    <Card
      title={t('dashboard.rejectionRate')}
      subtitle={t(
        monthly.some(month => month.awaitingStatements)
          ? 'dashboard.rateProvisionalHint'
          : 'dashboard.rateHint',
      )}>
      <MonthChart
        months={monthly}
        accessibilityLabel={monthly
          .map(
            month =>
              `${formatMonth(month.month)}: ${formatRate(month.rejectionRate)}`,
          )
          .join('; ')}
        axisMaximum={axisMaximum}
        formatAxisValue={formatRate}
        renderPlot={renderPlot}
        renderMonthDetails={renderMonthDetails}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  point: {
    position: 'absolute',
    margin: -POINT_SIZE / 2,
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: figureColors.rejected,
    backgroundColor: figureColors.rejected,
  },
  provisional: {backgroundColor: colors.surface},
});
