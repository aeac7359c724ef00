import CalendarIcon from 'lucide-react-native/icons/calendar';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BatchLine} from '../../../domain/api/statements';
import type {IsoDate} from '../../../domain/dates';
import type {LineResult} from '../../../domain/matching/types';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FilterChip} from '../../components/filters/FilterChip';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {DateSheet} from '../../components/overlay/DateSheet';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {useToast} from '../../components/overlay/ToastProvider';
import {useConfirm} from '../../components/overlay/useConfirm';
import {EmptyState} from '../../components/states/EmptyState';
import {
  useApplyBatchMutation,
  useGetBatchQuery,
  useListBatchLinesInfiniteQuery,
} from '../../network/statementsApi';
import type {ScreenProps} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {joinDetails} from '../../shared/utils/joinDetails';
import {ROUTES} from '../../shared/utils/routes';
import {layout} from '../../styles/layout';
import {ResultTiles} from './ResultTiles';
import {RESULT_TONES} from './resultTones';

export const BatchScreen = ({route, navigation}: ScreenProps<'Batch'>) => {
  const {batchId} = route.params;
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormat();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const showToast = useToast();
  const [result, setResult] = useState<LineResult>();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const {currentData: batch} = useGetBatchQuery(batchId);
  const linesQuery = useListBatchLinesInfiniteQuery({batchId, result});
  const [applyBatch] = useApplyBatchMutation();
  const isPreview = batch?.status === 'preview';
  const paidOn = selectedDate ?? batch?.paidOn ?? undefined;

  const handleApply = async () => {
    if (
      await confirm({
        title: t('check.applyTitle'),
        message: t('check.applyMessage'),
        confirmLabel: t('check.apply'),
      })
    ) {
      await applyBatch({batchId, paidOn}).unwrap();
      showToast(t('check.applied'));
    }
  };

  const openDateSheet = () =>
    openOverlay(close => (
      <DateSheet
        title={t('check.paidOn')}
        value={paidOn}
        onSelect={setSelectedDate}
        onClose={close}
      />
    ));

  const renderRow = ({matchGuideId, ...line}: BatchLine) => (
    <ListRow
      title={joinDetails(line.guideNumber, line.patientName)}
      subtitle={joinDetails(
        t('check.lineAmounts', {
          paid: formatMoney(line.paidAmount),
          rejected: formatMoney(line.rejectedAmount),
        }),
        line.hold && t(`check.holds.${line.hold}`),
      )}
      trailing={
        <Badge
          tone={RESULT_TONES[line.result]}
          label={t(`check.results.${line.result}`)}
        />
      }
      accessoryIcon={null}
      onPress={
        matchGuideId
          ? () =>
              navigation.navigate(ROUTES.GuideDetail, {guideId: matchGuideId})
          : undefined
      }
    />
  );

  const header = batch && paidOn !== undefined && (
    <Card>
      <View style={layout.spacedRow}>
        <View>
          <AppText variant="caption">{t('check.statementPays')}</AppText>
          <MoneyText variant="title" amount={batch.totals.paid} />
        </View>
        {isPreview ? (
          <FilterChip
            icon={CalendarIcon}
            label={t('check.paidOnDate', {date: formatShortDate(paidOn)})}
            opensSheet={false}
            onPress={openDateSheet}
          />
        ) : (
          <Badge tone="success" label={t(`check.statuses.${batch.status}`)} />
        )}
      </View>
      <ResultTiles
        counts={batch.counts}
        selected={result}
        onSelect={setResult}
      />
    </Card>
  );

  return (
    <Screen
      title={t(isPreview ? 'check.reviewTitle' : 'check.statement')}
      actions={
        isPreview && (
          <AppText variant="caption">{t('check.step', {step: 3})}</AppText>
        )
      }
      footer={
        isPreview && <Button label={t('check.apply')} onPress={handleApply} />
      }>
      <PagedList
        query={linesQuery}
        header={header}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('check.noLinesTitle')}
            message={t('check.noLinesMessage')}
          />
        }
      />
    </Screen>
  );
};
