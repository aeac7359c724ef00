import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import Svg, {Path} from 'react-native-svg';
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
const AREA_OPACITY = 0.08;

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

const getPoint = (
  index: number,
  rate: number,
  columnWidth: number,
  axisMaximum: number,
) => ({
  left: (index + 0.5) * columnWidth,
  top: HEADROOM + MONTH_PLOT_HEIGHT * (1 - rate / axisMaximum),
});

/** Returns the SVG path of the area under the line's solid segments. */
const getAreaPath = (
  months: MonthFigures[],
  columnWidth: number,
  axisMaximum: number,
) => {
  const formatPoint = (index: number, rate: number) => {
    const {left, top} = getPoint(index, rate, columnWidth, axisMaximum);
    return `${left},${top}`;
  };
  return months
    .slice(1)
    .map(({rejectionRate: endRate, awaitingStatements}, startIndex) => {
      const startRate = months[startIndex].rejectionRate;
      if (startRate === null || endRate === null || awaitingStatements) {
        return '';
      }
      const corners = [
        formatPoint(startIndex, 0),
        formatPoint(startIndex, startRate),
        formatPoint(startIndex + 1, endRate),
        formatPoint(startIndex + 1, 0),
      ];
      return `M${corners.join('L')}Z`;
    })
    .join('');
};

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
      {/* The library's area is an invalid path when combined with lineSegments. */}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={getAreaPath(monthly, columnWidth, axisMaximum)}
          fill={figureColors.rejected}
          fillOpacity={AREA_OPACITY}
        />
      </Svg>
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
                getPoint(index, rejectionRate, columnWidth, axisMaximum),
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
