import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii} from '../../styles/theme';
import {Card} from '../Card';

const LINE_WIDTHS_BY_CARD = [
  ['40%', '75%', '55%'],
  ['50%', '90%', '80%', '35%'],
  ['30%', '70%', '60%'],
] as const;

export const Skeleton = () => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}>
      {LINE_WIDTHS_BY_CARD.map((widths, index) => (
        <Card key={index}>
          {widths.map(width => (
            <View key={width} style={[styles.line, {width}]} />
          ))}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
