import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Guide} from '../../../../domain/api/guides';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {MoneyBar} from '../../../components/MoneyBar';
import {MoneyText} from '../../../components/MoneyText';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {layout} from '../../../styles/layout';
import {OverdueLabel} from '../OverdueLabel';
import {StatusBadge} from '../StatusBadge';

export const SummaryCard = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormat();
  return (
    <Card>
      <View testID="guide-heading" style={layout.tightStack}>
        <View style={layout.row}>
          <AppText variant="subheading" style={layout.fill}>
            {guide.patientName}
          </AppText>
          <StatusBadge status={guide.status} />
        </View>
        <AppText variant="caption">
          {joinDetails(
            guide.agreementName,
            guide.doctorName,
            formatDate(guide.serviceDate),
          )}
        </AppText>
      </View>
      <View style={layout.wrappingRow}>
        <MoneyText variant="title" amount={guide.billedTotal} />
        {guide.dueDate !== null && (
          <View style={styles.dueDate}>
            <AppText variant="caption">
              {t('guideDetail.due', {date: formatShortDate(guide.dueDate)})}
            </AppText>
            {guide.overdue && (
              <OverdueLabel
                dueDate={guide.dueDate}
                openTotal={guide.openTotal}
              />
            )}
          </View>
        )}
      </View>
      {guide.status === 'draft' ? (
        <AppText variant="caption">{t('guideDetail.draftHint')}</AppText>
      ) : (
        <MoneyBar
          amounts={{
            received: guide.receivedTotal,
            open: guide.openTotal,
            rejected: guide.rejectedTotal,
          }}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  dueDate: {flexGrow: 1, alignItems: 'flex-end'},
});
