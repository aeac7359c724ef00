import Camera from 'lucide-react-native/icons/camera';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {sumBy, toMoney} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {ButtonRow} from '../../../components/layout/ButtonRow';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {MoneyText} from '../../../components/MoneyText';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';
import type {GuidePhoto} from '../../capture/guidePhoto';
import {calculateItemTotal} from '../ItemRow';
import {SubmissionDateField} from '../SubmissionDateField';
import {FieldErrorSummary} from './FieldErrorSummary';
import {GuideFields, IDENTIFIER_INPUT_PROPS} from './GuideFields';
import {ItemsEditor} from './ItemsEditor';
import {PhotoNotice} from './PhotoNotice';
import {useExtraction} from './useExtraction';
import {useGuideForm} from './useGuideForm';
import type {GuideFormSource} from './useGuideWrite';
import {usePatientAutofill} from './usePatientAutofill';

interface GuideFormProps extends GuideFormSource {
  photo?: GuidePhoto;
}

export const GuideForm = ({photo, ...source}: GuideFormProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    form,
    isNew,
    isDraft,
    handleSave,
    handleSaveAndAdd,
    handleSubmit,
    handleReload,
  } = useGuideForm(source);
  const {control} = form;
  const {patient, applyPatient} = usePatientAutofill(form);
  const items = useWatch({control, name: 'items'});
  const warnings = useExtraction(form, photo);
  const uncertainFieldCount =
    Object.keys(warnings).length +
    sumBy(items, item => item.uncertainFields?.length ?? 0);
  const mediaKey = photo?.attachment.mediaKey ?? source.guide?.mediaKey;

  const openCapture = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.Capture);
  };

  const footer = (
    <>
      <FormError control={control} onReload={handleReload} />
      <FieldErrorSummary control={control} />
      <View style={[layout.wrappingRow, styles.totalRow]}>
        <View style={[layout.spacedRow, !isNew && layout.fill]}>
          <AppText variant="caption">{t('common.total')}</AppText>
          <MoneyText
            variant="heading"
            amount={toMoney(sumBy(items, calculateItemTotal))}
          />
        </View>
        {isNew && (
          <View style={styles.saveAndAdd}>
            <TextButton
              label={t('guideEdit.saveAndAdd')}
              onPress={handleSaveAndAdd}
            />
          </View>
        )}
      </View>
      {isDraft ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('guideEdit.saveDraft')}
            onPress={handleSave}
          />
          <Button label={t('guides.submit')} onPress={handleSubmit} />
        </ButtonRow>
      ) : (
        <Button label={t('common.save')} onPress={handleSave} />
      )}
    </>
  );

  return (
    <Screen
      title={t(isNew ? 'guideEdit.newTitle' : 'guideEdit.editTitle')}
      actions={
        isNew && (
          <View style={layout.trailingIcons}>
            <IconButton
              icon={Camera}
              label={t('photo.fillFromPhoto')}
              onPress={openCapture}
            />
          </View>
        )
      }
      footer={footer}>
      <ScrollContent>
        {mediaKey && (
          <PhotoNotice
            mediaKey={mediaKey}
            extractionStatus={photo?.extraction.status}
            uncertainFieldCount={uncertainFieldCount}
          />
        )}
        <GuideFields
          form={form}
          warnings={warnings}
          onSelectPatient={applyPatient}
        />
        <ItemsEditor
          control={control}
          previousCodes={patient?.procedureCodes}
        />
        <Card>
          <TextField
            control={control}
            name="payerNumber"
            warning={warnings.payerNumber}
            label={t('guides.fields.payerNumber')}
            hint={t('guideEdit.payerNumberHint')}
            {...IDENTIFIER_INPUT_PROPS}
          />
          {isDraft && (
            <SubmissionDateField control={control} name="submittedOn" />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  totalRow: {justifyContent: 'space-between'},
  // The touch target overlaps the footer's gaps, which leaves more of the form above the keyboard.
  saveAndAdd: {marginVertical: -spacing.sm},
});
