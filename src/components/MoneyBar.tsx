import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toCents, type Money} from '../../domain/money';
import {layout} from '../styles/layout';
import {colors, figureColors, radii, sizes, spacing} from '../styles/theme';
import {LegendLabel} from './LegendLabel';
import {MoneyText} from './MoneyText';
import {Touchable} from './Touchable';

const SEGMENTS = ['received', 'open', 'rejected'] as const;
export type MoneySegment = (typeof SEGMENTS)[number];

interface MoneyBarProps {
  amounts: Record<MoneySegment, Money>;
  onSelect?: (segment: MoneySegment) => void;
}

/** A stacked bar, with its legend, of how billed money divides into received, open and rejected. */
export const MoneyBar = ({amounts, onSelect}: MoneyBarProps) => {
  const {t} = useTranslation();
  const LegendItem = onSelect ? Touchable : View;
  return (
    <View style={layout.tightStack}>
      <View aria-hidden style={styles.bar}>
        {SEGMENTS.filter(segment => toCents(amounts[segment]) > 0).map(
          segment => (
            <View
              key={segment}
              style={[
                styles.segment,
                {
                  flexGrow: toCents(amounts[segment]),
                  backgroundColor: figureColors[segment],
                },
              ]}
            />
          ),
        )}
      </View>
      <View style={[layout.wrappingRow, styles.legend]}>
        {SEGMENTS.map(segment => (
          <LegendItem
            key={segment}
            onPress={onSelect && (() => onSelect(segment))}
            style={styles.legendItem}>
            <LegendLabel
              color={figureColors[segment]}
              label={t(`figures.${segment}`)}
            />
            <MoneyText amount={amounts[segment]} align="left" />
          </LegendItem>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  segment: {minWidth: spacing.xs},
  legend: {justifyContent: 'space-between'},
  legendItem: {justifyContent: 'center', minHeight: sizes.touchTarget},
});
