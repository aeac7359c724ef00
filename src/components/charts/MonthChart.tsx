import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {MonthFigures} from '../../../domain/api/dashboard';
import {useFormat} from '../../shared/hooks/useFormat';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {AXIS_SECTION_COUNT} from './axisScale';
import {MeasuredView} from './MeasuredView';
import {Plot} from './Plot';

export const MONTH_PLOT_HEIGHT = 108;

const Y_AXIS_WIDTH = 44;
const LABEL_HEIGHT = 16;
const X_AXIS_HEIGHT = 24;

interface MonthChartProps {
  months: MonthFigures[];
  accessibilityLabel: string;
  axisMaximum: number;
  formatAxisValue: (value: number) => string;
  renderPlot: (columnWidth: number) => ReactNode;
  renderMonthDetails: (month: MonthFigures) => ReactNode;
}

/** The axes of a monthly chart, and the details of the month selected by tap or with the arrows. */
export const MonthChart = ({
  months,
  accessibilityLabel,
  axisMaximum,
  formatAxisValue,
  renderPlot,
  renderMonthDetails,
}: MonthChartProps) => {
  const {t} = useTranslation();
  const {formatMonth, formatShortMonth} = useFormat();
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const axisValues = Array.from(
    {length: AXIS_SECTION_COUNT + 1},
    (_, index) =>
      (axisMaximum * (AXIS_SECTION_COUNT - index)) / AXIS_SECTION_COUNT,
  );

  const renderColumn = ({month}: MonthFigures, index: number) => (
    <Pressable
      key={month}
      tabIndex={-1}
      onPress={() => setSelectedIndex(index)}
      style={styles.column}>
      <View
        style={[styles.band, index === selectedIndex && styles.selectedBand]}
      />
      {(lastIndex - index) % 2 === 0 && (
        <AppText
          variant="caption"
          align="center"
          allowFontScaling={false}
          style={styles.monthLabel}>
          {formatShortMonth(month)}
        </AppText>
      )}
    </Pressable>
  );

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.chart}>
        <View style={styles.grid}>
          {axisValues.map(value => (
            <View key={value} style={styles.gridRow}>
              <AppText
                variant="caption"
                allowFontScaling={false}
                style={styles.axisLabel}>
                {formatAxisValue(value)}
              </AppText>
              <View style={[layout.fill, layout.topDivider]} />
            </View>
          ))}
        </View>
        <MeasuredView minHeight={MONTH_PLOT_HEIGHT + X_AXIS_HEIGHT}>
          {width => (
            <View style={styles.columns}>
              {months.map(renderColumn)}
              <Plot top={0}>{renderPlot(width / months.length)}</Plot>
            </View>
          )}
        </MeasuredView>
      </View>
      <View style={layout.spacedRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('dashboard.previousMonth')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <AppText variant="label" aria-live="polite">
          {formatMonth(months[selectedIndex].month)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('dashboard.nextMonth')}
          disabled={selectedIndex === lastIndex}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      {renderMonthDetails(months[selectedIndex])}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {marginTop: spacing.sm, paddingLeft: Y_AXIS_WIDTH},
  grid: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    left: 0,
    right: 0,
    height: MONTH_PLOT_HEIGHT + LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
  gridRow: {flexDirection: 'row', alignItems: 'center'},
  axisLabel: {minWidth: Y_AXIS_WIDTH},
  columns: {flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center'},
  band: {width: '100%', height: MONTH_PLOT_HEIGHT},
  selectedBand: {backgroundColor: `${colors.action}14`},
  monthLabel: {width: 36, marginTop: spacing.sm},
});
