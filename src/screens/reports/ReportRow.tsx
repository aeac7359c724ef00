import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Figures} from '../../../domain/api/reports';
import {AppText} from '../../components/AppText';
import {MoneyText} from '../../components/MoneyText';
import {RateBadge} from '../../components/RateBadge';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export const ReportRow = ({
  title,
  figures,
}: {
  title: string;
  figures: Figures;
}) => {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={layout.row}>
        <AppText variant="subheading" style={layout.fill}>
          {title}
        </AppText>
        <RateBadge rate={figures.rejectionRate} />
      </View>
      <View style={layout.wrappingRow}>
        {(['billed', 'received', 'rejected'] as const).map(figure => (
          <View key={figure} style={styles.cell}>
            <AppText variant="caption" align="right">
              {t(`figures.${figure}`)}
            </AppText>
            <MoneyText amount={figures[figure]} />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.md},
  cell: {flexGrow: 1, minWidth: '30%'},
});
