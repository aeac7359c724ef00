import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  COLUMN_ROLES,
  type Batch,
  type ColumnMap,
} from '../../../domain/api/statements';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export const PreviewTable = ({
  batch,
  columnMap,
}: {
  batch: Batch;
  columnMap: Partial<ColumnMap>;
}) => {
  const {t} = useTranslation();
  return (
    <Card title={t('check.preview')}>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        {COLUMN_ROLES.filter(role => columnMap[role]).map(role => {
          const columnIndex = batch.columns.findIndex(
            column => column === columnMap[role],
          );
          const align = role.endsWith('Amount') ? 'right' : 'left';
          return (
            <View key={role} style={styles.table}>
              <AppText variant="caption" align={align} style={styles.cell}>
                {t(`check.roles.${role}`)}
              </AppText>
              {batch.preview.map((cells, rowIndex) => (
                <View key={rowIndex} style={layout.topDivider}>
                  <AppText numberOfLines={1} align={align} style={styles.cell}>
                    {cells[columnIndex] || '—'}
                  </AppText>
                </View>
              ))}
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  table: {flexGrow: 1},
  cell: {paddingVertical: spacing.sm, paddingRight: spacing.md},
});
