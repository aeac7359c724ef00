import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {MonthFigures} from '../../../../domain/api/dashboard';
import {getMonthPeriod} from '../../../../domain/dates';
import {Card} from '../../../components/Card';
import {getAxisMaximum} from '../../../components/charts/axisScale';
import {
  MONTH_PLOT_HEIGHT,
  MonthChart,
} from '../../../components/charts/MonthChart';
import {BARE_CHART_PROPS} from '../../../components/charts/Plot';
import {LegendLabel} from '../../../components/LegendLabel';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {figureColors} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

/** The share of a month's column that lies between its pair of bars and the next. */
const GAP_SHARE = 0.3;

export const CashFlowCard = ({
  dashboard: {monthly},
  query,
}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatCompact} = useFormat();
  const {openGuides, openPayments} = useDrillDown(query);
  const amounts = monthly.flatMap(month => [
    Number(month.billed),
    Number(month.received),
  ]);
  if (amounts.every(amount => amount === 0)) {
    return null;
  }
  const axisMaximum = getAxisMaximum(amounts);

  const renderPlot = (columnWidth: number) => {
    const gap = columnWidth * GAP_SHARE;
    const bars = monthly.flatMap(month => [
      {
        value: Number(month.billed),
        frontColor: figureColors.billed,
        spacing: 0,
      },
      {
        value: Number(month.received),
        frontColor: figureColors.received,
        spacing: gap,
      },
    ]);
    return (
      <View style={{paddingLeft: gap / 2}}>
        <BarChart
          {...BARE_CHART_PROPS}
          disablePress
          data={bars}
          width={columnWidth * monthly.length}
          height={MONTH_PLOT_HEIGHT}
          maxValue={axisMaximum}
          barWidth={(columnWidth - gap) / 2}

          barBorderTopLeftRadius={2}
          barBorderTopRightRadius={2}
        />
      </View>
    );
  };

  const renderMonthDetails = ({month, billed, received}: MonthFigures) => (
    <RowGroup>
      <ListRow
        title={t('figures.billed')}
        trailing={<MoneyText amount={billed} />}
        onPress={() =>
          openGuides(
            {basis: 'billed', ...getMonthPeriod(month)},
            t('figures.billed'),
          )
        }
      />
      <ListRow
        title={t('figures.received')}
        trailing={<MoneyText amount={received} />}
        onPress={() => openPayments(getMonthPeriod(month))}
      />
    </RowGroup>
  );

  return (
    <Card title={t('dashboard.cashFlow')}>
      <View style={layout.wrappingRow}>
        <LegendLabel
          color={figureColors.billed}
          label={t('dashboard.billedLegend')}
        />
        <LegendLabel
          color={figureColors.received}
          label={t('dashboard.receivedLegend')}
        />
      </View>
      <MonthChart
        months={monthly}
        accessibilityLabel={t('dashboard.cashFlowChart')}
        axisMaximum={axisMaximum}
        formatAxisValue={formatCompact}
        renderPlot={renderPlot}
        renderMonthDetails={renderMonthDetails}
      />
    </Card>
  );
};
