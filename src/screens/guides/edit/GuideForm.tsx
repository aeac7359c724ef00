import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CreateGuideRequest, Guide} from '../../../../domain/api/guides';
import {sumBy, toMoney} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/form/DateField';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {ButtonRow} from '../../../components/layout/ButtonRow';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {MoneyText} from '../../../components/MoneyText';
import {layout} from '../../../styles/layout';
import {calculateItemTotal} from '../ItemRow';
import {GuideFields, IDENTIFIER_INPUT_PROPS} from './GuideFields';
import {ItemsEditor} from './ItemsEditor';
import {useGuideForm} from './useGuideForm';

interface GuideFormProps {
  guide?: Guide;
  prefill?: Partial<CreateGuideRequest>;
}

export const GuideForm = ({guide, prefill = {}}: GuideFormProps) => {
  const {t} = useTranslation();
  const {control, isDraft, handleSave, handleSubmit, handleReload} =
    useGuideForm(guide, prefill);
  const items = useWatch({control, name: 'items'});

  const footer = (
    <>
      <FormError control={control} onReload={handleReload} />
      <View style={layout.spacedRow}>
        <AppText variant="caption">{t('common.total')}</AppText>
        <MoneyText
          variant="heading"
          amount={toMoney(sumBy(items, calculateItemTotal))}
        />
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
      title={t(guide ? 'guideEdit.editTitle' : 'guideEdit.newTitle')}
      footer={footer}>
      <ScrollContent>
        <GuideFields control={control} />
        <ItemsEditor control={control} />
        <Card>
          <TextField
            control={control}
            name="payerNumber"
            label={t('guides.fields.payerNumber')}
            hint={t('guideEdit.payerNumberHint')}
            {...IDENTIFIER_INPUT_PROPS}
          />
          {isDraft && (
            <DateField
              control={control}
              name="submittedOn"
              label={t('guides.fields.submittedOn')}
              hint={t('guides.submittedOnHint')}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
};
