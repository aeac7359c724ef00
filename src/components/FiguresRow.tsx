import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Figures} from '../../domain/api/reports';
import {layout} from '../styles/layout';
import {sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {MoneyText} from './MoneyText';
import {RateBadge} from './RateBadge';
import {Touchable} from './Touchable';

const COLUMNS = ['billed', 'received', 'rejected'] as const;

interface FiguresRowProps {
  title: string;
  subtitle?: string;
  figures: Figures;
  onSelect: (figure: (typeof COLUMNS)[number]) => void;
  /** Handles a press on the name, which otherwise selects the row's main figure. */
  onPress?: () => void;
}

/** A report row: a name and its rate, above billed, received and rejected. Each figure is a button. */
export const FiguresRow = ({
  title,
  subtitle,
  figures,
  onSelect,
  onPress,
}: FiguresRowProps) => {
  const {t} = useTranslation();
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
      <View style={layout.wrappingRow}>
        {COLUMNS.map(figure => (
          <Touchable
            key={figure}
            onPress={() => onSelect(figure)}
            style={styles.cell}>
            <AppText variant="caption" align="right">
              {t(`figures.${figure}`)}
            </AppText>
            <MoneyText variant="body" amount={figures[figure]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.xs},
  heading: {minHeight: sizes.touchTarget, paddingVertical: spacing.sm},
  cell: {flexGrow: 1, minWidth: '30%', minHeight: sizes.touchTarget},
});
