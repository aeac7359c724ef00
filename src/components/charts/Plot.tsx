import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Room above the axis maximum, so that a point on it is not clipped. */
export const HEADROOM = 10;

/** Turns off the library's axes, labels and gestures. */
export const BARE_CHART_PROPS = {
  disableScroll: true,
  hideRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
  yAxisExtraHeight: HEADROOM,
};

/**
 * Positions a chart's drawing behind its labels and touch targets. The app renders those itself
 * because the library's have no accessibility labels and are only as tall as their bar.
 */
export const Plot = ({top, children}: {top: number; children: ReactNode}) => (
  <View
    aria-hidden
    style={[StyleSheet.absoluteFill, styles.plot, {top: top - HEADROOM}]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  plot: {overflow: 'hidden', pointerEvents: 'none'},
});
