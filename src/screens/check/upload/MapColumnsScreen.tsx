import {skipToken} from '@reduxjs/toolkit/query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  columnMapSchema,
  type Batch,
  type ColumnMap,
} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {QueryContent} from '../../../components/layout/QueryContent';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {TextButton} from '../../../components/TextButton';
import {
  useDiscardBatchMutation,
  useGetBatchQuery,
  useGetReadingQuery,
  useRunBatchMutation,
} from '../../../network/statementsApi';
import type {ScreenProps} from '../../../routes/stack';
import {useIsOffline} from '../../../shared/hooks/useIsOffline';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {ConnectionNotice} from '../ConnectionNotice';
import {ProgressBar} from '../ProgressBar';
import {StepLabel} from '../StepLabel';
import {ColumnsCard, FormatCard} from './MappingCards';
import {PreviewTable} from './PreviewTable';
import {ReadingErrorCard} from './ReadingErrorCard';

export const MapColumnsScreen = ({
  route,
  navigation,
}: ScreenProps<'MapColumns'>) => {
  const {batchId} = route.params;
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [runBatch, run] = useRunBatchMutation();
  const [discardBatch] = useDiscardBatchMutation();
  const [editedMap, setEditedMap] = useState<Partial<ColumnMap>>();

  const batchQuery = useGetBatchQuery(batchId);
  const columnMap = editedMap ?? batchQuery.currentData?.columnMap;
  const completeMap = columnMapSchema.safeParse(columnMap).data;
  const readingQuery = useGetReadingQuery(
    columnMap ? {batchId, ...columnMap} : skipToken,
  );
  // `data` keeps the previous mapping's reading on screen while the next one loads.
  const reading = readingQuery.data;

  const handleRun = async () => {
    if (completeMap) {
      await runBatch({batchId, columnMap: completeMap}).unwrap();
      await batchQuery.refetch();
      navigation.replace(ROUTES.Batch, {batchId});
    }
  };

  const handleChangeFile = async ({agreementId}: Batch) => {
    await discardBatch({batchId}).unwrap();
    navigation.replace(ROUTES.NewCheck, {agreementId});
  };

  const footer = (
    <>
      <ConnectionNotice />
      {columnMap && !completeMap && (
        <AppText variant="caption" align="center">
          {t('check.mapping.chooseRequired')}
        </AppText>
      )}
      {run.isLoading && <ProgressBar stage="running" />}
      <Button
        label={t('check.mapping.run')}
        disabled={
          isOffline || !completeMap || Boolean(readingQuery.currentData?.error)
        }
        onPress={handleRun}
      />
    </>
  );

  return (
    <Screen
      title={t('check.mapping.title')}
      actions={<StepLabel step={2} />}
      footer={footer}>
      <QueryContent query={batchQuery}>
        {batch => (
          <>
            <Card>
              <RowGroup fillsCard>
                <ListRow
                  leading={<IconBadge icon={FileSpreadsheet} />}
                  title={batch.fileName}
                  subtitle={joinDetails(
                    batch.agreementName,
                    reading?.content &&
                      t('counts.lines', {count: reading.content.rowCount}),
                  )}
                  trailing={
                    <TextButton
                      label={t('check.mapping.changeFile')}
                      onPress={() => handleChangeFile(batch)}
                    />
                  }
                />
              </RowGroup>
            </Card>
            {(!reading || readingQuery.isError) && (
              <QueryStatus query={readingQuery} />
            )}
            {reading && columnMap && (
              <>
                <ReadingErrorCard
                  reading={reading}
                  columnMap={columnMap}
                  onChange={setEditedMap}
                />
                <ColumnsCard
                  batch={batch}
                  reading={reading}
                  columnMap={columnMap}
                  onChange={setEditedMap}
                />
                {reading.content && !readingQuery.isError && (
                  <PreviewTable
                    content={reading.content}
                    columnMap={columnMap}
                  />
                )}
                <FormatCard columnMap={columnMap} onChange={setEditedMap} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
