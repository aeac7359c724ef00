import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  columnMapSchema,
  MAX_STATEMENT_BYTES,
  uploadSchema,
  type Batch,
  type UploadInput,
} from '../../../../domain/api/statements';
import {createErrorDetail} from '../../../../domain/errors';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormError} from '../../../components/form/FormError';
import {SelectField} from '../../../components/form/SelectField';
import {IconBadge} from '../../../components/IconBadge';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {isApiError} from '../../../network/apiError';
import {
  useLazyGetReadingQuery,
  useRunBatchMutation,
  useUploadStatementMutation,
} from '../../../network/statementsApi';
import type {ScreenProps} from '../../../routes/stack';
import {useIsOffline} from '../../../shared/hooks/useIsOffline';
import {
  getOnlyValue,
  useRegistryOptions,
} from '../../../shared/hooks/useRegistryOptions';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useServices} from '../../../shared/services';
import {ROUTES} from '../../../shared/utils/routes';
import {ConnectionNotice} from '../ConnectionNotice';
import {ProgressBar} from '../ProgressBar';
import {StepLabel} from '../StepLabel';
import {EncodingButtons} from './EncodingButtons';

const schema = uploadSchema.pick({agreementId: true});

const STEPS = [
  {name: 'file', icon: FileSpreadsheet},
  {name: 'columns', icon: Columns3},
  {name: 'review', icon: ListChecks},
] as const;

export const NewCheckScreen = ({
  route,
  navigation,
}: ScreenProps<'NewCheck'>) => {
  const {t} = useTranslation();
  const {documents} = useServices();
  const isOffline = useIsOffline();
  const agreements = useRegistryOptions('agreements');
  const [uploadStatement, upload] = useUploadStatementMutation();
  const [runBatch, run] = useRunBatchMutation();
  const [fetchReading] = useLazyGetReadingQuery();
  const [file, setFile] =
    useState<Pick<UploadInput, 'fileName' | 'contentBase64'>>();
  const [sentFraction, setSentFraction] = useState<number>();
  const {control, createSubmitHandler} = useSchemaForm(schema, {
    agreementId: route.params?.agreementId ?? getOnlyValue(agreements) ?? '',
  });
  const failedEncoding = isApiError(upload.error)
    ? upload.error.params?.encoding
    : undefined;

  /** Resolves to false when the user must see the mapping: it is new, fails, or omits a rejected column. */
  const runSavedMapping = async ({id: batchId, ...batch}: Batch) => {
    const columnMap = columnMapSchema.safeParse(batch.columnMap).data;
    if (!batch.isMappingSaved || !columnMap) {
      return false;
    }
    if (!columnMap.rejectedAmount) {
      const {data: reading} = await fetchReading({batchId, ...columnMap});
      if (!reading || reading.guessedMap.rejectedAmount) {
        return false;
      }
    }
    return (await runBatch({batchId, columnMap})).data !== undefined;
  };

  const uploadFile = async (input: UploadInput) => {
    setSentFraction(0);
    const batch = await uploadStatement({
      ...input,
      onProgress: setSentFraction,
    }).unwrap();
    const hasRun = await runSavedMapping(batch);
    if (navigation.isFocused()) {
      navigation.replace(hasRun ? ROUTES.Batch : ROUTES.MapColumns, {
        batchId: batch.id,
      });
    }
  };

  const handlePickFile = createSubmitHandler(async ({agreementId}) => {
    const document = await documents.pickDocument();
    upload.reset();
    if (!document) {
      return;
    }
    if ((document.byteCount ?? 0) > MAX_STATEMENT_BYTES) {
      throw createErrorDetail('file_too_large');
    }
    const pickedFile = {
      fileName: document.name,
      contentBase64: await document.readBase64(),
    };
    setFile(pickedFile);
    await uploadFile({...pickedFile, agreementId});
  });

  const footer = (
    <>
      <ConnectionNotice />
      <FormError control={control} />
      {file && failedEncoding !== undefined && (
        <EncodingButtons
          failedEncoding={String(failedEncoding)}
          onSelect={encoding =>
            createSubmitHandler(values =>
              uploadFile({...file, ...values, encoding}),
            )()
          }
        />
      )}
      {upload.isLoading && (
        <ProgressBar stage="uploading" fraction={sentFraction} />
      )}
      {run.isLoading && <ProgressBar stage="running" />}
      <Button
        icon={FileUp}
        label={t('check.upload.chooseFile')}
        disabled={isOffline}
        onPress={handlePickFile}
      />
    </>
  );

  return (
    <Screen
      title={t('check.start')}
      actions={<StepLabel step={1} />}
      footer={footer}>
      <ScrollContent>
        <Card title={t('check.upload.whoPaid')}>
          <SelectField
            control={control}
            name="agreementId"
            label={t('registry.agreements.one')}
            options={agreements}
          />
        </Card>
        <Card>
          <RowGroup fillsCard>
            {STEPS.map(({name, icon}) => (
              <ListRow
                key={name}
                leading={<IconBadge icon={icon} />}
                title={t(`check.upload.steps.${name}.title`)}
                subtitle={t(`check.upload.steps.${name}.hint`)}
              />
            ))}
          </RowGroup>
        </Card>
      </ScrollContent>
    </Screen>
  );
};
