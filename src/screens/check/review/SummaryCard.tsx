import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Batch} from '../../../../domain/api/statements';
import type {IsoDate} from '../../../../domain/dates';
import {LINE_RESULTS, type LineResult} from '../../../../domain/matching/types';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {FilterChip} from '../../../components/filters/FilterChip';
import {MoneyText} from '../../../components/MoneyText';
import {DateSheet} from '../../../components/overlay/DateSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';
import {ROUTES} from '../../../shared/utils/routes';
import {layout} from '../../../styles/layout';
import {radii, spacing, tones} from '../../../styles/theme';
import {BatchStatusBadge} from '../BatchStatusBadge';
import {RESULT_TONES} from '../resultTones';

const ResultTile = ({batch, result}: {batch: Batch; result: LineResult}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const {foreground, background} = tones[RESULT_TONES[result]];
  const {paid, rejected} = batch.totalsByResult[result];
  return (
    <Touchable
      onPress={() =>
        navigation.push(ROUTES.BatchLines, {
          batchId: batch.id,
          filter: {result},
        })
      }
      style={[styles.tile, {backgroundColor: background}]}>
      <View style={!isCompact && layout.spacedRow}>
        <AppText variant="label" color={foreground} style={layout.shrink}>
          {t(`check.results.${result}`)}
        </AppText>
        <AppText variant="heading" color={foreground}>
          {formatNumber(batch.counts[result])}
        </AppText>
      </View>
      <MoneyText
        variant="caption"
        align="left"
        color={foreground}
        amount={result === 'rejected' ? rejected : paid}
      />
    </Touchable>
  );
};

interface SummaryCardProps {
  batch: Batch;
  paidOn: IsoDate;
  onChangeDate: (paidOn: IsoDate) => void;
}

export const SummaryCard = ({
  batch,
  paidOn,
  onChangeDate,
}: SummaryCardProps) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const openOverlay = useOverlay();

  const renderAccessory = () => {
    if (batch.status !== 'preview') {
      return <BatchStatusBadge status={batch.status} />;
    }
    if (batch.datedRowCount === batch.rowCount) {
      return <Badge tone="neutral" label={t('check.review.datesFromFile')} />;
    }
    return (
      <FilterChip
        icon={CalendarIcon}
        label={t('check.review.paidOnDate', {date: formatShortDate(paidOn)})}
        opensSheet={false}
        onPress={() =>
          openOverlay(close => (
            <DateSheet
              title={t('check.roles.paidOn')}
              value={paidOn}
              onSelect={onChangeDate}
              onClose={close}
            />
          ))
        }
      />
    );
  };

  return (
    <Card>
      <View style={[layout.wrappingRow, styles.header]}>
        <View accessible>
          <AppText variant="caption">{t('check.review.statementPays')}</AppText>
          <MoneyText variant="title" align="left" amount={batch.totals.paid} />
        </View>
        {renderAccessory()}
      </View>
      <View style={styles.grid}>
        {LINE_RESULTS.map(result => (
          <ResultTile key={result} batch={batch} result={result} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
