import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {rejectionSchema} from '../../../../domain/api/ledger';
import type {Money} from '../../../../domain/money';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FieldRow';
import {MoneyField} from '../../../components/form/MoneyField';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useAddRejectionMutation} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useToday} from '../../../shared/hooks/useToday';
import {useGuideActionForm, type GuideSheetProps} from './useGuideActionForm';

const schema = rejectionSchema.omit({version: true});

export const RejectionSheet = (props: GuideSheetProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const [addRejection] = useAddRejectionMutation();
  const {guide, control, sheetProps} = useGuideActionForm(props, {
    schema,
    defaultValues: {
      id: createUuid(),
      amount: '',
      rejectedOn: useToday(),
      guideItemId: null,
      reasonText: '',
      reasonCode: '',
    },
    save: request => addRejection(request).unwrap(),
    successMessage: t('guideDetail.events.rejectionAdded'),
  });

  const describeOpenAmount = (amount: Money) =>
    t('totals.open', {amount: formatMoney(amount)});
  const itemOptions = guide.items.map(item => ({
    value: item.id,
    label: item.description || item.procedureCode,
    description: describeOpenAmount(item.openTotal),
  }));

  return (
    <FormSheet
      {...sheetProps}
      title={t('guideDetail.addRejection')}
      subtitle={describeOpenAmount(guide.openTotal)}
      submitLabel={t('guideDetail.addRejection')}>
      <FieldRow>
        <MoneyField
          control={control}
          name="amount"
          label={t('common.amount')}
        />
        <DateField
          control={control}
          name="rejectedOn"
          label={t('guideDetail.rejectedOn')}
        />
      </FieldRow>
      {itemOptions.length > 1 && (
        <SelectField
          control={control}
          name="guideItemId"
          label={t('guideDetail.rejectedItem')}
          options={[
            {value: null, label: t('guideDetail.wholeGuide')},
            ...itemOptions,
          ]}
        />
      )}
      <TextField
        control={control}
        name="reasonText"
        label={t('guideDetail.reason')}
      />
      <TextField
        control={control}
        name="reasonCode"
        label={t('guideDetail.reasonCode')}
        keyboardType="numbers-and-punctuation"
      />
    </FormSheet>
  );
};
