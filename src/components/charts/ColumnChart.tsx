import {ScrollView, StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {toCents, type Money} from '../../../domain/money';
import {useFormat} from '../../shared/hooks/useFormat';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {MeasuredView} from './MeasuredView';
import {BARE_CHART_PROPS, Plot} from './Plot';

const VALUE_LABEL_HEIGHT = 24;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const MAX_FITTED_COLUMN_COUNT = 5;
const MIN_SCROLLING_COLUMN_WIDTH = 76;

/** A scrolling chart ends in half a column, which shows that there is more. */
const getColumnWidth = (chartWidth: number, columnCount: number) => {
  if (columnCount <= MAX_FITTED_COLUMN_COUNT) {
    return chartWidth / columnCount;
  }
  const visibleCount =
    Math.floor(chartWidth / MIN_SCROLLING_COLUMN_WIDTH) + 0.5;
  return chartWidth / Math.min(columnCount, visibleCount);
};

export interface Column {
  key: string;
  label: string;
  amount: Money;
  color: string;
  onPress: () => void;
}

interface ColumnChartProps {
  columns: Column[];
  plotHeight: number;
}

export const ColumnChart = ({columns, plotHeight}: ColumnChartProps) => {
  const {formatMoney, formatCompact} = useFormat();
  const maxCents = Math.max(...columns.map(column => toCents(column.amount)));
  const getBarHeight = ({amount}: Column) =>
    toCents(amount) === 0
      ? 0
      : Math.max(MIN_BAR_HEIGHT, (toCents(amount) / maxCents) * plotHeight);

  const renderChart = (width: number) => {
    const columnWidth = getColumnWidth(width, columns.length);
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.6);
    return (
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <Plot top={VALUE_LABEL_HEIGHT}>
          <View style={{paddingLeft: (columnWidth - barWidth) / 2}}>
            <BarChart
              {...BARE_CHART_PROPS}
              disablePress
              data={columns.map(column => ({
                value: getBarHeight(column),
                frontColor: column.color,
              }))}
              width={columnWidth * columns.length}
              height={plotHeight}
              maxValue={plotHeight}
              barWidth={barWidth}
              spacing={columnWidth - barWidth}

              barBorderTopLeftRadius={6}
              barBorderTopRightRadius={6}
            />
          </View>
        </Plot>
        {columns.map(column => (
          <Touchable
            key={column.key}
            aria-label={`${column.label}: ${formatMoney(column.amount)}`}
            onPress={column.onPress}
            style={{width: columnWidth}}>
            <View
              style={[
                styles.valueArea,
                {
                  height: VALUE_LABEL_HEIGHT + plotHeight,
                  paddingBottom: getBarHeight(column) + 2,
                },
              ]}>
              <AppText
                variant="captionStrong"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}>
                {formatCompact(Number(column.amount))}
              </AppText>
            </View>
            <View style={[layout.topDivider, styles.labelArea]}>
              <AppText
                variant="caption"
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.1}>
                {column.label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    );
  };

  return (
    <MeasuredView minHeight={plotHeight + 2 * VALUE_LABEL_HEIGHT}>
      {renderChart}
    </MeasuredView>
  );
};

const styles = StyleSheet.create({
  valueArea: {justifyContent: 'flex-end', marginHorizontal: -spacing.xs},
  labelArea: {paddingTop: spacing.sm, paddingHorizontal: 1},
});
