import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Batch} from '../../../../domain/api/statements';
import type {IsoDate} from '../../../../domain/dates';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {QueryContent} from '../../../components/layout/QueryContent';
import {Screen} from '../../../components/layout/Screen';
import {Notice} from '../../../components/Notice';
import {MenuSheet} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import type {ScreenProps} from '../../../routes/stack';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useIsOffline} from '../../../shared/hooks/useIsOffline';
import {layout} from '../../../styles/layout';
import {ConnectionNotice} from '../ConnectionNotice';
import {ProgressBar} from '../ProgressBar';
import {StepLabel} from '../StepLabel';
import {useBatch} from '../useBatch';
import {BalanceCard} from './BalanceCard';
import {BatchDetailsCard} from './BatchDetailsCard';
import {FirstLinesCard, UndecidedCard} from './LineCards';
import {OmittedGuidesCard} from './OmittedGuidesCard';
import {SummaryCard} from './SummaryCard';
import {useBatchActions} from './useBatchActions';

export const BatchScreen = ({route}: ScreenProps<'Batch'>) => {
  const {batchId} = route.params;
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const query = useBatch(batchId);
  const {
    applyState,
    isUndoing,
    describeEntryCounts,
    handleApply,
    getMenuActions,
  } = useBatchActions();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const currentBatch = query.currentData;
  const isPreview = currentBatch?.status === 'preview';
  const paidOn =
    (isPreview ? selectedDate : undefined) ?? currentBatch?.paidOn ?? null;

  const renderActions = (batch: Batch) => (
    <>
      {isPreview && <StepLabel step={3} />}
      {batch.status !== 'discarded' && (
        <View style={layout.trailingIcons}>
          <IconButton
            icon={EllipsisVertical}
            label={t('common.moreActions')}
            onPress={() =>
              openOverlay(close => (
                <MenuSheet
                  title={batch.fileName}
                  subtitle={batch.agreementName}
                  actions={getMenuActions(batch)}
                  onClose={close}
                />
              ))
            }
          />
        </View>
      )}
    </>
  );

  const renderFooter = (batch: Batch) => {
    if (isUndoing) {
      return <ProgressBar stage="undoing" />;
    }
    if (!isPreview || paidOn === null) {
      return null;
    }
    return (
      <>
        <ConnectionNotice />
        {applyState.error && (
          <Notice message={getErrorMessage(applyState.error)} />
        )}
        {applyState.isLoading ? (
          <ProgressBar stage="applying" />
        ) : (
          <AppText variant="caption" align="center">
            {t('check.review.adds', describeEntryCounts(batch))}
            {batch.held.count > 0 &&
              ` ${t('check.review.waiting', {count: batch.held.count})}`}
          </AppText>
        )}
        <Button
          label={t('check.review.apply')}
          disabled={isOffline}
          onPress={() => handleApply(batch, paidOn)}
        />
      </>
    );
  };

  const renderResult = (batch: Batch, date: IsoDate) => (
    <>
      <SummaryCard batch={batch} paidOn={date} onChangeDate={setSelectedDate} />
      {batch.status !== 'discarded' && (
        <>
          {isPreview && batch.counts.notFound === batch.rowCount && (
            <Notice
              tone="warning"
              message={t('check.review.noneFound', {name: batch.agreementName})}
            />
          )}
          <FirstLinesCard batch={batch} />
          <UndecidedCard batch={batch} />
          <OmittedGuidesCard batchId={batchId} dueTo={date} />
          <BalanceCard batch={batch} />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={
        isPreview
          ? t('check.review.title')
          : (currentBatch?.agreementName ?? t('check.statement'))
      }
      actions={currentBatch && renderActions(currentBatch)}
      footer={currentBatch && renderFooter(currentBatch)}>
      <QueryContent query={query}>
        {batch => (
          <>
            {batch.status === 'discarded' && (
              <Notice
                tone="warning"
                message={t('check.review.discardedNotice')}
              />
            )}
            {paidOn === null ? (
              <Notice tone="info" message={t('check.review.notRunMessage')} />
            ) : (
              renderResult(batch, paidOn)
            )}
            <BatchDetailsCard batch={batch} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
