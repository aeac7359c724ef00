import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LINE_RESULTS, type LineResult} from '../../../domain/matching/types';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../shared/hooks/useFormat';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing, tones} from '../../styles/theme';
import {RESULT_TONES} from './resultTones';

interface ResultTilesProps {
  counts: Record<LineResult, number>;
  selected: LineResult | undefined;
  onSelect: (result: LineResult | undefined) => void;
}

export const ResultTiles = ({counts, selected, onSelect}: ResultTilesProps) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return (
    <View style={styles.grid}>
      {LINE_RESULTS.map(result => {
        const {foreground, background} = tones[RESULT_TONES[result]];
        const isSelected = result === selected;
        return (
          <Touchable
            key={result}
            onPress={() => onSelect(isSelected ? undefined : result)}
            style={[
              layout.row,
              styles.tile,
              {
                backgroundColor: background,
                borderColor: isSelected ? foreground : background,
              },
            ]}>
            <AppText variant="label" color={foreground} style={layout.fill}>
              {t(`check.results.${result}`)}
            </AppText>
            <AppText variant="heading" color={foreground}>
              {formatNumber(counts[result])}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.control,
  },
});
