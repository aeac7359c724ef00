import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {
  paymentSchema,
  type PaymentRequest,
} from '../../../../domain/api/ledger';
import {toCents, toMoney} from '../../../../domain/money';
import {DateField} from '../../../components/form/DateField';
import {FieldRow} from '../../../components/form/FieldRow';
import {MoneyField} from '../../../components/form/MoneyField';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {hasErrorCode} from '../../../network/apiError';
import {useRecordPaymentMutation} from '../../../network/ledgerApi';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useToday} from '../../../shared/hooks/useToday';
import {useGuideActionForm, type GuideSheetProps} from './useGuideActionForm';

const schema = paymentSchema.omit({version: true});

export const PaymentSheet = (props: GuideSheetProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const [recordPayment] = useRecordPaymentMutation();
  const expectedAmount =
    toCents(props.guide.openTotal) + toCents(props.guide.wonUnpaidTotal);

  const savePayment = async (request: PaymentRequest & {guideId: string}) => {
    try {
      return await recordPayment(request).unwrap();
    } catch (error) {
      if (!hasErrorCode(error, 'overpayment')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('guideDetail.overpaymentTitle'),
        message: getErrorMessage(error),
        confirmLabel: t('guideDetail.recordAnyway'),
      });
      return isConfirmed
        ? recordPayment({...request, allowOverpayment: true}).unwrap()
        : undefined;
    }
  };

  const {guide, control, sheetProps} = useGuideActionForm(props, {
    schema,
    defaultValues: {
      id: createUuid(),
      amount: expectedAmount > 0 ? toMoney(expectedAmount) : '',
      paidOn: useToday(),
      reference: '',
    },
    save: savePayment,
    successMessage: t('guideDetail.events.paymentRecorded'),
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('guideDetail.recordPayment')}
      subtitle={t('totals.open', {amount: formatMoney(guide.openTotal)})}
      submitLabel={t('guideDetail.recordPayment')}>
      <FieldRow>
        <MoneyField
          control={control}
          name="amount"
          label={t('common.amount')}
          hint={t('guideDetail.grossAmountHint')}
        />
        <DateField
          control={control}
          name="paidOn"
          label={t('guideDetail.paidOn')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="reference"
        label={t('guideDetail.reference')}
      />
    </FormSheet>
  );
};
