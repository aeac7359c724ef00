import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Guide, GuideSummary} from '../../../../domain/api/guides';
import {toCents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {MoneyBar} from '../../../components/MoneyBar';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {OverdueLabel} from '../OverdueLabel';
import {StatusBadge} from '../StatusBadge';
import {GuideHeading} from './GuideHeading';

export const SummaryCard = ({
  guide,
}: {
  guide: GuideSummary & Partial<Guide>;
}) => {
  const {rejections = [], overpaidTotal = '0.00'} = guide;
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormat();
  const hasOutcome =
    toCents(guide.recoveredTotal) > 0 ||
    rejections.some(({state}) => state === 'lost' || state === 'accepted');
  const extraFigures = [
    {label: t('figures.recovered'), amount: guide.recoveredTotal},
    {label: t('figures.wonUnpaid'), amount: guide.wonUnpaidTotal},
    {label: t('guideDetail.overpaid'), amount: overpaidTotal},
  ].filter(({amount}) => toCents(amount) > 0);
  if (hasOutcome) {
    extraFigures.push({label: t('figures.netLoss'), amount: guide.netLoss});
  }

  return (
    <Card testID="guide-summary">
      <GuideHeading
        guide={guide}
        badge={<StatusBadge status={guide.status} />}
      />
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
      {extraFigures.length > 0 && (
        <RowGroup>
          {extraFigures.map(({label, amount}) => (
            <DetailRow key={label} label={label} value={formatMoney(amount)} />
          ))}
        </RowGroup>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  dueDate: {flexGrow: 1, alignItems: 'flex-end'},
});
