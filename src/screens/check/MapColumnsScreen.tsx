import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  COLUMN_ROLES,
  columnMapSchema,
  type Batch,
  type ColumnMap,
  type ColumnRole,
} from '../../../domain/api/statements';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {SelectSheet} from '../../components/overlay/SelectSheet';
import {RowGroup} from '../../components/RowGroup';
import {
  useGetBatchQuery,
  useRunBatchMutation,
} from '../../network/statementsApi';
import type {ScreenProps} from '../../routes/stack';
import {useErrorMessage} from '../../shared/hooks/useErrorMessage';
import {ROUTES} from '../../shared/utils/routes';
import {colors} from '../../styles/theme';
import {PreviewTable} from './PreviewTable';

export const MapColumnsScreen = ({
  route,
  navigation,
}: ScreenProps<'MapColumns'>) => {
  const {batchId} = route.params;
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const getErrorMessage = useErrorMessage();
  const query = useGetBatchQuery(batchId);
  const [runBatch, {error}] = useRunBatchMutation();
  const [changes, setChanges] = useState<Partial<ColumnMap>>({});
  const columnMap = {...query.currentData?.columnMap, ...changes};
  const completeMap = columnMapSchema.safeParse(columnMap).data;

  const handleRun = async () => {
    if (
      completeMap &&
      (await runBatch({batchId, columnMap: completeMap})).data
    ) {
      navigation.replace(ROUTES.Batch, {batchId});
    }
  };

  const openColumnSheet = (batch: Batch, role: ColumnRole) => {
    const options = batch.columns
      .map((column, index) => ({
        value: column,
        label: column,
        description: batch.preview[0]?.[index],
      }))
      .filter(({value}) => value);
    openOverlay(close => (
      <SelectSheet
        title={t(`check.roles.${role}`)}
        options={[{value: undefined, label: t('check.notInFile')}, ...options]}
        value={columnMap[role]}
        onSelect={column => setChanges({...changes, [role]: column})}
        onClose={close}
      />
    ));
  };

  const footer = (
    <>
      {error && <Notice message={getErrorMessage(error)} />}
      <Button
        label={t('check.run')}
        disabled={!completeMap}
        onPress={handleRun}
      />
    </>
  );

  return (
    <Screen
      title={t('check.mapTitle')}
      actions={
        <AppText variant="caption">{t('check.step', {step: 2})}</AppText>
      }
      footer={footer}>
      <QueryContent query={query}>
        {batch => (
          <>
            <Card>
              <RowGroup fillsCard>
                <ListRow
                  leading={<IconBadge icon={FileSpreadsheet} />}
                  title={batch.fileName}
                  subtitle={batch.agreementName}
                />
              </RowGroup>
            </Card>
            <Card
              title={t('check.columns')}
              subtitle={t('check.columnsHint', {name: batch.agreementName})}>
              <RowGroup>
                {COLUMN_ROLES.map(role => (
                  <ListRow
                    key={role}
                    title={t(`check.roles.${role}`)}
                    accessoryIcon={ChevronDown}
                    onPress={() => openColumnSheet(batch, role)}
                    trailing={
                      <AppText
                        variant="label"
                        color={
                          columnMap[role] ? colors.action : colors.textSecondary
                        }>
                        {columnMap[role] ?? t('check.notInFile')}
                      </AppText>
                    }
                  />
                ))}
              </RowGroup>
            </Card>
            <PreviewTable batch={batch} columnMap={columnMap} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
