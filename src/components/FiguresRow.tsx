import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Figures} from '../../domain/api/reports';
import {sumBy} from '../../domain/money';
import {useFormat} from '../shared/hooks/useFormat';
import {useIsCompact} from '../shared/hooks/useIsCompact';
import {layout} from '../styles/layout';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {RateBadge} from './RateBadge';
import {Touchable} from './Touchable';

export const MONEY_COLUMNS = ['billed', 'received', 'rejected'] as const;
export type MoneyColumn = (typeof MONEY_COLUMNS)[number];

/** The characters of money that fit side by side. Longer figures get a line each. */
const MAX_LINE_LENGTH = {compact: 34, regular: 43};

interface BarProps {
  value: number;
  maxValue: number;
  color: string;
}

interface FiguresRowProps {
  title: string;
  subtitle?: string;
  figures: Figures;
  /** Compares one of the row's figures with the largest in its table. */
  bar?: BarProps;
  onSelect: (figure: MoneyColumn) => void;
  /** Handles a press on the name, which otherwise selects the row's main figure. */
  onPress?: () => void;
}

const Bar = ({value, maxValue, color}: BarProps) => (
  <View aria-hidden style={styles.track}>
    {value > 0 && (
      <View
        style={[
          styles.bar,
          {width: `${(100 * value) / maxValue}%`, backgroundColor: color},
        ]}
      />
    )}
  </View>
);

/** A report row: a name and its rate, above billed, received and rejected. Each figure is a button. */
export const FiguresRow = ({
  title,
  subtitle,
  figures,
  bar,
  onSelect,
  onPress,
}: FiguresRowProps) => {
  const {t} = useTranslation();
  const {formatAmount, formatMoney} = useFormat();
  const isCompact = useIsCompact();
  // Three columns fit a narrow screen only without the currency symbol.
  const formatFigure = isCompact ? formatAmount : formatMoney;
  const characterCount = sumBy(
    MONEY_COLUMNS,
    figure => formatFigure(figures[figure]).length,
  );
  const isStacked =
    characterCount > MAX_LINE_LENGTH[isCompact ? 'compact' : 'regular'];
  const mainFigure = figures.rejectionRate === null ? 'received' : 'billed';
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Touchable
        onPress={onPress ?? (() => onSelect(mainFigure))}
        style={[layout.row, styles.heading]}>
        <View style={layout.fill}>
          <AppText variant="label">{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        <RateBadge rate={figures.rejectionRate} />
      </Touchable>
      {bar && <Bar {...bar} />}
      <View style={[layout.wrappingRow, styles.figures]}>
        {MONEY_COLUMNS.map(figure => (
          <Touchable
            key={figure}
            onPress={() => onSelect(figure)}
            style={isStacked ? [layout.spacedRow, styles.line] : styles.cell}>
            <AppText variant="caption" align="right">
              {t(`figures.${figure}`)}
            </AppText>
            <AppText align="right">{formatFigure(figures[figure])}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.xs},
  heading: {minHeight: sizes.touchTarget, paddingVertical: spacing.sm},
  track: {
    height: 4,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  bar: {flex: 1, minWidth: 4, borderRadius: radii.pill},
  line: {width: '100%', minHeight: sizes.touchTarget},
  figures: {justifyContent: 'space-between'},
  // Cells do not grow, so that the columns line up from row to row.
  cell: {minWidth: '30%', minHeight: sizes.touchTarget},
});
