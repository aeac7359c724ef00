import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ENCODINGS,
  MAX_STATEMENT_BYTES,
  uploadSchema,
  type UploadInput,
} from '../../../domain/api/statements';
import {createErrorDetail} from '../../../domain/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormError} from '../../components/form/FormError';
import {SelectField} from '../../components/form/SelectField';
import {ButtonRow} from '../../components/layout/ButtonRow';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {hasErrorCode} from '../../network/apiError';
import {useUploadStatementMutation} from '../../network/statementsApi';
import type {ScreenProps} from '../../routes/stack';
import {useRegistryOptions} from '../../shared/hooks/useRegistryOptions';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useServices} from '../../shared/services';
import {ROUTES} from '../../shared/utils/routes';

const schema = uploadSchema.pick({agreementId: true});

export const NewCheckScreen = ({navigation}: ScreenProps<'NewCheck'>) => {
  const {t} = useTranslation();
  const {documents} = useServices();
  const agreements = useRegistryOptions('agreements');
  const [uploadStatement, {error}] = useUploadStatementMutation();
  const [file, setFile] =
    useState<Pick<UploadInput, 'fileName' | 'contentBase64'>>();
  const {control, createSubmitHandler} = useSchemaForm(schema, {
    agreementId: '',
  });

  const uploadFile = async (input: UploadInput) => {
    const batch = await uploadStatement(input).unwrap();
    navigation.replace(ROUTES.MapColumns, {batchId: batch.id});
  };

  const handlePickFile = createSubmitHandler(async ({agreementId}) => {
    const document = await documents.pickDocument();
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
      <FormError control={control} />
      {file && hasErrorCode(error, 'wrong_encoding') && (
        <ButtonRow>
          {ENCODINGS.filter(
            encoding => encoding !== error.params?.encoding,
          ).map(encoding => (
            <Button
              key={encoding}
              variant="secondary"
              label={t(`check.encodings.${encoding}`)}
              onPress={createSubmitHandler(values =>
                uploadFile({...file, ...values, encoding}),
              )}
            />
          ))}
        </ButtonRow>
      )}
      <Button
        icon={FileUp}
        label={t('check.chooseFile')}
        onPress={handlePickFile}
      />
    </>
  );

  return (
    <Screen
      title={t('check.start')}
      actions={
        <AppText variant="caption">{t('check.step', {step: 1})}</AppText>
      }
      footer={footer}>
      <ScrollContent>
        <Card title={t('check.whoPaid')} subtitle={t('check.fileHint')}>
          <SelectField
            control={control}
            name="agreementId"
            label={t('registry.agreements.one')}
            options={agreements}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};
